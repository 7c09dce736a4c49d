import { MathUtils } from 'three';

import type { Demo, Keyframe } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import type { ArmLayer, LegLayer } from '../pose/schema';
import { createBench, createWall } from '../props/props';
import { BENCH_HEIGHT, HANDSTAND, HIGH_PLANK, HOLD, PIKE, STRAIGHT_LEGS } from './base-poses';

const WALL_Z = -1.36;
const SHOULDER_HEIGHT = 0.532;
const SHOULDER_TO_ANKLE = 1.33;

/** One hand steps in to `handZ` while the opposite foot steps as high up the wall as a straight body reaches. */
function stepUpWall(side: 'left' | 'right', handZ: number, shoulderZ: number): Keyframe {
  const incline = Math.acos((shoulderZ - WALL_Z - 0.17) / SHOULDER_TO_ANKLE);
  const pitch = 90 + MathUtils.radToDeg(incline);
  // The toes, which touch the wall, are 0.04 m beyond the ankle and 0.16 m in front of it.
  const toeY = SHOULDER_HEIGHT + (SHOULDER_TO_ANKLE + 0.04) * Math.sin(incline) - 0.16 * Math.cos(incline);
  const arm: ArmLayer = { at: [0.25, 0, handZ], lift: 0.05 };
  const leg: LegLayer = { at: [0.1, toeY, WALL_Z + 0.045], pitch: pitch - 8, lift: 0.01 };
  return {
    pitch,
    anchors: { shoulders: { y: SHOULDER_HEIGHT, z: shoulderZ } },
    ...(side === 'left' ? { leftArm: arm, rightLeg: leg } : { rightArm: arm, leftLeg: leg }),
    seconds: 0.5,
  };
}

export const HANDSTAND_DEMOS: Record<string, Demo> = {
  'pike-shoulder-tap': {
    camera: { yaw: 66, pitch: 4 },
    start: mergeLayers(PIKE, { arms: { at: [0.2, 0, 0] }, legs: { at: [0.2, 0, -0.95], hip: 94 } }),
    steps: [
      {
        leftArm: { at: [0.12, 0.2, -0.08], flexion: undefined, fingers: [-0.6, 0.2, 1] },
        seconds: 0.35,
        isWaypoint: true,
      },
    ],
    end: {
      leftArm: {
        at: [-0.13, 1.37, 0.13],
        space: 'chest',
        flexion: undefined,
        fingers: [-1, 0.4, -0.2],
        palm: [0, 0, -1],
        elbow: [0.3, -1, 0.8],
      },
      seconds: 0.45,
      pause: 0.15,
    },
    loop: 'alternate',
  },
  'bench-pike-hold': {
    camera: { yaw: 78, pitch: 7 },
    props: createBench(BENCH_HEIGHT, -1.04, -0.68, 0.4),
    start: mergeLayers(PIKE, {
      near: [0, 0.9, -0.35],
      neck: -18,
      anchors: { shoulders: { z: -0.08 } },
      legs: { at: [0.1, BENCH_HEIGHT, -0.84], pitch: 62, flexion: 70, hip: undefined },
    }),
    end: {
      ...HOLD,
      pitch: 172,
      shrug: 6,
      anchors: { shoulders: { z: -0.05 } },
      legs: { pitch: 72, flexion: 5 },
    },
  },
  'wall-walk': {
    camera: { yaw: 76, pitch: 6 },
    props: createWall(WALL_Z),
    start: mergeLayers(HIGH_PLANK, {
      solve: [],
      anchors: { shoulders: { y: 0.54, z: 0.022 } },
      arms: { at: [0.25, 0, 0], flexion: undefined, elbow: [0.55, -0.6, 0.5] },
      legs: { flexion: undefined, hip: undefined },
    }),
    steps: [
      {
        pitch: 96,
        anchors: { shoulders: { y: 0.54, z: -0.05 } },
        leftLeg: { at: [0.1, 0.6, WALL_Z + 0.045], pitch: 92 },
        seconds: 0.6,
      },
      stepUpWall('left', -0.2, -0.14),
      stepUpWall('right', -0.42, -0.35),
      stepUpWall('left', -0.64, -0.57),
      stepUpWall('right', -0.8, -0.77),
    ],
    end: { ...stepUpWall('left', -0.8, -0.83), pause: 0.5 },
    poster: 4,
  },
  'wall-handstand': {
    camera: { yaw: 62, pitch: 5 },
    props: createWall(-0.3),
    start: mergeLayers(HANDSTAND, {
      pitch: 172,
      solve: ['pitch'],
      shrug: -12,
      anchors: { shoulders: { z: -0.01 }, leftFoot: { z: -0.16 } },
      rightLeg: { raise: -14, flexion: 50 },
    }),
    end: {
      ...HOLD,
      shrug: 8,
      anchors: { shoulders: { z: -0.05 }, leftFoot: { z: -0.16 } },
      rightLeg: STRAIGHT_LEGS,
    },
  },
  handstand: {
    camera: { yaw: 66, pitch: 5 },
    start: mergeLayers(HANDSTAND, {
      near: [0, 0.95, -0.3],
      pitch: 143,
      anchors: { shoulders: { z: -0.04 } },
      leftLeg: { at: [0.1, 0, -0.55], pitch: 55 },
      rightLeg: { raise: 15 },
    }),
    steps: [
      {
        pitch: 168,
        leftLeg: { ...STRAIGHT_LEGS, raise: 55 },
        rightLeg: { raise: 2 },
        seconds: 0.75,
        isWaypoint: true,
      },
    ],
    end: { ...HOLD, pitch: 181, legs: STRAIGHT_LEGS, seconds: 0.75 },
  },
};
