import { extendDemo, type Demo } from '../clip/demo';
import type { WorkedMuscles } from '../mesh/athlete';
import { createParallelBars } from '../props/props';
import { BAR_HEIGHT, SUPPORT_GRIP } from './base-poses';
import { getDemo } from '.';

interface Still extends WorkedMuscles {
  demo: Demo;
  /** The longer side, in pixels. */
  size: number;
}

const LARGE_SIZE = 1080;
const SMALL_SIZE = 600;

/** The app's imagery: the poster pose of each demo, on a transparent background. */
export const STILLS: Record<string, Still> = {
  welcome: {
    size: LARGE_SIZE,
    primaryMuscles: ['abs', 'quads', 'triceps', 'chest'],
    secondaryMuscles: ['obliques'],
    demo: extendDemo(getDemo('l-sit'), {
      camera: { yaw: 54, pitch: 8 },
      props: createParallelBars(0.2, 0.17),
      start: { near: [0, 0.35, 0], arms: { ...SUPPORT_GRIP, at: [0.28, 0.2, 0] } },
      end: { legs: { aim: 100 } },
    }),
  },
  paywall: {
    size: LARGE_SIZE,
    primaryMuscles: ['front_delts', 'side_delts', 'chest', 'biceps', 'triceps', 'lats'],
    secondaryMuscles: [],
    demo: extendDemo(getDemo('tuck-planche'), {
      camera: { yaw: 56, pitch: 6 },
      props: createParallelBars(0.2, 0.17),
      start: { near: [0, 0.7, -0.3], arms: { ...SUPPORT_GRIP, at: [0.28, 0.2, 0], elbow: [0.2, -0.6, -1] } },
      end: { pitch: 87, spine: 6, legs: { raise: 0, spread: -2, flexion: 3 } },
    }),
  },
  rest: {
    size: SMALL_SIZE,
    primaryMuscles: ['lats', 'lower_back'],
    secondaryMuscles: ['upper_back'],
    demo: getDemo('childs-pose'),
  },
  'focus-mass': {
    size: SMALL_SIZE,
    primaryMuscles: ['lats', 'biceps', 'upper_back', 'traps', 'rear_delts'],
    secondaryMuscles: [],
    demo: extendDemo(getDemo('pull-up'), {
      camera: { yaw: 158, pitch: 4 },
      props: [{ type: 'tube', from: [-0.6, BAR_HEIGHT, 0], to: [0.6, BAR_HEIGHT, 0], radius: 0.016 }],
      start: { arms: { at: [0.4, BAR_HEIGHT, 0] } },
      end: { anchors: { shoulders: { y: BAR_HEIGHT - 0.2, z: -0.17 } }, legs: { flexion: 105 } },
    }),
  },
  'focus-definition': {
    size: SMALL_SIZE,
    primaryMuscles: ['abs', 'obliques'],
    secondaryMuscles: ['chest', 'side_delts'],
    demo: extendDemo(getDemo('side-plank'), { camera: { yaw: 58, pitch: 8 } }),
  },
  'focus-skills': {
    size: SMALL_SIZE,
    primaryMuscles: ['front_delts', 'side_delts', 'traps', 'triceps'],
    secondaryMuscles: ['lats', 'upper_back'],
    demo: extendDemo(getDemo('handstand'), {
      camera: { yaw: 22, pitch: 5 },
      end: { legs: { raise: 12, spread: 52 } },
    }),
  },
  'focus-mobility': {
    size: SMALL_SIZE,
    primaryMuscles: ['quads', 'abs'],
    secondaryMuscles: ['obliques', 'lats'],
    demo: extendDemo(getDemo('kneeling-hip-flexor-stretch'), {
      camera: { yaw: 62, pitch: 6 },
      end: {
        pitch: 4,
        spine: -24,
        neck: -10,
        arms: { raise: 168, spread: 8, curl: 0 },
        leftLeg: { aim: -38, flexion: 53 },
      },
    }),
  },
};
