import { extendDemo, type Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { createBench, createWall } from '../props/props';
import {
  ARMS_FORWARD,
  BENCH_HEIGHT,
  HANDS_ON_HIPS,
  HANDS_ON_WALL,
  PALMS_TOGETHER,
  STANDING,
} from './base-poses';

export const SQUAT: Demo = {
  camera: { yaw: 56, pitch: 7 },
  start: mergeLayers(STANDING, { legs: { at: [0.23, 0, 0.135], yaw: 18 } }),
  end: { pitch: 40, spine: -6, neck: -22, protraction: 8, arms: ARMS_FORWARD, legs: { flexion: 122 } },
};

const PISTOL_SQUAT: Demo = {
  workingSide: 'left',
  camera: { yaw: 64, pitch: 7 },
  start: mergeLayers(STANDING, {
    anchors: { centerOfMass: { x: 0.06, z: 0.04 } },
    arms: { ...ARMS_FORWARD, aim: 70 },
    leftLeg: { at: [0.08, 0, 0.14] },
    rightLeg: { aim: 30, ankle: 15 },
  }),
  end: {
    pitch: 22,
    spine: 26,
    neck: -28,
    protraction: 12,
    anchors: { centerOfMass: { x: 0.06, z: 0.1 } },
    arms: { aim: 88 },
    leftLeg: { flexion: 136 },
    rightLeg: { aim: 88 },
    seconds: 1.5,
  },
};

const CALF_RAISE_TIMING = { seconds: 1.1, pause: 0.4 };

const CALF_RAISE: Demo = {
  camera: { yaw: 118, pitch: 6 },
  start: mergeLayers(STANDING, { arms: HANDS_ON_HIPS, legs: { at: [0.12, 0, 0.14] } }),
  end: { ...CALF_RAISE_TIMING, anchors: { centerOfMass: { z: 0.12 } }, legs: { pitch: 42 } },
};

export const SQUAT_DEMOS: Record<string, Demo> = {
  'chair-squat': extendDemo(SQUAT, {
    camera: { yaw: 66, pitch: 7 },
    props: createBench(BENCH_HEIGHT, -0.54, -0.15, 0.24),
    start: { legs: { at: [0.19, 0, 0.135], yaw: 12 } },
    end: { anchors: { seat: { y: BENCH_HEIGHT + 0.005, z: -0.25 } }, legs: { flexion: undefined } },
  }),
  squat: SQUAT,
  'sumo-squat': extendDemo(SQUAT, {
    camera: { yaw: 22, pitch: 7 },
    start: { arms: PALMS_TOGETHER, legs: { at: [0.48, 0, 0.11], yaw: 40 } },
    end: { pitch: 22, neck: -12, protraction: 0, arms: PALMS_TOGETHER, legs: { flexion: 104, kneeOut: 12 } },
  }),
  'jump-squat': {
    camera: { yaw: 62, pitch: 6 },
    start: mergeLayers(SQUAT.start, SQUAT.end, {
      arms: { aim: -50, spread: 12, pronation: 0 },
      legs: { flexion: 105 },
    }),
    steps: [
      {
        pitch: 4,
        spine: 0,
        neck: 0,
        anchors: { centerOfMass: { z: 0.09 } },
        arms: { aim: 70, flexion: 30 },
        legs: { flexion: 8, pitch: 38 },
        seconds: 0.5,
        isWaypoint: true,
      },
    ],
    end: {
      near: [0, 1.3, 0.05],
      pitch: 0,
      arms: { aim: 95 },
      legs: { at: [0.2, 0.3, 0.135], pitch: 52 },
      seconds: 0.3,
    },
  },
  'cossack-squat': {
    camera: { yaw: 14, pitch: 9 },
    start: mergeLayers(STANDING, {
      arms: { ...ARMS_FORWARD, aim: 30, flexion: 60, pronation: 0 },
      legs: { at: [0.56, 0, -0.03], on: 'heel', yaw: 25 },
    }),
    end: {
      near: [0.35, 0.35, -0.15],
      pitch: 36,
      spine: 4,
      neck: -24,
      arms: ARMS_FORWARD,
      leftLeg: { flexion: 134 },
      rightLeg: { yaw: 55, pitch: -55 },
    },
    loop: 'alternate',
  },
  'step-down': {
    workingSide: 'right',
    camera: { yaw: 44, pitch: 7 },
    props: createBench(0.36, -0.16, 0.26, 0.3, -0.29),
    start: mergeLayers(STANDING, {
      near: [0, 1.3, 0],
      anchors: { centerOfMass: { x: -0.06, z: 0.04 } },
      leftLeg: { aim: 6, spread: 4, ankle: -8 },
      rightLeg: { at: [0.09, 0.36, 0.14] },
    }),
    end: {
      pitch: 34,
      neck: -14,
      arms: ARMS_FORWARD,
      leftLeg: { aim: 18 },
      rightLeg: { flexion: 97 },
      seconds: 1.5,
    },
  },
  'box-pistol-squat': extendDemo(PISTOL_SQUAT, {
    props: createBench(0.42, -0.54, -0.16, 0.4),
    end: {
      pitch: 34,
      spine: 10,
      neck: -22,
      anchors: { seat: { x: 0.04, y: 0.425, z: -0.25 } },
      leftLeg: { flexion: undefined },
      rightLeg: { aim: 78 },
    },
  }),
  'pistol-squat': PISTOL_SQUAT,
  'calf-raise': CALF_RAISE,
  'single-leg-calf-raise': {
    camera: CALF_RAISE.camera,
    workingSide: 'left',
    props: createWall(0.52),
    start: mergeLayers(STANDING, {
      anchors: { centerOfMass: { x: 0.06, z: 0.04 } },
      rightArm: { ...HANDS_ON_WALL, at: [0.2, 1.36, 0.52], elbow: [0.4, -1, 0] },
      leftLeg: { at: [0.09, 0, 0.14] },
      rightLeg: { aim: 6, flexion: 80 },
    }),
    end: { ...CALF_RAISE_TIMING, anchors: { centerOfMass: { x: 0.06, z: 0.12 } }, leftLeg: { pitch: 42 } },
  },
};
