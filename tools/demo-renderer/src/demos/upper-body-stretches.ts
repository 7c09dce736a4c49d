import type { Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { createBar } from '../props/props';
import {
  ALL_FOURS,
  HANGING,
  HOLD,
  PALMS_TOGETHER,
  PRONE,
  RELAXED_ARMS,
  STANDING,
  STRETCH,
  SUPINE,
} from './base-poses';

const CAMERA = { yaw: 74, pitch: 12 };

const COBRA_POSE: Demo = {
  camera: { yaw: 62, pitch: 9 },
  start: mergeLayers(PRONE, { arms: { at: [0.29, 0, 0.38], elbow: [0.3, -0.6, -1] } }),
  end: {
    ...STRETCH,
    pitch: 72,
    spine: -48,
    neck: -14,
    shrug: -6,
    protraction: -8,
    anchors: { belly: { y: 0.005, z: 0 } },
  },
};

const CHILDS_POSE: Demo = {
  camera: { yaw: 84, pitch: 16 },
  start: mergeLayers(ALL_FOURS, {
    arms: { at: [0.22, 0, 0.1], elbow: [0.7, -0.5, 0.4] },
    legs: { spread: 8 },
  }),
  end: {
    ...STRETCH,
    pitch: 68,
    spine: 40,
    neck: -4,
    solve: [],
    arms: { flexion: undefined },
    legs: { aim: 60, spread: 12, rotation: 8, flexion: 150 },
  },
};

export const UPPER_BODY_STRETCH_DEMOS: Record<string, Demo> = {
  'wall-chest-stretch': {
    workingSide: 'right',
    camera: { yaw: 30, pitch: 6 },
    props: [{ type: 'wall', min: [-0.55, 0, -0.6], max: [-0.5, 2.7, 0.35] }],
    start: {
      twist: -12,
      neckTurn: -10,
      anchors: { pelvis: { x: 0, z: 0 } },
      leftArm: RELAXED_ARMS,
      rightArm: { at: [0.5, 1.7, -0.02], fingers: [0, 1, 0], palm: [1, 0, 0], elbow: [1, -1, 0] },
      leftLeg: { at: [0.13, 0, -0.05], yaw: 12, flexion: 5 },
      rightLeg: { at: [0.12, 0, 0.36] },
    },
    end: {
      ...STRETCH,
      pitch: 4,
      turn: 8,
      twist: 24,
      neckTurn: 20,
      protraction: -12,
      rightArm: { elbow: [0.8, -1, -0.6] },
      anchors: { pelvis: { x: -0.04, z: 0.05 } },
    },
  },
  'puppy-pose': {
    camera: { yaw: 84, pitch: 14 },
    start: mergeLayers(ALL_FOURS, { arms: { at: [0.22, 0, 0.12], elbow: [0.7, -0.5, 0.4] } }),
    end: {
      ...STRETCH,
      pitch: 134,
      spine: -20,
      neck: -26,
      solve: [],
      arms: { at: [0.22, 0, 0.46], flexion: undefined },
    },
  },
  'dead-hang': {
    camera: { yaw: 146, pitch: 5 },
    props: createBar(2.11),
    start: mergeLayers(HANGING, {
      near: [0, 0.93, 0],
      shrug: -8,
      arms: { at: [0.25, 2.11, 0], flexion: undefined },
      legs: { at: [0.1, 0, 0.1], pitch: 32, flexion: 5 },
    }),
    steps: [
      {
        arms: { flexion: 10 },
        legs: { at: [0.08, 0.14, -0.3], pitch: 95, flexion: undefined },
        seconds: 0.8,
      },
    ],
    end: {
      ...HOLD,
      shrug: 12,
      arms: { flexion: 5 },
      legs: { at: [0.08, 0.16, -0.42], pitch: 110 },
      seconds: 0.9,
    },
  },
  'reverse-tabletop': {
    camera: CAMERA,
    start: {
      near: [0, 0.15, -0.1],
      pitch: -35,
      solve: ['pitch'],
      neck: 14,
      anchors: { seat: { y: 0.01, z: -0.14 } },
      arms: { at: [0.25, 0, -0.48], elbow: [0.2, 0, -1], flexion: 8 },
      legs: { at: [0.13, 0, 0.58] },
    },
    end: {
      ...STRETCH,
      pitch: -84,
      neck: 4,
      protraction: -12,
      anchors: { shoulders: { z: -0.44 } },
      legs: { hip: 4 },
    },
  },
  'childs-pose': CHILDS_POSE,
  'supine-twist': {
    camera: { yaw: 42, pitch: 32 },
    start: mergeLayers(SUPINE, {
      solve: ['pitch'],
      anchors: { upperBack: { x: 0, y: 0, z: -0.42 }, pelvis: { y: 0.1 } },
      arms: { aim: 0, spread: 83, rotation: 180, pronation: 0, wrist: 0 },
      legs: { raise: 85, spread: -2, flexion: 100 },
    }),
    end: {
      ...STRETCH,
      turn: 66,
      twist: -64,
      neck: 6,
      neckTurn: -35,
      anchors: { upperBack: { x: 0, y: 0, z: -0.42 }, pelvis: { y: 0.165 } },
      leftLeg: { spread: 18 },
      rightLeg: { spread: -26 },
    },
  },
  'cobra-pose': COBRA_POSE,
  'full-bridge': {
    camera: { yaw: 80, pitch: 8 },
    start: mergeLayers(SUPINE, {
      anchors: { seat: { y: 0, z: -0.08 } },
      arms: { at: [0.27, 0, -0.7], elbow: [0.25, 0.4, 1] },
      legs: { at: [0.15, 0, 0.46] },
    }),
    end: {
      ...STRETCH,
      near: [0, 0.75, -0.1],
      pitch: -76,
      spine: -62,
      neck: -32,
      anchors: { pelvis: { z: -0.08 } },
      arms: { flexion: 10 },
    },
  },
  'prayer-stretch': {
    camera: { yaw: 24, pitch: 6 },
    start: mergeLayers(STANDING, {
      arms: PALMS_TOGETHER,
    }),
    end: { ...STRETCH, arms: { at: [0.002, 1.21, 0.24], fingers: [0, 1, 0], elbow: [1, -0.3, 0] } },
  },
  'kneeling-wrist-stretch': {
    camera: { yaw: 62, pitch: 14 },
    start: mergeLayers(ALL_FOURS, {
      arms: { at: [0.22, 0, -0.1], fingers: [0.3, 0, -1], elbow: [0, -1, 0] },
    }),
    end: { ...STRETCH, legs: { aim: 17, flexion: 108 } },
  },
};
