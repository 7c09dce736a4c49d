import { extendDemo, type Demo } from '../clip/demo';
import { createBench, createParallelBars, createRings } from '../props/props';
import { BENCH_HEIGHT, HOLD, SUPPORT_GRIP } from './base-poses';

const BENCH_DIP: Demo = {
  camera: { yaw: 72, pitch: 9 },
  props: createBench(BENCH_HEIGHT, -0.42, -0.05),
  start: {
    near: [0, 0.52, 0.12],
    pitch: -16,
    spine: 10,
    neck: 4,
    shrug: -5,
    arms: { at: [0.25, BENCH_HEIGHT, -0.1], fingers: [0.5, 0, 1], elbow: [0.15, 0, -1], flexion: 7 },
    legs: { at: [0.1, 0, 0.93], on: 'heel', pitch: -42, flexion: 5 },
  },
  end: { pitch: -4, shrug: 3, protraction: -8, arms: { flexion: 90 }, legs: { pitch: -52 } },
};

const DIP: Demo = {
  camera: { yaw: 62, pitch: 7 },
  props: createParallelBars(1.15),
  start: {
    near: [0, 1.3, 0],
    pitch: 8,
    spine: 4,
    neck: -4,
    shrug: -5,
    anchors: { centerOfMass: { z: 0 } },
    arms: { ...SUPPORT_GRIP, at: [0.28, 1.15, 0], flexion: 7 },
    legs: { aim: 10, spread: -2.5, flexion: 62, ankle: 38 },
  },
  end: { pitch: 30, neck: -16, shrug: 2, protraction: -8, arms: { flexion: 100 }, legs: { flexion: 72 } },
};

const SUPPORT_HOLD: Demo = {
  camera: { yaw: 48, pitch: 7 },
  props: createParallelBars(1.02),
  start: {
    near: [0, 1, 0],
    pitch: 8,
    anchors: { centerOfMass: { z: 0 } },
    arms: { ...SUPPORT_GRIP, at: [0.28, 1.02, 0] },
    legs: { at: [0.08, 0, 0.06], pitch: 25, flexion: 6 },
  },
  end: { ...HOLD, pitch: 0, shrug: -10, arms: { flexion: 4 }, legs: { aim: 4, spread: -2.5, ankle: 40 } },
};

export const DIP_DEMOS: Record<string, Demo> = {
  'bent-knee-bench-dip': extendDemo(BENCH_DIP, {
    start: {
      anchors: { pelvis: { z: 0.11 } },
      legs: { at: [0.12, 0, 0.68], on: 'ball', pitch: 0, flexion: undefined },
    },
    end: { legs: { pitch: 0 } },
  }),
  'dip-support-hold': SUPPORT_HOLD,
  'bench-dip': BENCH_DIP,
  'foot-assisted-dip': extendDemo(DIP, {
    props: createParallelBars(0.8),
    start: {
      near: [0, 0.95, -0.1],
      pitch: 12,
      anchors: { shoulders: { z: 0.03 } },
      arms: { at: [0.28, 0.8, 0] },
      legs: { at: [0.09, 0, -0.36], pitch: 66 },
    },
    end: {
      anchors: { shoulders: { z: 0.15 } },
      arms: { flexion: 92 },
      legs: { flexion: undefined, pitch: 70 },
    },
  }),
  'ring-support-hold': extendDemo(SUPPORT_HOLD, {
    props: createRings(0.95),
    end: { arms: { at: [0.27, 1.02, 0], thumb: [0.5, 0, 1] } },
  }),
  dip: DIP,
  'ring-dip': extendDemo(DIP, {
    props: createRings(0.95),
    start: { arms: { thumb: [0.4, 0, 1] } },
    end: { arms: { thumb: [-0.15, 0, 1], flexion: 112 } },
  }),
};
