import type { Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { ALL_FOURS, HANDS_ON_HIPS, STANDING } from './base-poses';

export const WARM_UP_DEMOS: Record<string, Demo> = {
  'marching-in-place': {
    camera: { yaw: 56, pitch: 6 },
    start: mergeLayers(STANDING, { arms: { flexion: 70, curl: 0.9 }, legs: { at: [0.11, 0, 0.14] } }),
    end: {
      leftArm: { aim: -35 },
      rightArm: { aim: 42, spread: 4, flexion: 90 },
      leftLeg: { at: [0.11, 0.42, 0.48], pitch: 25, flexion: undefined },
      seconds: 0.5,
    },
    loop: 'alternate',
  },
  // `rotation` cancels the twist that `raise` adds, so the arms trace a cone about the shoulder axis.
  'arm-circles': {
    camera: { yaw: 30, pitch: 6 },
    start: {
      ...mergeLayers(STANDING, { arms: { raise: -180, spread: 48, rotation: 215, curl: 0 } }),
      isWaypoint: true,
    },
    steps: [{ arms: { raise: 0, rotation: 35 }, seconds: 1, isWaypoint: true }],
    end: { arms: { raise: 180, rotation: -145 }, seconds: 1, isWaypoint: true },
    loop: 'restart',
    poster: 0,
  },
  'leg-swing': {
    camera: { yaw: 62, pitch: 6 },
    props: [{ type: 'wall', min: [-0.74, 0, -0.6], max: [-0.69, 2.7, 0.6] }],
    start: mergeLayers(STANDING, {
      pitch: 12,
      anchors: { pelvis: { x: -0.04, z: 0.02 } },
      leftArm: HANDS_ON_HIPS,
      rightArm: { at: [0.69, 1.36, 0.1], fingers: [0, 1, 0.1], palm: [1, 0, 0], elbow: [0, -1, -0.4] },
      leftLeg: { aim: -36, spread: 4, flexion: 20, ankle: 10 },
      rightLeg: { at: [0.09, 0, 0.14] },
    }),
    steps: [{ pitch: 2, leftLeg: { aim: 12, flexion: 30, ankle: -12 }, seconds: 0.4, isWaypoint: true }],
    end: { pitch: -10, spine: 10, leftLeg: { aim: 76, flexion: 6, ankle: 10 }, seconds: 0.5 },
  },
  'cat-cow': {
    camera: { yaw: 82, pitch: 10 },
    start: { ...mergeLayers(ALL_FOURS, { pitch: 102, spine: -36, neck: -30, protraction: -8 }), pause: 0.3 },
    end: { pitch: 52, spine: 52, neck: 30, protraction: 16, seconds: 1.75, pause: 0.3 },
  },
  'wrist-rock': {
    camera: { yaw: 62, pitch: 14 },
    start: mergeLayers(ALL_FOURS, { legs: { aim: 14, flexion: 105 } }),
    end: { legs: { aim: -17, flexion: 74 }, seconds: 1.1 },
  },
};
