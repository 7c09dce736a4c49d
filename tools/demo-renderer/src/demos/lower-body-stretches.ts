import type { Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { createWall } from '../props/props';
import { HANDS_ON_HIPS, HANDS_ON_WALL, HOLD, SEATED, SUPINE } from './base-poses';
import { SQUAT } from './squats';

const STRETCH = { ...HOLD, seconds: 1.5 };

const HIP_FLEXOR_STRETCH: Demo = {
  camera: { yaw: 70, pitch: 8 },
  start: {
    near: [0, 0.47, 0],
    pitch: 4,
    anchors: { leftKnee: { y: 0, z: 0 } },
    arms: HANDS_ON_HIPS,
    leftLeg: { aim: -2, flexion: 89, ankle: 68 },
    rightLeg: { at: [0.13, 0, 0.7] },
  },
  end: { ...STRETCH, pitch: 0, spine: -4, leftLeg: { aim: -27, flexion: 64 } },
};

const BUTTERFLY_STRETCH: Demo = {
  camera: { yaw: 24, pitch: 14 },
  start: mergeLayers(SEATED, {
    pitch: 2,
    spine: 14,
    neck: -8,
    arms: { at: [0.08, 0.14, 0.3], grip: 'bar', thumb: [-0.3, 0, 1], elbow: [1, 0, -0.6] },
    legs: { aim: 130, spread: 40, rotation: 40, flexion: 138, ankle: 15 },
  }),
  end: { ...STRETCH, pitch: 18, neck: -14, legs: { aim: 103, spread: 52, rotation: 76, flexion: 142 } },
};

export const LOWER_BODY_STRETCH_DEMOS: Record<string, Demo> = {
  'butterfly-stretch': BUTTERFLY_STRETCH,
  'kneeling-hip-flexor-stretch': HIP_FLEXOR_STRETCH,
  'pigeon-pose': {
    camera: { yaw: 66, pitch: 18 },
    start: {
      near: [0, 0.18, 0],
      pitch: 50,
      spine: -20,
      neck: -10,
      anchors: { pelvis: { y: 0.18, z: 0 } },
      arms: { at: [0.3, 0, 0.5], elbow: [0.4, -1, 0] },
      leftLeg: { aim: 74, spread: 20, rotation: 88, flexion: 118, ankle: 35 },
      rightLeg: { aim: -73, flexion: 18, ankle: 68 },
    },
    end: {
      ...STRETCH,
      pitch: 66,
      spine: 8,
      neck: -4,
      arms: { at: [0.24, 0, 0.76], elbow: [0.4, -0.8, 0.6] },
    },
  },
  'couch-stretch': {
    camera: { yaw: 72, pitch: 8 },
    props: createWall(-0.17),
    start: mergeLayers(HIP_FLEXOR_STRETCH.start, {
      pitch: 42,
      anchors: { leftKnee: { y: 0, z: -0.07 } },
      leftLeg: { aim: -36, flexion: 138, ankle: 70 },
      rightLeg: { at: [0.15, 0, 0.72] },
    }),
    end: { ...STRETCH, pitch: 10, spine: -8, leftLeg: { aim: -28, flexion: 146 } },
  },
  'lying-hamstring-stretch': {
    camera: { yaw: 76, pitch: 12 },
    start: mergeLayers(SUPINE, {
      protraction: 12,
      leftArm: { at: [0.19, 0.3, -0.03], fingers: [-0.3, 0.4, 1], palm: [-1, 0, 0], elbow: [1, -0.5, -0.4] },
      rightArm: {
        at: [-0.015, 0.3, -0.03],
        fingers: [-0.3, 0.4, 1],
        palm: [-1, 0, 0],
        elbow: [1, -0.5, -0.4],
      },
      leftLeg: { aim: 184, flexion: 85, ankle: 5 },
    }),
    end: { ...STRETCH, leftLeg: { flexion: 6, ankle: -5 } },
  },
  'seated-forward-fold': {
    camera: { yaw: 84, pitch: 10 },
    start: mergeLayers(SEATED, {
      arms: { aim: 40, spread: 2, flexion: 10, pronation: 70 },
      legs: { ankle: -5 },
    }),
    end: {
      ...STRETCH,
      pitch: 30,
      spine: 40,
      neck: -10,
      protraction: 12,
      arms: { aim: 76, spread: -3, flexion: 6 },
    },
  },
  'pancake-stretch': {
    camera: { yaw: 40, pitch: 18 },
    start: mergeLayers(SEATED, {
      pitch: 10,
      spine: 14,
      neck: -10,
      arms: { at: [0.16, 0, 0.38], elbow: [0.7, -0.7, 0] },
      legs: { spread: 48 },
    }),
    end: { ...STRETCH, pitch: 50, spine: 18, neck: -22, arms: { at: [0.2, 0, 0.88] } },
  },
  'wall-calf-stretch': {
    camera: { yaw: 104, pitch: 6 },
    props: createWall(0.6),
    start: {
      pitch: 14,
      anchors: { pelvis: { z: -0.1 } },
      arms: { ...HANDS_ON_WALL, at: [0.24, 1.34, 0.6], elbow: [0.4, -1, 0] },
      leftLeg: { at: [0.11, 0, -0.3], flexion: 4 },
      rightLeg: { at: [0.12, 0, 0.32] },
    },
    end: { ...STRETCH, pitch: 22, neck: -10, anchors: { pelvis: { z: 0.02 } } },
  },
  'deep-squat-hold': {
    camera: { yaw: 34, pitch: 8 },
    start: mergeLayers(SQUAT.start, {
      arms: {
        at: [0.002, 1.34, 0.28],
        space: 'chest',
        fingers: [0, 1, 0.3],
        palm: [-1, 0, 0],
        elbow: [0.7, -1, 0.2],
      },
      legs: { at: [0.27, 0, 0.13], yaw: 26 },
    }),
    end: {
      ...STRETCH,
      pitch: 24,
      spine: 14,
      neck: -24,
      arms: { at: [0.002, 1.3, 0.33], fingers: [0, 1, 0.6] },
      legs: { flexion: 146, kneeOut: 8 },
    },
  },
};
