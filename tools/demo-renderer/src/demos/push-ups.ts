import { extendDemo, type Demo } from '../clip/demo';
import { createBench, createRings, createWall } from '../props/props';
import { BENCH_HEIGHT, FOREARM_PLANK, HANDS_ON_WALL, HIGH_PLANK } from './base-poses';

const PUSH_UP: Demo = {
  camera: { yaw: 58, pitch: 11 },
  start: HIGH_PLANK,
  end: { protraction: -8, neck: -20, arms: { flexion: 112 } },
  poster: 0,
};

export const PUSH_UP_DEMOS: Record<string, Demo> = {
  'wall-push-up': extendDemo(PUSH_UP, {
    camera: { yaw: 104, pitch: 6 },
    props: createWall(0.6),
    start: {
      near: [0, 0.9, 0],
      pitch: 14,
      neck: 0,
      arms: { ...HANDS_ON_WALL, at: [0.3, 1.3, 0.6] },
      legs: { at: [0.12, 0, -0.12], pitch: 0, hip: 3 },
    },
    end: { neck: -12, arms: { flexion: 114 }, legs: { pitch: 10 } },
    poster: 1,
  }),
  'incline-push-up': extendDemo(PUSH_UP, {
    camera: { yaw: 72, pitch: 10 },
    props: createBench(BENCH_HEIGHT, -0.09, 0.27),
    start: {
      near: [0, 0.65, -0.55],
      pitch: 55,
      arms: { at: [0.29, BENCH_HEIGHT, 0] },
      legs: { at: [0.1, 0, -1.18], pitch: 52 },
    },
    end: { arms: { flexion: 108 }, legs: { pitch: 62 } },
  }),
  'knee-push-up': extendDemo(PUSH_UP, {
    start: {
      pitch: 56,
      anchors: { leftKnee: { y: 0, z: -0.75 } },
      legs: { raise: 5, flexion: 42, ankle: 62 },
    },
    end: { legs: { flexion: 20 } },
  }),
  'push-up': PUSH_UP,
  'decline-push-up': extendDemo(PUSH_UP, {
    camera: { yaw: 66, pitch: 10 },
    props: createBench(BENCH_HEIGHT, -1.5, -1.15, 0.4),
    start: { near: [0, 0.6, -0.45], pitch: 92, legs: { at: [0.1, BENCH_HEIGHT, -1.3], pitch: 84 } },
    end: { neck: -38, arms: { flexion: 104 }, legs: { pitch: 96 } },
  }),
  'diamond-push-up': extendDemo(PUSH_UP, {
    camera: { yaw: 36, pitch: 13 },
    start: {
      arms: { at: [0.085, 0, 0], fingers: [-0.55, 0, 1], elbow: [0.45, -1, -0.3] },
      legs: { at: [0.1, 0, -1.2] },
    },
    end: { arms: { flexion: 116 } },
  }),
  'ring-push-up': extendDemo(PUSH_UP, {
    props: createRings(1.1),
    start: {
      pitch: 62,
      arms: { at: [0.25, 0.2, 0], grip: 'bar', thumb: [0.15, 0, 1], wrist: 30 },
      legs: { at: [0.1, 0, -1.17], pitch: 66 },
    },
    end: { arms: { at: [0.29, 0.2, 0], thumb: [-0.4, 0, 1], flexion: 112 } },
  }),
  'archer-push-up': extendDemo(PUSH_UP, {
    camera: { yaw: 24, pitch: 16 },
    start: {
      arms: { at: [0.6, 0, 0], fingers: [1, 0, 0.6], elbow: [0.3, -1, -0.7] },
      legs: { at: [0.12, 0, -1.3] },
    },
    end: { leftArm: { flexion: 120 }, rightArm: { flexion: 7 } },
    loop: 'alternate',
    poster: 1,
  }),
  'one-arm-push-up': extendDemo(PUSH_UP, {
    workingSide: 'left',
    camera: { yaw: 44, pitch: 15 },
    start: {
      anchors: { pelvis: { x: 0 } },
      leftArm: { at: [0.17, 0, 0], elbow: [0.4, -1, -0.5] },
      rightArm: {
        at: [0.04, 1.06, -0.115],
        space: 'pelvis',
        flexion: undefined,
        fingers: [-1, 0, 0],
        palm: [0, 0, -1],
        elbow: [1, 0, 0],
      },
      legs: { at: [0.42, 0, -1.18] },
    },
    end: { twist: -6, rightArm: { flexion: undefined } },
  }),
  'sphinx-push-up': {
    camera: { yaw: 64, pitch: 11 },
    start: FOREARM_PLANK,
    end: { anchors: {}, arms: { flexion: 9 }, legs: { hip: 16 } },
  },
};
