import { extendDemo, type Demo, type Keyframe } from '../clip/demo';
import { mergeLayers } from '../pose/layers';
import type { LegLayer, PoseLayer } from '../pose/schema';
import { createBar, createRings } from '../props/props';
import { BAR_HEIGHT, HANGING, HOLD, STRAIGHT_LEGS } from './base-poses';

const TUCKED_LEGS: LegLayer = { raise: 122, spread: -1, flexion: 138, ankle: 50 };
const LEVER_BAR_HEIGHT = 1.7;

const TUCKED_HANG: PoseLayer = {
  near: [0, 0.62, 0.05],
  pitch: -22,
  spine: 16,
  anchors: { centerOfMass: { z: 0 } },
  arms: { at: [0.26, LEVER_BAR_HEIGHT, 0], grip: 'bar', elbow: [1, -0.4, 0.3], flexion: 5 },
  legs: { ...TUCKED_LEGS, raise: 100, flexion: 125 },
};

const TUCKED_LEVER: PoseLayer = {
  near: [0, 1.15, 0.2],
  pitch: -108,
  spine: 30,
  shrug: -8,
  arms: { elbow: [1, -0.7, -0.4] },
  legs: TUCKED_LEGS,
};

const TUCK_FRONT_LEVER: Demo = {
  camera: { yaw: 56, pitch: 8 },
  props: createBar(LEVER_BAR_HEIGHT, 1.05),
  start: TUCKED_HANG,
  end: { ...HOLD, ...TUCKED_LEVER, seconds: 1.5 },
};

const FRONT_LEVER: Demo = {
  ...TUCK_FRONT_LEVER,
  start: mergeLayers(TUCKED_HANG, TUCKED_LEVER),
  end: { ...HOLD, pitch: -92, spine: 4, neck: 6, legs: STRAIGHT_LEGS },
};

/** Anchors the shoulders relative to the hands, which are at `gripY`. */
const anchorShoulders = (gripY: number, y: number, z: number): Keyframe => ({
  near: [0, gripY + y - 0.42, z],
  anchors: { shoulders: { y: gripY + y, z } },
});

export const BAR_SKILL_DEMOS: Record<string, Demo> = {
  'ring-muscle-up-transition': {
    camera: { yaw: 64, pitch: 7 },
    props: createRings(0.7),
    start: {
      ...anchorShoulders(0.92, -0.08, -0.3),
      pitch: -32,
      neck: 12,
      arms: { at: [0.2, 0.92, 0], grip: 'bar', thumb: [-0.3, 0.6, -0.6], wrist: -25, elbow: [0.4, -1, 0] },
      legs: { at: [0.13, 0, 0.27] },
    },
    steps: [
      {
        ...anchorShoulders(0.92, 0.16, -0.15),
        pitch: 4,
        spine: 12,
        arms: { at: [0.29, 0.92, 0.06], thumb: [-1, 0.3, 0.2], wrist: 0, elbow: [0.7, -0.6, -0.8] },
        seconds: 0.7,
        isWaypoint: true,
      },
    ],
    end: {
      ...anchorShoulders(0.92, 0.275, 0.12),
      pitch: 32,
      neck: -14,
      arms: { at: [0.27, 0.92, 0], thumb: [-0.2, 0, 1], wrist: 30, elbow: [0.2, 0, -1] },
      seconds: 0.7,
      pause: 0.3,
    },
  },
  'ring-muscle-up': {
    camera: { yaw: 58, pitch: 4 },
    props: createRings(0.5),
    start: mergeLayers(HANGING, {
      arms: { at: [0.22, BAR_HEIGHT, 0], thumb: [-0.5, 0, -1], wrist: -25, elbow: [0.4, -0.2, 1] },
      legs: { aim: 32, flexion: 70 },
    }),
    steps: [
      {
        ...anchorShoulders(BAR_HEIGHT, -0.06, -0.24),
        pitch: -22,
        arms: { flexion: undefined, thumb: [-0.6, 0.5, -0.6], elbow: [0.4, -1, 0] },
        legs: { aim: 40, flexion: 30 },
        seconds: 0.85,
        isWaypoint: true,
      },
      {
        ...anchorShoulders(BAR_HEIGHT, 0.16, -0.17),
        pitch: 0,
        spine: 12,
        arms: { at: [0.29, BAR_HEIGHT, 0.04], thumb: [-1, 0.3, 0.2], wrist: 0, elbow: [0.7, -0.6, -0.8] },
        seconds: 0.35,
        isWaypoint: true,
      },
      {
        ...anchorShoulders(BAR_HEIGHT, 0.3, 0.12),
        pitch: 32,
        spine: 14,
        neck: -14,
        arms: { at: [0.27, BAR_HEIGHT, 0], thumb: [-0.4, 0, 1], wrist: 30, elbow: [0.3, 0, -1] },
        legs: { aim: 24, flexion: 14 },
        seconds: 0.35,
        isWaypoint: true,
      },
    ],
    end: {
      ...anchorShoulders(BAR_HEIGHT, 0.6, 0.02),
      pitch: 4,
      spine: 4,
      neck: 0,
      shrug: -6,
      arms: { thumb: [0.2, 0, 1] },
      legs: { aim: 6, flexion: 6 },
      seconds: 0.65,
      pause: 0.3,
    },
    poster: 3,
  },
  'bar-muscle-up': {
    camera: { yaw: 62, pitch: 4 },
    props: createBar(BAR_HEIGHT),
    start: mergeLayers(HANGING, {
      anchors: { shoulders: { z: -0.08 } },
      arms: { at: [0.28, BAR_HEIGHT, 0] },
      legs: { aim: 30, flexion: 70 },
    }),
    steps: [
      {
        ...anchorShoulders(BAR_HEIGHT, 0, -0.32),
        pitch: -26,
        spine: 12,
        arms: { flexion: undefined, elbow: [0.6, -1, -0.3] },
        legs: { aim: 46, flexion: 20 },
        seconds: 0.8,
      },
      {
        ...anchorShoulders(BAR_HEIGHT, 0.31, 0.02),
        pitch: 30,
        spine: 22,
        neck: -16,
        arms: { wrist: 30, elbow: [0.6, 0, -1] },
        legs: { aim: 28, flexion: 12 },
        seconds: 0.6,
        isWaypoint: true,
      },
    ],
    end: {
      ...anchorShoulders(BAR_HEIGHT, 0.598, 0.02),
      pitch: 18,
      spine: 10,
      neck: -8,
      shrug: -6,
      legs: { aim: 8, flexion: 5 },
      seconds: 0.65,
      pause: 0.3,
    },
    poster: 2,
  },
  'ring-tuck-front-lever': extendDemo(TUCK_FRONT_LEVER, {
    camera: { yaw: 72, pitch: 8 },
    props: createRings(),
    start: { arms: { thumb: [-0.3, 0, -1], elbow: [0.4, -0.3, 1] } },
    end: { arms: { elbow: [0.3, -1, -0.4] } },
  }),
  'tuck-front-lever': TUCK_FRONT_LEVER,
  'one-leg-front-lever': extendDemo(FRONT_LEVER, {
    end: { pitch: -96, spine: 10, rightLeg: { ...TUCKED_LEGS, raise: 110 } },
  }),
  'front-lever': FRONT_LEVER,
};
