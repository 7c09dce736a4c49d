import { MathUtils, type Quaternion } from 'three';

import type { Body, BodySide, FramePose } from './body';
import { DOWN, X_AXIS, Y_AXIS, getTwistDegrees, invertRotation, rotateVector } from './rotation';
import { getConstraintErrors } from './solver';

/** A measurement outside its allowed range. `excess` ranks several violations of the same check. */
export interface Violation {
  check: string;
  message: string;
  excess: number;
}

const MAX_CONSTRAINT_ERROR_METRES = 0.012;

const getRelativeRotation = (parent: Quaternion, child: Quaternion) => invertRotation(parent).multiply(child);
const getBoneDirection = (parent: Quaternion, child: Quaternion) =>
  rotateVector(DOWN, getRelativeRotation(parent, child));

/** Thigh angle in the sagittal plane, from -90 (straight back) through 0 (standing) to 270. */
function getHipFlexion({ trunk, leg }: BodySide): number {
  const thigh = getBoneDirection(trunk.pelvis.rotation, leg.upper);
  const degrees = MathUtils.radToDeg(Math.atan2(thigh.z, -thigh.y));
  return degrees < -90 ? degrees + 360 : degrees;
}

/** How far the upper arm points behind the chest's frontal plane. */
const getShoulderExtension = ({ trunk, arm }: BodySide) =>
  MathUtils.radToDeg(Math.asin(-getBoneDirection(trunk.chest.rotation, arm.upper).z));

/** Passive ranges of a flexible adult, in degrees. */
const JOINT_RANGES: Record<string, [min: number, max: number, measure: (side: BodySide) => number]> = {
  shoulderExtension: [-90, 85, getShoulderExtension],
  elbow: [0, 155, ({ arm }) => arm.flexion],
  forearmTwist: [-135, 135, ({ arm }) => getTwistDegrees(getRelativeRotation(arm.lower, arm.hand), Y_AXIS)],
  wrist: [0, 115, ({ arm }) => MathUtils.radToDeg(getBoneDirection(arm.lower, arm.hand).angleTo(DOWN))],
  hip: [-45, 155, getHipFlexion],
  knee: [0, 160, ({ leg }) => leg.flexion],
  ankle: [-48, 80, ({ leg }) => getTwistDegrees(getRelativeRotation(leg.lower, leg.foot), X_AXIS)],
};

function checkJointRanges(side: BodySide): Violation[] {
  return Object.entries(JOINT_RANGES).flatMap(([check, [min, max, measure]]) => {
    const degrees = measure(side);
    const excess = Math.max(min - degrees, degrees - max);
    return excess > 0
      ? [{ check, message: `${check} ${degrees.toFixed(0)}° outside ${min}..${max}`, excess }]
      : [];
  });
}

/** Checks that contacts stay pinned and joints stay in human range. Needs no mesh. */
export function checkPose(pose: FramePose, body: Body): Violation[] {
  const constraintViolations = getConstraintErrors(pose, body)
    .map(({ name, metres }) => ({
      check: 'constraint',
      message: `${name} off by ${(metres * 1000).toFixed(0)} mm`,
      excess: Math.abs(metres) - MAX_CONSTRAINT_ERROR_METRES,
    }))
    .filter((violation) => !(violation.excess <= 0));
  return [...constraintViolations, ...checkJointRanges(body.left), ...checkJointRanges(body.right)];
}

export function keepWorstViolations(violations: Violation[]): Violation[] {
  const ascending = [...violations].sort((a, b) => a.excess - b.excess);
  return [...new Map(ascending.map((violation) => [violation.check, violation])).values()];
}
