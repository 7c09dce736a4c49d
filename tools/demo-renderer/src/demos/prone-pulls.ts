import type { Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { PRONE } from './base-poses';

const CAMERA = { yaw: 54, pitch: 36 };

export const PRONE_PULL_DEMOS: Record<string, Demo> = {
  'prone-y-raise': {
    camera: { yaw: 56, pitch: 30 },
    start: mergeLayers(PRONE, { arms: { aim: 77, spread: 36, curl: 1.2 } }),
    end: { spine: -13, neck: 2, protraction: -10, arms: { aim: 104 }, pause: 0.25 },
  },
  'prone-pull-down': {
    camera: CAMERA,
    start: mergeLayers(PRONE, {
      spine: -22,
      neck: 4,
      arms: { raise: -6, spread: 162, rotation: 80, flexion: 8, curl: 0 },
    }),
    end: { spine: -28, protraction: -12, arms: { spread: 34, rotation: 82, flexion: 128, curl: 0.6 } },
  },
  'floor-lat-slide': {
    camera: { yaw: 62, pitch: 28 },
    start: mergeLayers(PRONE, {
      spine: -14,
      arms: { at: [0.34, 0, 1], elbow: [1, -0.2, -0.5] },
    }),
    end: {
      spine: -32,
      protraction: -8,
      anchors: { belly: { y: 0, z: 0.58 } },
      arms: { elbow: [0.6, -1, -0.7] },
      seconds: 1.5,
    },
  },
  'prone-w-raise': {
    camera: CAMERA,
    start: mergeLayers(PRONE, { arms: { raise: 40, spread: 56, rotation: 48, flexion: 105, curl: 0 } }),
    end: {
      spine: -15,
      neck: 2,
      protraction: -15,
      arms: { raise: -14, spread: 48, rotation: 104 },
      pause: 0.25,
    },
  },
  'reverse-snow-angel': {
    camera: { yaw: 52, pitch: 34 },
    start: mergeLayers(PRONE, {
      spine: -14,
      neck: 2,
      protraction: -10,
      arms: { raise: -12, spread: 14, rotation: 90, curl: 0 },
    }),
    steps: [{ arms: { raise: -4, spread: 88 }, seconds: 0.9, isWaypoint: true }],
    end: { arms: { raise: -2, spread: 162 }, seconds: 0.9 },
    poster: 1,
  },
};
