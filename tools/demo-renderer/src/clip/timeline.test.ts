import { describe, expect, it } from 'vitest';

import { STANDING } from '../demos/base-poses';
import type { Demo } from './demo';
import { createTimeline, easeProgress } from './timeline';

// 0.125 s is three frames.
const createDemo = (overrides: Partial<Demo> = {}): Demo => ({
  camera: { yaw: 0, pitch: 0 },
  start: STANDING,
  end: { leftArm: { aim: 90 }, seconds: 0.125 },
  poster: 0,
  ...overrides,
});

describe('createTimeline', () => {
  it('plays forwards and backwards without repeating a frame at either end', () => {
    expect(createTimeline(createDemo()).frames).toEqual([0, 1, 2, 3, 2, 1]);
  });

  it('opens on the last keyframe by default', () => {
    expect(createTimeline(createDemo({ poster: undefined })).frames).toEqual([3, 2, 1, 0, 1, 2]);
  });

  it('repeats the frame of a pause', () => {
    const demo = createDemo({ end: { seconds: 0.125, pause: 0.125 } });

    expect(createTimeline(demo).frames).toEqual([0, 1, 2, 3, 3, 3, 3, 2, 1]);
  });

  it('leaves the last frame out of a loop that restarts', () => {
    expect(createTimeline(createDemo({ loop: 'restart' })).frames).toEqual([0, 1, 2]);
  });

  it('moves each side in turn in a loop that alternates', () => {
    const { poses, frames } = createTimeline(createDemo({ loop: 'alternate' }));

    expect(frames).toHaveLength(12);
    expect(poses[frames[3]]).toMatchObject({ leftArm: { aim: 90 }, rightArm: { aim: 0 } });
    expect(poses[frames[9]]).toMatchObject({ leftArm: { aim: 0 }, rightArm: { aim: 90 } });
  });
});

describe('easeProgress', () => {
  it('starts slowly from a stop', () => {
    expect(easeProgress(0.1, false, false)).toBeCloseTo(0.028);
  });

  it('is linear between two waypoints', () => {
    expect(easeProgress(0.1, true, true)).toBeCloseTo(0.1);
  });
});
