import { extendDemo, type Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { createBench, createFootBand, createWall } from '../props/props';
import { BENCH_HEIGHT, HANDSTAND, HIGH_PLANK, PIKE, STANDING } from './base-poses';

const PIKE_PUSH_UP: Demo = {
  camera: { yaw: 74, pitch: 8 },
  start: PIKE,
  end: { neck: -22, arms: { flexion: 96 }, legs: { hip: 80, pitch: 62 } },
};

export const PRESS_DEMOS: Record<string, Demo> = {
  'plank-to-down-dog': {
    camera: { yaw: 74, pitch: 8 },
    start: mergeLayers(HIGH_PLANK, { legs: { at: [0.11, 0, -1.26] } }),
    end: {
      near: [0, 0.85, -0.75],
      pitch: 130,
      neck: 0,
      protraction: 0,
      arms: { elbow: [0.55, -0.6, 0.6] },
      legs: { hip: 84, pitch: 30 },
      seconds: 1.5,
      pause: 0.25,
    },
  },
  'band-overhead-press': {
    camera: { yaw: 32, pitch: 6 },
    props: createFootBand([0.22, 0.012, 0.07]),
    start: mergeLayers(STANDING, { arms: { at: [0.33, 1.5, 0.14], grip: 'bar', elbow: [0.6, -1, 0.4] } }),
    end: { arms: { at: [0.26, 2.06, 0.05], elbow: [1, -0.3, 0.5] } },
  },
  'incline-pike-push-up': extendDemo(PIKE_PUSH_UP, {
    props: createBench(BENCH_HEIGHT, -0.09, 0.27),
    start: {
      pitch: 112,
      arms: { at: [0.27, BENCH_HEIGHT, 0] },
      legs: { at: [0.11, 0, -0.98], pitch: 22, hip: 84 },
    },
    end: { arms: { flexion: 106 }, legs: { hip: 64, pitch: 50 } },
  }),
  'pike-push-up': PIKE_PUSH_UP,
  'decline-pike-push-up': extendDemo(PIKE_PUSH_UP, {
    props: createBench(BENCH_HEIGHT, -1.13, -0.77, 0.4),
    start: { near: [0, 1, -0.2], pitch: 162, legs: { at: [0.1, BENCH_HEIGHT, -0.92], pitch: 68, hip: 100 } },
    end: { arms: { flexion: 92 }, legs: { hip: 78, pitch: 95 } },
  }),
  'wall-handstand-push-up': {
    camera: { yaw: 122, pitch: 6 },
    props: createWall(0.32),
    start: mergeLayers(HANDSTAND, {
      pitch: 190,
      solve: ['pitch'],
      neck: -10,
      anchors: { shoulders: { z: -0.02 }, leftFoot: { z: 0.245 } },
      arms: { at: [0.29, 0, 0] },
      legs: { ankle: 30 },
    }),
    end: {
      shrug: 0,
      anchors: { shoulders: { z: 0.1 }, leftFoot: { z: 0.245 } },
      arms: { flexion: 94 },
      seconds: 1.5,
    },
  },
};
