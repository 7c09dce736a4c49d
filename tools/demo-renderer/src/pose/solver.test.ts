import { describe, expect, it } from 'vitest';

import { HIGH_PLANK, STANDING } from '../demos/base-poses';
import { poseBody } from './body';
import { getLandmarkPosition } from './landmarks';
import { parsePose } from './layers';
import { checkPose } from './pose-checks';
import type { PoseLayer } from './schema';
import { solvePose } from './solver';

const solveLayers = (...layers: PoseLayer[]) => solvePose(parsePose(...layers));

function listFailedChecks(...layers: PoseLayer[]): string[] {
  const pose = solveLayers(...layers);
  return checkPose(pose, poseBody(pose)).map((violation) => violation.check);
}

describe('solvePose', () => {
  it('lowers a plank until the elbows have the requested flexion', () => {
    const body = poseBody(solveLayers(HIGH_PLANK, { arms: { flexion: 90 } }));

    expect(body.left.arm.flexion).toBeCloseTo(90, 0);
  });

  it('keeps the centre of mass over its anchor in a squat', () => {
    const body = poseBody(solveLayers(STANDING, { pitch: 40, legs: { flexion: 110 } }));

    expect(getLandmarkPosition(body, 'centerOfMass').z).toBeCloseTo(0.04, 3);
  });

  it('changes no trunk angle that solve does not name', () => {
    expect(solveLayers(STANDING, { pitch: 40, legs: { flexion: 110 } }).pitch).toBe(40);
  });
});

describe('checkPose', () => {
  it('accepts a standing pose', () => {
    expect(listFailedChecks(STANDING)).toEqual([]);
  });

  it('reports a contact out of reach', () => {
    expect(listFailedChecks(STANDING, { leftArm: { at: [0.3, 3, 0] } })).toContain('constraint');
  });

  it('reports a hip extended beyond human range', () => {
    expect(listFailedChecks(STANDING, { leftLeg: { raise: -70 } })).toEqual(['hip']);
  });
});
