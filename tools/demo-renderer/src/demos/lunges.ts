import type { Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { createBench } from '../props/props';
import { ARMS_FORWARD, BENCH_HEIGHT, HANDS_ON_HIPS, STANDING } from './base-poses';

const CAMERA = { yaw: 68, pitch: 7 };

export const LUNGE_DEMOS: Record<string, Demo> = {
  'step-up': {
    workingSide: 'left',
    camera: { yaw: 76, pitch: 7 },
    props: createBench(0.42, 0.22, 0.6, 0.4),
    start: {
      pitch: 16,
      neck: -8,
      anchors: { pelvis: { z: -0.03 } },
      leftLeg: { at: [0.11, 0.42, 0.48] },
      rightLeg: { at: [0.11, 0, 0], flexion: 6 },
    },
    steps: [
      {
        pitch: 20,
        anchors: { pelvis: { z: 0.15 } },
        leftLeg: { flexion: 52 },
        rightLeg: { at: [0.11, 0.4, 0], pitch: 45, flexion: undefined },
        seconds: 0.85,
        isWaypoint: true,
      },
    ],
    end: {
      pitch: 0,
      neck: 0,
      anchors: { pelvis: { z: 0.35 } },
      leftLeg: { flexion: 5 },
      rightLeg: { at: [0.11, 0.42, 0.48], pitch: 0, lift: 0.1 },
      seconds: 0.7,
      pause: 0.2,
    },
    poster: 0,
  },
  'split-squat': {
    camera: CAMERA,
    start: {
      pitch: 4,
      neck: -3,
      anchors: { pelvis: { y: 0.825, z: -0.02 } },
      leftLeg: { at: [0.13, 0, 0.48] },
      rightLeg: { at: [0.12, 0, -0.5], pitch: 48 },
    },
    end: { pitch: 8, anchors: { pelvis: { y: 0.51, z: -0.06 } }, rightLeg: { pitch: 76 } },
  },
  'reverse-lunge': {
    camera: CAMERA,
    start: {
      anchors: { pelvis: { y: 0.934, z: 0.01 } },
      arms: HANDS_ON_HIPS,
      legs: { at: [0.12, 0, 0.14] },
      pause: 0.2,
    },
    steps: [
      {
        pitch: 10,
        anchors: { pelvis: { y: 0.78, z: -0.27 } },
        rightLeg: { at: [0.12, 0, -0.8], pitch: 58, lift: 0.08 },
        seconds: 0.85,
      },
    ],
    end: { anchors: { pelvis: { y: 0.51, z: -0.37 } }, rightLeg: { pitch: 76 }, seconds: 0.75 },
  },
  'side-lunge': {
    camera: { yaw: 20, pitch: 8 },
    start: {
      anchors: { pelvis: { x: 0, y: 0.934, z: 0.01 } },
      legs: { at: [0.13, 0, 0.14], yaw: 6 },
      pause: 0.2,
    },
    steps: [
      {
        pitch: 14,
        anchors: { pelvis: { x: 0.4, y: 0.8, z: -0.05 } },
        arms: { ...ARMS_FORWARD, aim: 40 },
        leftLeg: { at: [0.88, 0, 0.14], yaw: 16, lift: 0.08 },
        seconds: 0.8,
        isWaypoint: true,
      },
    ],
    end: {
      pitch: 42,
      spine: -4,
      neck: -22,
      anchors: { pelvis: { z: -0.2 } },
      arms: ARMS_FORWARD,
      leftLeg: { flexion: 102 },
      rightLeg: { flexion: 5 },
      seconds: 0.75,
    },
  },
  'bulgarian-split-squat': {
    workingSide: 'left',
    camera: { yaw: 72, pitch: 7 },
    props: createBench(BENCH_HEIGHT, -0.95, -0.6, 0.4),
    start: {
      pitch: 12,
      neck: -6,
      anchors: { pelvis: { y: 0.87, z: 0.05 } },
      leftLeg: { at: [0.12, 0, 0.46] },
      rightLeg: { at: [0.11, BENCH_HEIGHT, -0.7], on: 'instep', pitch: 138 },
    },
    end: { pitch: 20, neck: -10, anchors: { pelvis: { y: 0.53, z: -0.06 } }, rightLeg: { pitch: 165 } },
  },
  'skater-squat': {
    workingSide: 'left',
    camera: CAMERA,
    start: mergeLayers(STANDING, {
      anchors: { centerOfMass: { x: 0.06, z: 0.04 } },
      arms: { ...ARMS_FORWARD, aim: 50 },
      leftLeg: { at: [0.08, 0, 0.14] },
      rightLeg: { aim: 5, flexion: 80 },
    }),
    end: {
      pitch: 52,
      neck: -26,
      protraction: 8,
      arms: ARMS_FORWARD,
      leftLeg: { flexion: 106 },
      rightLeg: { aim: -8, flexion: 104 },
      seconds: 1.5,
    },
  },
};
