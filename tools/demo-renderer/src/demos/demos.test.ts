import { EXERCISES } from '@aplomb/catalog';
import { describe, expect, it } from 'vitest';

import { DEMOS, getDemo } from '.';
import { createTimeline } from '../clip/timeline';
import { poseBody } from '../pose/body';
import { checkPose } from '../pose/pose-checks';

describe('demos', () => {
  it('cover exactly the exercises of the catalog', () => {
    expect([...DEMOS.keys()].sort()).toEqual(EXERCISES.map((exercise) => exercise.id).sort());
  });

  it('name the exercise that has no pose', () => {
    expect(() => getDemo('moonwalk')).toThrow('Exercise "moonwalk" has no pose');
  });

  it.each([...DEMOS])('%s keeps its contacts and joint ranges at every keyframe', (_id, demo) => {
    const { poses, keyframeIndices } = createTimeline(demo);

    const violations = keyframeIndices.flatMap((index) => checkPose(poses[index], poseBody(poses[index])));

    expect(violations).toEqual([]);
  });
});
