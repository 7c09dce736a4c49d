import { extendDemo, type Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import {
  BAND_BETWEEN_HANDS,
  createChairPair,
  createFootBand,
  createParallelBars,
  createRings,
  createWall,
} from '../props/props';
import { BENCH_HEIGHT, SEATED, STANDING, SUPINE } from './base-poses';

const RING_ROW: Demo = {
  camera: { yaw: 106, pitch: 10 },
  props: createRings(),
  start: {
    near: [0, 0.3, 0.4],
    pitch: -75,
    solve: ['pitch'],
    neck: 4,
    protraction: 10,
    arms: { at: [0.27, 1.02, 0], grip: 'bar', thumb: [0, 0.2, -1], elbow: [0.5, -1, -0.5], flexion: 8 },
    legs: { at: [0.1, 0, 1.14], on: 'heel', pitch: -58, flexion: 4, hip: 3 },
  },
  end: { protraction: -12, arms: { at: [0.28, 1.02, 0.13], flexion: 116 }, legs: { pitch: -46 } },
};

const INCLINE_RING_ROW = extendDemo(RING_ROW, {
  camera: { yaw: 112, pitch: 7 },
  props: createRings(0.3, 1.9),
  start: {
    near: [0, 0.8, -0.3],
    pitch: -35,
    arms: { at: [0.26, 1.28, 0], thumb: [0, 1, -0.4] },
    legs: { at: [0.11, 0, 0.2], pitch: -20 },
  },
  end: { arms: { at: [0.27, 1.17, 0.02], flexion: 108 }, legs: { pitch: 0 } },
});

export const ROW_DEMOS: Record<string, Demo> = {
  'wall-elbow-row': {
    camera: { yaw: 72, pitch: 7 },
    props: createWall(-0.3),
    start: {
      pitch: -16,
      solve: ['pitch'],
      neck: 12,
      anchors: { leftElbow: { z: -0.26 } },
      arms: { aim: -24, spread: 45, rotation: 25, flexion: 105, curl: 1.3 },
      legs: { at: [0.13, 0, 0.34], flexion: 4, hip: 3 },
    },
    end: { protraction: -15, arms: { aim: -55, spread: 38, rotation: 35, flexion: 115 }, pause: 0.5 },
  },
  'band-seated-row': {
    camera: { yaw: 112, pitch: 12 },
    props: createFootBand([0.14, 0.18, 0.92]),
    start: mergeLayers(SEATED, { protraction: 10, arms: { aim: 62, spread: -2, flexion: 8, curl: 1.3 } }),
    end: { spine: 2, protraction: -14, arms: { aim: -35, spread: 12, flexion: 105 } },
  },
  'incline-ring-row': INCLINE_RING_ROW,
  'floor-elbow-row': {
    camera: { yaw: 104, pitch: 12 },
    start: mergeLayers(SUPINE, {
      solve: ['pitch'],
      neck: 0,
      anchors: { seat: { y: 0, z: 0 }, leftElbow: { y: 0 } },
      arms: { aim: 69, spread: 38, rotation: 12, flexion: 105, pronation: 0, wrist: 0, curl: 1.3 },
      legs: { at: [0.13, 0, 0.64] },
    }),
    end: {
      spine: -6,
      neck: 10,
      protraction: -14,
      arms: { aim: 35, spread: 34, rotation: 30, flexion: 128 },
      pause: 0.5,
    },
  },
  'band-bent-over-row': {
    camera: { yaw: 108, pitch: 10 },
    props: createFootBand([0.22, 0.012, 0.07]),
    start: mergeLayers(STANDING, {
      pitch: 60,
      spine: -4,
      neck: -10,
      protraction: 8,
      arms: { aim: -4, spread: 4, flexion: 8, curl: 1.3 },
      legs: { flexion: 34 },
    }),
    end: { protraction: -14, arms: { aim: -88, spread: 14, flexion: 92 } },
  },
  'dip-bar-row': extendDemo(RING_ROW, {
    camera: { yaw: 76, pitch: 6 },
    poster: 0,
    props: createParallelBars(0.98, 0.5),
    start: {
      pitch: -92,
      anchors: { shoulders: { z: -0.1 } },
      arms: { at: [0.28, 0.98, 0], thumb: [0, 0, -1] },
      legs: { at: [0.12, 0, 0.95], on: 'ball', pitch: 0, flexion: undefined, hip: 6 },
    },
    end: { anchors: { shoulders: { z: -0.17 } }, arms: { at: [0.28, 0.98, 0] }, legs: { pitch: 0 } },
  }),
  'chair-elbow-row': {
    camera: { yaw: 62, pitch: 20 },
    props: createChairPair(BENCH_HEIGHT, 0.35),
    start: {
      near: [0, 0.45, 0.45],
      pitch: -88,
      solve: ['pitch'],
      neck: 8,
      anchors: { leftElbow: { y: BENCH_HEIGHT, z: 0.05 } },
      arms: { aim: 20, spread: 84, rotation: 70, flexion: 92, curl: 1.3 },
      legs: { at: [0.13, 0, 1.02], hip: 8 },
    },
    end: { spine: -6, protraction: -15, arms: { spread: 60, flexion: 112 }, pause: 0.25 },
  },
  'ring-row': RING_ROW,
  'archer-ring-row': extendDemo(RING_ROW, {
    camera: { yaw: 32, pitch: 20 },
    start: { anchors: { pelvis: { x: 0 } } },
    end: { rightArm: { at: [0.77, 1, 0.02], flexion: undefined } },
    loop: 'alternate',
  }),
  'ring-face-pull': extendDemo(INCLINE_RING_ROW, {
    camera: { yaw: 128, pitch: 8 },
    start: { arms: { at: [0.2, 1.45, -0.02], thumb: [-1, 0, 0], elbow: [1, -0.3, -0.2] } },
    end: { anchors: { shoulders: { z: -0.3 } }, arms: { at: [0.37, 1.6, -0.2], flexion: undefined } },
  }),
  'band-pull-apart': {
    camera: { yaw: 30, pitch: 14 },
    props: BAND_BETWEEN_HANDS,
    start: mergeLayers(STANDING, {
      protraction: 8,
      arms: { aim: 86, spread: 3, flexion: 6, pronation: 85, curl: 1.3 },
    }),
    end: { protraction: -12, arms: { spread: 68 } },
  },
};
