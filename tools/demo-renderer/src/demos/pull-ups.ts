import { extendDemo, type Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import type { LegLayer } from '../pose/schema';
import { BAND_BETWEEN_HANDS, createBar, createBench, createRings } from '../props/props';
import { BAR_HEIGHT, BENCH_HEIGHT, HANGING, HOLD, STANDING } from './base-poses';

const PULL_UP: Demo = {
  camera: { yaw: 152, pitch: 4 },
  props: createBar(BAR_HEIGHT),
  start: mergeLayers(HANGING, { anchors: { shoulders: { z: -0.04 } } }),
  end: {
    near: [0, 1.7, 0],
    pitch: -12,
    spine: -8,
    shrug: -6,
    protraction: -10,
    anchors: { shoulders: { y: BAR_HEIGHT - 0.09, z: -0.17 } },
    arms: { flexion: undefined, elbow: [0.6, -1, 0] },
    legs: { aim: 14 },
  },
};

const CHIN_UP = extendDemo(PULL_UP, {
  camera: { yaw: 36, pitch: 4 },
  start: { arms: { at: [0.22, BAR_HEIGHT, 0], thumb: [1, 0, 0], flexion: 13, elbow: [0.25, -0.2, 1] } },
  end: { anchors: { shoulders: { y: BAR_HEIGHT - 0.07, z: -0.2 } }, arms: { elbow: [0.2, -1, 0.2] } },
});

const RING_PULL_UP = extendDemo(PULL_UP, {
  camera: { yaw: 138, pitch: 4 },
  props: createRings(),
  start: { arms: { at: [0.26, BAR_HEIGHT, 0], thumb: [-0.2, 0, -1], elbow: [0.4, -0.2, 1] } },
  end: {
    anchors: { shoulders: { y: BAR_HEIGHT - 0.06, z: -0.2 } },
    arms: { thumb: [0.1, 0.5, -1], elbow: [0.35, -1, 0] },
  },
});

const L_SIT_LEGS: LegLayer = { aim: 91, flexion: 3, ankle: 48 };
const L_SIT_VARIATION: Partial<Demo> = {
  camera: { yaw: 52, pitch: 5 },
  start: { pitch: -14, spine: 10, anchors: { shoulders: { z: -0.1 } }, legs: L_SIT_LEGS },
  end: { pitch: -18, spine: 6, legs: L_SIT_LEGS },
};

export const PULL_UP_DEMOS: Record<string, Demo> = {
  'band-pull-down': {
    camera: { yaw: 150, pitch: 6 },
    props: BAND_BETWEEN_HANDS,
    start: mergeLayers(STANDING, { arms: { at: [0.32, 2.01, 0.18], grip: 'bar', elbow: [1, -0.3, 0.3] } }),
    end: { spine: -6, protraction: -12, arms: { at: [0.52, 1.45, 0.15], elbow: [0.4, -1, -0.2] } },
  },
  'scapular-pull-up': {
    camera: { yaw: 160, pitch: 4 },
    props: createBar(BAR_HEIGHT),
    start: mergeLayers(HANGING, { shrug: 12, legs: { flexion: 60 } }),
    end: {
      pitch: -5,
      spine: -10,
      shrug: -22,
      protraction: -10,
      anchors: { shoulders: { z: -0.07 } },
      seconds: 1,
      pause: 0.5,
    },
  },
  'chair-assisted-pull-up': extendDemo(PULL_UP, {
    camera: { yaw: 122, pitch: 5 },
    props: [...createBar(1.9), ...createBench(BENCH_HEIGHT, 0.1, 0.48, 0.22)],
    start: { near: [0, 0.8, 0], arms: { at: [0.32, 1.9, 0] }, legs: { at: [0.1, BENCH_HEIGHT, 0.35] } },
    end: {
      near: [0, 1.35, 0],
      anchors: { shoulders: { y: 1.77, z: -0.16 } },
      legs: { at: [0.1, BENCH_HEIGHT, 0.35], pitch: 14 },
      seconds: 1.5,
    },
  }),
  'foot-assisted-ring-pull-up': extendDemo(RING_PULL_UP, {
    camera: { yaw: 118, pitch: 7 },
    start: { near: [0, 0.3, 0], arms: { at: [0.26, 1.42, 0] }, legs: { at: [0.15, 0, 0.42], yaw: 10 } },
    end: {
      near: [0, 0.85, 0],
      pitch: -6,
      anchors: { shoulders: { y: 1.27, z: -0.17 } },
      legs: { at: [0.15, 0, 0.42] },
    },
  }),
  'flexed-arm-hang': {
    camera: { yaw: 42, pitch: 4 },
    props: [...createBar(1.9), ...createBench(0.4, -0.42, -0.06, 0.22)],
    start: mergeLayers(CHIN_UP.start, CHIN_UP.end, {
      near: [0, 1.3, -0.2],
      pitch: 0,
      spine: 0,
      anchors: { shoulders: { y: 1.77, z: -0.24 } },
      arms: { at: [0.22, 1.9, 0] },
      legs: { at: [0.08, 0.4, -0.12] },
    }),
    end: {
      ...HOLD,
      pitch: -12,
      anchors: { shoulders: { y: 1.84, z: -0.2 } },
      legs: { aim: 36, spread: -2, flexion: 40 },
    },
  },
  'band-assisted-pull-up': extendDemo(PULL_UP, {
    camera: { yaw: 52, pitch: 4 },
    props: [
      ...createBar(BAR_HEIGHT),
      { type: 'band', from: [0.01, BAR_HEIGHT, 0.015], to: 'leftFoot' },
      { type: 'band', from: [-0.01, BAR_HEIGHT, 0.015], to: 'rightFoot' },
    ],
    start: { anchors: { shoulders: { z: -0.12 } }, legs: { aim: 24, flexion: 4, ankle: 15 } },
    end: { pitch: -4, legs: { aim: 24 } },
  }),
  'chin-up': CHIN_UP,
  'ring-pull-up': RING_PULL_UP,
  'pull-up': PULL_UP,
  'ring-l-sit-pull-up': extendDemo(RING_PULL_UP, L_SIT_VARIATION),
  'l-sit-pull-up': extendDemo(PULL_UP, L_SIT_VARIATION),
  'archer-pull-up': extendDemo(PULL_UP, {
    camera: { yaw: 168, pitch: 4 },
    props: createBar(BAR_HEIGHT, 0.85),
    start: { arms: { at: [0.56, BAR_HEIGHT, 0], thumb: [-1, 0.3, 0] } },
    end: {
      anchors: { shoulders: { x: 0.222, y: BAR_HEIGHT - 0.09, z: -0.18 } },
      leftArm: { thumb: [-1, 0, 0] },
      rightArm: { thumb: [-0.6, 0.8, 0], elbow: [0, -0.5, -1] },
    },
    loop: 'alternate',
  }),
  'chest-to-bar-pull-up': extendDemo(PULL_UP, {
    camera: { yaw: 116, pitch: 4 },
    end: {
      pitch: -24,
      spine: -10,
      neck: 8,
      anchors: { shoulders: { y: BAR_HEIGHT + 0.06, z: -0.25 } },
      arms: { elbow: [0.6, -1, -0.6] },
      legs: { aim: 26 },
      seconds: 0.9,
    },
    start: { anchors: { shoulders: { z: -0.1 } } },
  }),
};
