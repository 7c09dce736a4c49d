import { extendDemo, type Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { createBench, createFootBand } from '../props/props';
import { HANDS_ON_HIPS, STANDING, SUPINE } from './base-poses';

const GLUTE_BRIDGE: Demo = {
  camera: { yaw: 80, pitch: 10 },
  start: mergeLayers(SUPINE, {
    solve: ['pitch'],
    anchors: { upperBack: { y: 0, z: -0.42 }, seat: { y: 0 } },
    legs: { at: [0.13, 0, 0.54] },
  }),
  end: {
    pitch: -118,
    neck: 45,
    anchors: { upperBack: { y: 0, z: -0.42 } },
    arms: { aim: 84 },
    leftLeg: { hip: 3 },
    pause: 0.5,
  },
};

const HIP_THRUST: Demo = {
  camera: { yaw: 74, pitch: 10 },
  props: createBench(0.4, -0.78, -0.42),
  start: {
    near: [0, 0.2, 0],
    pitch: -45,
    solve: ['pitch'],
    neck: 12,
    anchors: { upperBack: { y: 0.385, z: -0.35 }, seat: { y: 0.07 } },
    arms: {
      ...HANDS_ON_HIPS,
      at: [0.12, 1.02, 0.105],
      fingers: [-0.6, -0.8, 0.15],
      palm: [-0.4, 0, -1],
      elbow: [1, 0, 0],
    },
    legs: { at: [0.15, 0, 0.56], yaw: 8 },
  },
  end: {
    pitch: -90,
    neck: 30,
    anchors: { upperBack: { y: 0.4, z: -0.42 } },
    leftLeg: { hip: 3 },
    pause: 0.5,
  },
};

export const HINGE_DEMOS: Record<string, Demo> = {
  'glute-bridge': GLUTE_BRIDGE,
  'hip-thrust': HIP_THRUST,
  'band-deadlift': {
    camera: { yaw: 108, pitch: 7 },
    props: createFootBand([0.22, 0.012, 0.07]),
    start: mergeLayers(STANDING, {
      arms: { aim: 4, spread: 7, flexion: 6, curl: 1.3 },
      legs: { flexion: 8 },
    }),
    end: {
      pitch: 76,
      spine: -5,
      neck: -10,
      arms: { aim: -8, spread: 4 },
      legs: { flexion: 28 },
      seconds: 1.5,
    },
  },
  'single-leg-glute-bridge': extendDemo(GLUTE_BRIDGE, {
    workingSide: 'left',
    start: { rightLeg: { aim: 138, ankle: 15 } },
    end: { rightLeg: { aim: 119 } },
  }),
  'single-leg-deadlift': {
    workingSide: 'left',
    camera: { yaw: 104, pitch: 7 },
    start: mergeLayers(STANDING, {
      anchors: { centerOfMass: { x: 0.06, z: 0.04 } },
      leftLeg: { at: [0.08, 0, 0.14], flexion: 10 },
      rightLeg: { raise: -6, flexion: 34, ankle: 0 },
    }),
    end: {
      pitch: 82,
      neck: -10,
      arms: { spread: 2, flexion: 6 },
      leftLeg: { flexion: 22 },
      rightLeg: { raise: 0, flexion: 4 },
      seconds: 1.5,
    },
  },
  'single-leg-hip-thrust': extendDemo(HIP_THRUST, {
    workingSide: 'left',
    start: { leftLeg: { at: [0.1, 0, 0.56] }, rightLeg: { raise: 105, flexion: 90, ankle: 10 } },
    end: { rightLeg: { raise: 80 } },
  }),
};
