import type { Keyframe } from '../clip/demo';
import type { ArmLayer, LegLayer, PoseLayer } from '../pose/schema';

export const BENCH_HEIGHT = 0.45;
export const BAR_HEIGHT = 2.28;

/** Timing of the last keyframe of a timed hold. */
export const HOLD: Keyframe = { pause: 1.75 };
export const STRETCH: Keyframe = { ...HOLD, seconds: 1.5 };

export const STRAIGHT_LEGS: LegLayer = { raise: 0, spread: -2.5, flexion: 3, ankle: 50 };
export const RELAXED_ARMS: ArmLayer = { aim: 0, spread: 10, flexion: 14 };
export const ARMS_FORWARD: ArmLayer = { aim: 88, spread: 2, flexion: 8, pronation: 75 };

export const HANDS_ON_HIPS: ArmLayer = {
  at: [0.14, 1.03, 0.06],
  space: 'pelvis',
  fingers: [-0.5, -0.6, 0.6],
  palm: [-0.8, 0, -0.6],
  elbow: [1, 0, -0.6],
};

export const PALMS_TOGETHER: ArmLayer = {
  at: [0.002, 1.34, 0.28],
  space: 'chest',
  fingers: [0, 1, 0.3],
  palm: [-1, 0, 0],
  elbow: [0.7, -1, 0.2],
};

export const STANDING: PoseLayer = {
  anchors: { centerOfMass: { z: 0.04 } },
  arms: RELAXED_ARMS,
  legs: { at: [0.15, 0, 0.14], yaw: 6, flexion: 5 },
};

export const HIGH_PLANK: PoseLayer = {
  near: [0, 0.42, -0.4],
  pitch: 72,
  solve: ['pitch'],
  neck: -12,
  protraction: 8,
  arms: { at: [0.27, 0, 0], flexion: 7 },
  legs: { at: [0.1, 0, -1.24], pitch: 74, flexion: 4, hip: 6 },
};

export const FOREARM_PLANK: PoseLayer = {
  near: [0, 0.27, -0.75],
  pitch: 84,
  solve: ['pitch'],
  neck: -10,
  protraction: 8,
  anchors: { leftElbow: { y: 0 } },
  arms: { at: [0.15, 0, 0], fingers: [-0.1, 0, 1], elbow: [0.1, -0.7, 0.7] },
  legs: { at: [0.1, 0, -1.63], pitch: 78, flexion: 4, hip: 8 },
};

export const PIKE: PoseLayer = {
  near: [0, 0.9, -0.6],
  pitch: 135,
  solve: ['pitch'],
  spine: 4,
  arms: { at: [0.26, 0, 0], flexion: 7, elbow: [0.55, -0.6, 0.6] },
  legs: { at: [0.11, 0, -0.95], pitch: 32, flexion: 5, hip: 98 },
};

/** Upside down on the hands, with the back towards +z. */
export const HANDSTAND: PoseLayer = {
  near: [0, 1.05, 0],
  pitch: 180,
  neck: -22,
  shrug: 6,
  arms: { at: [0.24, 0, 0], flexion: 5, elbow: [0.55, -0.2, 1] },
  legs: STRAIGHT_LEGS,
};

export const ALL_FOURS: PoseLayer = {
  near: [0, 0.47, -0.5],
  pitch: 80,
  solve: ['pitch'],
  neck: -8,
  anchors: { leftKnee: { y: 0, z: -0.5 }, rightKnee: { y: 0, z: -0.5 } },
  arms: { at: [0.22, 0, 0], flexion: 7, elbow: [0.3, -1, 0] },
  legs: { aim: 0, flexion: 91, ankle: 68 },
};

/** Face down, with the head towards +z. */
export const PRONE: PoseLayer = {
  near: [0, 0.12, 0],
  pitch: 90,
  spine: -7,
  neck: -4,
  anchors: { belly: { y: 0, z: 0 } },
  legs: { aim: -85, flexion: 4, ankle: 65 },
};

/** Face up, with the head towards -z. */
export const SUPINE: PoseLayer = {
  near: [0, 0.1, 0],
  pitch: -90,
  neck: -12,
  anchors: { seat: { y: -0.005, z: 0 } },
  arms: { aim: 79, spread: 14, flexion: 4, pronation: 85, wrist: 8, curl: 0 },
  legs: { aim: 91, spread: -1, flexion: 3, ankle: 25 },
};

export const SEATED: PoseLayer = {
  near: [0, 0.1, 0],
  pitch: -8,
  spine: 10,
  anchors: { seat: { y: 0, z: 0 } },
  legs: { aim: 91, spread: -1.5, flexion: 4, ankle: 5 },
};

export const HANGING: PoseLayer = {
  near: [0, 1.15, 0],
  anchors: { shoulders: { z: -0.02 } },
  shrug: 3,
  arms: { at: [0.32, BAR_HEIGHT, 0], grip: 'bar', flexion: 9, elbow: [1, -0.2, 0.6] },
  legs: { aim: 7, spread: -2.5, flexion: 9, ankle: 38 },
};

/** Arms that press down on bars or rings beside the hips. */
export const SUPPORT_GRIP: ArmLayer = { grip: 'bar', thumb: [0, 0, 1], wrist: 35, elbow: [0.15, 0, -1] };

export const HANDS_ON_WALL: ArmLayer = { fingers: [0.05, 1, 0], palm: [0, 0, 1] };
