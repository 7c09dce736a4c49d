import { extendDemo, type Demo } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import { createBar } from '../props/props';
import { BAR_HEIGHT, HANGING, HOLD, SUPINE } from './base-poses';

const CAMERA = { yaw: 76, pitch: 16 };

const HANGING_LEG_RAISE: Demo = {
  camera: { yaw: 54, pitch: 4 },
  props: createBar(BAR_HEIGHT),
  start: mergeLayers(HANGING, { shrug: -5, legs: { aim: 2, flexion: 4 } }),
  end: { pitch: -24, spine: 22, anchors: { shoulders: { z: -0.09 } }, legs: { aim: 93 } },
};

export const LEG_RAISE_DEMOS: Record<string, Demo> = {
  'hollow-hold': {
    camera: CAMERA,
    start: mergeLayers(SUPINE, { arms: { raise: 174, spread: 8, curl: 0.15 }, legs: { spread: -2.5 } }),
    end: {
      ...HOLD,
      pitch: -98,
      spine: 28,
      neck: 26,
      anchors: { seat: { y: 0.022, z: 0 } },
      arms: { raise: 170, spread: 14 },
      legs: { aim: 110, ankle: 50 },
    },
  },
  'dead-bug': {
    camera: CAMERA,
    start: mergeLayers(SUPINE, {
      arms: { raise: 90, spread: 2, curl: 0 },
      legs: { raise: 90, flexion: 90, ankle: 5 },
    }),
    end: { rightArm: { raise: 170 }, leftLeg: { raise: 10, flexion: 5 } },
    loop: 'alternate',
  },
  'reverse-crunch': {
    camera: CAMERA,
    start: mergeLayers(SUPINE, {
      anchors: { upperBack: { y: 0, z: -0.42 } },
      legs: { raise: 85, flexion: 92 },
    }),
    end: { pitch: -142, spine: 55, neck: 0, legs: { raise: 92, flexion: 105 } },
  },
  'lying-leg-raise': {
    camera: CAMERA,
    start: mergeLayers(SUPINE, { legs: { aim: 98, spread: -2.5, ankle: 35 } }),
    end: { legs: { aim: 176 }, seconds: 1.5 },
  },
  'hanging-knee-raise': extendDemo(HANGING_LEG_RAISE, {
    end: { pitch: -20, legs: { aim: 118, flexion: 115 } },
  }),
  'v-up': {
    camera: { yaw: 78, pitch: 12 },
    start: mergeLayers(SUPINE, {
      arms: { aim: 264, spread: 6, pronation: 0, wrist: 0 },
      legs: { aim: 92, spread: -2.5, ankle: 45 },
    }),
    end: {
      pitch: -56,
      spine: 32,
      neck: 8,
      protraction: 12,
      arms: { aim: 118, spread: -2 },
      legs: { aim: 146 },
      seconds: 1.1,
    },
  },
  'hanging-leg-raise': HANGING_LEG_RAISE,
};
