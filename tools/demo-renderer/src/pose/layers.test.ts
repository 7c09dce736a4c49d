import { describe, expect, it } from 'vitest';

import { STANDING } from '../demos/base-poses';
import { mirrorPose, parsePose } from './layers';

describe('parsePose', () => {
  it('amends one side without changing the other', () => {
    const pose = parsePose(STANDING, { leftLeg: { flexion: 90 } });

    expect(pose.leftLeg).toMatchObject({ at: [0.15, 0, 0.14], flexion: 90 });
    expect(pose.rightLeg).toMatchObject({ at: [0.15, 0, 0.14], flexion: 5 });
  });

  it('replaces a pinned limb that a later layer swings', () => {
    const pose = parsePose(STANDING, { leftLeg: { aim: 90 } });

    expect(pose.leftLeg).not.toHaveProperty('at');
  });

  it('replaces anchors whole', () => {
    const pose = parsePose(STANDING, { anchors: { seat: { y: 0 } } });

    expect(pose.anchors).toEqual({ seat: { y: 0 } });
  });

  it('rejects an angle out of range and names the field', () => {
    expect(() => parsePose(STANDING, { leftLeg: { flexion: 200 } })).toThrow('leftLeg.flexion');
  });

  it('rejects a field of a pinned limb on a swung limb', () => {
    expect(() => parsePose(STANDING, { leftLeg: { aim: 0, hip: 10 } })).toThrow('leftLeg.hip');
  });
});

describe('mirrorPose', () => {
  it('swaps the limbs', () => {
    const pose = mirrorPose(parsePose(STANDING, { leftLeg: { aim: 90 } }));

    expect(pose.rightLeg).toMatchObject({ aim: 90 });
  });

  it('moves an anchor to the opposite landmark and the opposite x', () => {
    const pose = mirrorPose(parsePose(STANDING, { anchors: { leftKnee: { x: 0.1, y: 0 } } }));

    expect(pose.anchors).toEqual({ rightKnee: { x: -0.1, y: 0 } });
  });
});
