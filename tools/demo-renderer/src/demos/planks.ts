import type { Demo, Keyframe } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { ALL_FOURS, FOREARM_PLANK, HIGH_PLANK, HOLD } from './base-poses';

const CAMERA = { yaw: 70, pitch: 9 };

/** One hand steps to `z`. The hand in front stays straight, and the other bends as it must. */
function stepHand(side: 'left' | 'right', z: number): Keyframe {
  const stepping = { at: [0.25, 0, z], lift: 0.05, flexion: 7 } satisfies Keyframe['arms'];
  const resting = { flexion: undefined };
  const arms =
    side === 'left' ? { leftArm: stepping, rightArm: resting } : { leftArm: resting, rightArm: stepping };
  return { ...arms, seconds: 0.45 };
}

export const PLANK_DEMOS: Record<string, Demo> = {
  'bird-dog': {
    camera: CAMERA,
    start: ALL_FOURS,
    end: {
      anchors: { rightKnee: { y: 0, z: -0.5 } },
      leftLeg: { aim: -88, flexion: 4, ankle: 20 },
      rightArm: { aim: 92, spread: 4, curl: 0 },
      seconds: 1.1,
      pause: 0.4,
    },
    loop: 'alternate',
  },
  'knee-plank': {
    camera: CAMERA,
    start: mergeLayers(FOREARM_PLANK, {
      spine: -20,
      anchors: { leftElbow: { y: 0 }, leftKnee: { y: 0, z: -1.14 } },
      legs: { raise: 0, flexion: 12, ankle: 62 },
    }),
    end: { ...HOLD, spine: 2, legs: { raise: 7, flexion: 24 } },
  },
  plank: {
    camera: CAMERA,
    start: mergeLayers(FOREARM_PLANK, {
      spine: -18,
      anchors: { leftElbow: { y: 0 }, belly: { y: 0.02 } },
      legs: { flexion: 20, hip: undefined },
    }),
    end: { ...HOLD, spine: 0, anchors: FOREARM_PLANK.anchors, legs: FOREARM_PLANK.legs, seconds: 1 },
  },
  'side-plank': {
    camera: { yaw: 80, pitch: 9 },
    start: {
      near: [0, 0.25, -0.4],
      pitch: 80,
      turn: 90,
      sideBend: 26,
      solve: ['pitch'],
      anchors: { rightElbow: { x: 0, y: 0, z: 0 }, rightFoot: { y: 0.005 } },
      leftArm: { raise: 0, spread: 16 },
      rightArm: { aim: 0, rotation: -85, flexion: 90, pronation: 80, curl: 0 },
      leftLeg: { raise: 0, spread: -5, ankle: 5 },
      rightLeg: { raise: 0, spread: -2, ankle: 5 },
    },
    end: { ...HOLD, sideBend: 0, leftArm: { spread: 100, rotation: 80, flexion: 5, curl: 0 } },
  },
  'mountain-climber': {
    camera: CAMERA,
    start: mergeLayers(HIGH_PLANK, { spine: 6, legs: { at: [0.1, 0, -1.22], pitch: 66, hip: 26 } }),
    end: {
      spine: 16,
      leftLeg: { at: [0.1, 0.09, -0.68], pitch: 105, lift: 0.1, flexion: undefined, hip: undefined },
      seconds: 0.42,
    },
    loop: 'alternate',
  },
  'plank-walkout': {
    camera: CAMERA,
    start: {
      ...mergeLayers(HIGH_PLANK, { arms: { at: [0.25, 0, 0], elbow: [0.5, -1, 0.3] }, legs: { hip: 12 } }),
      pause: 0.3,
    },
    steps: [stepHand('left', 0.2), stepHand('right', 0.34), stepHand('left', 0.46)],
    end: { ...stepHand('right', 0.46), pause: 0.6 },
  },
};
