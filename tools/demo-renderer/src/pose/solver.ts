import { ARM, LEG, type LimbShape } from './anatomy';
import type { PosedArm } from './arm';
import { poseBody, type Body, type BodySide, type FramePose } from './body';
import { getLandmarkPosition } from './landmarks';
import { minimizeResiduals } from './least-squares';
import type { PosedLeg } from './leg';
import { getReach } from './limb';
import { DOWN, invertRotation, rotateVector } from './rotation';
import { LANDMARK_NAMES } from './schema';

export interface ConstraintError {
  name: string;
  metres: number;
}

// Angles are solved in units that move the body about as far as the same number of metres.
const DEGREES_PER_UNIT = 100;
// A weak pull towards the authored values decides whatever the constraints leave open.
const PRIOR_WEIGHT = 0.004;
const HIP_LEVER_METRES = 0.2;
const MIN_PINNED_FLEXION = 3;

function getReachError(shape: LimbShape, { root, target }: PosedArm | PosedLeg, flexion?: number): number {
  if (!target) return 0;
  const excess = root.distanceTo(target) - getReach(shape, flexion ?? MIN_PINNED_FLEXION);
  return flexion === undefined ? Math.max(0, excess) : excess;
}

/** The thigh's angle in the pelvis's sagittal plane, in radians; positive is flexion. */
function getHipFlexion({ trunk, leg }: BodySide): number {
  const thigh = rotateVector(DOWN, leg.upper).applyQuaternion(invertRotation(trunk.pelvis.rotation));
  return Math.atan2(thigh.z, -thigh.y);
}

/** How far the body is from each contact, joint angle and anchor that the pose asks for. */
export function getConstraintErrors(pose: FramePose, body: Body): ConstraintError[] {
  const errors: ConstraintError[] = [];
  for (const side of ['left', 'right'] as const) {
    const arm = pose[`${side}Arm`];
    const leg = pose[`${side}Leg`];
    if ('at' in arm)
      errors.push({ name: `${side}Arm`, metres: getReachError(ARM, body[side].arm, arm.flexion) });
    if ('at' in leg)
      errors.push({ name: `${side}Leg`, metres: getReachError(LEG, body[side].leg, leg.flexion) });
    if ('at' in leg && leg.hip !== undefined) {
      const radians = getHipFlexion(body[side]) - (leg.hip * Math.PI) / 180;
      errors.push({ name: `${side}Leg.hip`, metres: radians * HIP_LEVER_METRES });
    }
  }
  for (const name of LANDMARK_NAMES) {
    const anchor = pose.anchors[name];
    if (!anchor) continue;
    const position = getLandmarkPosition(body, name);
    for (const axis of ['x', 'y', 'z'] as const) {
      const expected = anchor[axis];
      if (expected !== undefined) errors.push({ name: `${name}.${axis}`, metres: position[axis] - expected });
    }
  }
  return errors;
}

/** Moves the pelvis, and changes the angles named in `pose.solve`, until the pose meets its constraints. */
export function solvePose<Pose extends FramePose>(pose: Pose): Pose {
  const applyValues = ([x, y, z, ...angles]: number[]): Pose => ({
    ...pose,
    near: [x, y, z],
    ...Object.fromEntries(pose.solve.map((name, index) => [name, angles[index] * DEGREES_PER_UNIT])),
  });
  const initialValues = [...pose.near, ...pose.solve.map((name) => pose[name] / DEGREES_PER_UNIT)];
  const getResiduals = (values: number[]) => {
    const candidate = applyValues(values);
    return [
      ...getConstraintErrors(candidate, poseBody(candidate)).map((error) => error.metres),
      ...values.map((value, index) => (value - initialValues[index]) * PRIOR_WEIGHT),
    ];
  };
  return applyValues(minimizeResiduals(getResiduals, initialValues));
}
