import type { Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { createWall } from '../props/props';
import { HANDS_ON_HIPS, HANDS_ON_WALL, PALMS_TOGETHER, SEATED, STRETCH, SUPINE } from './base-poses';
import { SQUAT } from './squats';

const HIP_FLEXOR_STRETCH: Demo = {
  workingSide: 'left',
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
    arms: { at: [0.11, 0.115, 0.34], fingers: [-0.45, -0.25, 1], elbow: [1, 0, -0.8] },
    legs: { aim: 141, spread: 45, rotation: 32, flexion: 135, ankle: 10 },
  }),
  end: { ...STRETCH, pitch: 18, neck: -14, legs: { aim: 114, spread: 63, rotation: 62, flexion: 135 } },
};

export const LOWER_BODY_STRETCH_DEMOS: Record<string, Demo> = {
  'butterfly-stretch': BUTTERFLY_STRETCH,
  'kneeling-hip-flexor-stretch': HIP_FLEXOR_STRETCH,
  'pigeon-pose': {
    workingSide: 'left',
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
    poster: 0,
  },
  'couch-stretch': {
    workingSide: 'left',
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
    workingSide: 'left',
    camera: { yaw: 76, pitch: 12 },
    start: mergeLayers(SUPINE, {
      protraction: 12,
      leftArm: {
        at: [0.17, 0.33, 0],
        fingers: [-0.65, 0.3, 0.7],
        palm: [-0.7, 0, -0.7],
        elbow: [1, -0.5, -0.2],
      },
      rightArm: {
        at: [-0.04, 0.33, 0],
        fingers: [-0.65, 0.3, 0.7],
        palm: [-0.7, 0, -0.7],
        elbow: [1, -0.5, -0.2],
      },
      leftLeg: { aim: 184, flexion: 85, ankle: 5 },
    }),
    end: { ...STRETCH, leftLeg: { flexion: 6, ankle: -5 } },
  },
  'seated-forward-fold': {
    camera: { yaw: 84, pitch: 10 },
    start: mergeLayers(SEATED, {
      arms: { aim: 46, spread: 2, flexion: 10, pronation: 70 },
      legs: { ankle: -5 },
    }),
    end: {
      ...STRETCH,
      pitch: 24,
      spine: 22,
      neck: -10,
      protraction: 8,
      arms: { aim: 68, spread: -1, flexion: 6 },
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
    end: { ...STRETCH, pitch: 42, spine: 8, neck: -24, arms: { at: [0.2, 0, 0.76] } },
  },
  'wall-calf-stretch': {
    workingSide: 'left',
    camera: { yaw: 104, pitch: 6 },
    props: createWall(0.6),
    start: {
      pitch: 14,
      anchors: { pelvis: { z: -0.08 } },
      arms: { ...HANDS_ON_WALL, at: [0.24, 1.34, 0.6], elbow: [0.4, -1, 0] },
      leftLeg: { at: [0.11, 0, -0.3], flexion: 4 },
      rightLeg: { at: [0.12, 0, 0.32] },
    },
    end: { ...STRETCH, pitch: 22, neck: -10, anchors: { pelvis: { z: 0.02 } } },
  },
  'deep-squat-hold': {
    camera: { yaw: 24, pitch: 8 },
    start: mergeLayers(SQUAT.start, {
      arms: PALMS_TOGETHER,
      legs: { at: [0.27, 0, 0.13], yaw: 26 },
    }),
    end: {
      ...STRETCH,
      pitch: 22,
      spine: 8,
      neck: -24,
      arms: { at: [0.002, 1.3, 0.33], fingers: [0, 1, 0.6] },
      legs: { flexion: 142, kneeOut: 12 },
    },
  },
};
