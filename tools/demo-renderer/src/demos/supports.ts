import { extendDemo, type Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import type { PoseLayer } from '../pose/schema';
import { createChairPair } from '../props/props';
import { BENCH_HEIGHT, HIGH_PLANK, HOLD, SEATED } from './base-poses';

const TUCK_L_SIT: Demo = {
  camera: { yaw: 42, pitch: 12 },
  props: createChairPair(BENCH_HEIGHT, 0.24),
  start: {
    near: [0, 0.55, 0],
    pitch: -8,
    spine: 16,
    neck: -6,
    anchors: { shoulders: { z: 0 } },
    arms: { at: [0.3, BENCH_HEIGHT, 0], elbow: [0.15, 0, -1], flexion: 5 },
    legs: { at: [0.08, 0, 0.5] },
  },
  end: {
    ...HOLD,
    pitch: -22,
    spine: 30,
    shrug: -12,
    legs: { aim: 125, spread: -2, flexion: 120, ankle: 42 },
  },
};

const CROUCH: PoseLayer = {
  near: [0, 0.5, -0.35],
  pitch: 72,
  spine: 30,
  neck: -35,
  protraction: 12,
  anchors: { shoulders: { z: 0 } },
  arms: { at: [0.25, 0, 0], elbow: [0.3, -1, 0], flexion: 5 },
  legs: { at: [0.08, 0, -0.45], pitch: 55 },
};

const TUCK_PLANCHE: Demo = {
  camera: { yaw: 72, pitch: 8 },
  start: mergeLayers(CROUCH, { arms: { fingers: [1, 0, 0.7] } }),
  end: {
    ...HOLD,
    pitch: 74,
    protraction: 18,
    anchors: { centerOfMass: { z: -0.02 } },
    legs: { raise: 128, spread: -2, flexion: 148, ankle: 55 },
  },
};

export const SUPPORT_DEMOS: Record<string, Demo> = {
  'seated-leg-lift': {
    camera: { yaw: 62, pitch: 10 },
    start: mergeLayers(SEATED, {
      pitch: -4,
      spine: 20,
      neck: -10,
      arms: { at: [0.27, 0, 0.2], elbow: [0.4, 0, -1] },
      legs: { ankle: 42 },
    }),
    end: { leftLeg: { aim: 110 }, seconds: 0.9, pause: 0.4 },
    loop: 'alternate',
  },
  'foot-supported-l-sit': {
    camera: { yaw: 76, pitch: 5 },
    start: mergeLayers(SEATED, {
      shrug: 6,
      arms: { at: [0.27, 0, 0.05], elbow: [0.2, 0, -1] },
      legs: { at: [0.08, 0, 0.868], on: 'heel', pitch: -55 },
    }),
    end: {
      ...HOLD,
      pitch: -16,
      spine: 24,
      neck: -6,
      shrug: -24,
      anchors: {},
      arms: { flexion: 4 },
      legs: { flexion: 5 },
    },
  },
  'tuck-l-sit': TUCK_L_SIT,
  'l-sit': extendDemo(TUCK_L_SIT, {
    camera: { yaw: 54, pitch: 12 },
    start: { pitch: -22, spine: 30, shrug: -8, legs: { aim: 120, spread: -2, flexion: 115, ankle: 42 } },
    end: { legs: { aim: 93, flexion: 3, ankle: 50 } },
  }),
  'planche-lean': {
    camera: { yaw: 76, pitch: 8 },
    start: mergeLayers(HIGH_PLANK, {
      arms: { fingers: [1, 0, 0.4], flexion: 4, elbow: [0.2, -1, -0.3] },
      legs: { at: [0.08, 0, -1.11], pitch: 48, hip: 14 },
    }),
    end: { ...HOLD, spine: 10, neck: -20, protraction: 20, legs: { pitch: 104, hip: 0 } },
  },
  'frog-stand': {
    camera: { yaw: 66, pitch: 8 },
    start: mergeLayers(CROUCH, {
      pitch: 84,
      arms: { flexion: 48 },
      legs: { at: [0.1, 0, -0.45], kneeOut: 38 },
    }),
    end: {
      ...HOLD,
      pitch: 98,
      neck: -45,
      anchors: { centerOfMass: { z: -0.02 } },
      arms: { flexion: 72 },
      legs: { raise: 128, spread: 26, rotation: 18, flexion: 140, ankle: 50 },
    },
  },
  'tuck-planche': TUCK_PLANCHE,
};
