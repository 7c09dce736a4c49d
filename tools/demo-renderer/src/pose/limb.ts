import { MathUtils, Quaternion, type Vector3 } from 'three';

import type { LimbShape } from './anatomy';
import {
  DOWN,
  Z_AXIS,
  composeRotations,
  createFrame,
  rotateVector,
  rotateX,
  rotateY,
  rotateZ,
} from './rotation';
import type { FreeArm, FreeLeg } from './schema';

/** A two-bone limb in world space. In each frame the bone runs along -Y and the joint hinges about X. */
export interface Limb {
  root: Vector3;
  joint: Vector3;
  end: Vector3;
  upper: Quaternion;
  lower: Quaternion;
  flexion: number;
}

/** The distance from the root to the end of a limb whose joint is flexed by `flexion` degrees. */
export function getReach({ upperLength, lowerLength }: LimbShape, flexion: number): number {
  const cosine = Math.cos(MathUtils.degToRad(flexion));
  return Math.sqrt(upperLength ** 2 + lowerLength ** 2 + 2 * upperLength * lowerLength * cosine);
}

/** The inverse of `getReach`. A distance out of reach gives a straight limb. */
export function getFlexion({ upperLength, lowerLength }: LimbShape, reach: number): number {
  const cosine = (reach ** 2 - upperLength ** 2 - lowerLength ** 2) / (2 * upperLength * lowerLength);
  return MathUtils.radToDeg(Math.acos(MathUtils.clamp(cosine, -1, 1)));
}

export function createLimb(shape: LimbShape, root: Vector3, upper: Quaternion, flexion: number): Limb {
  const lower = composeRotations(upper, rotateX(shape.bendSign * flexion));
  const joint = root.clone().addScaledVector(rotateVector(DOWN, upper), shape.upperLength);
  const end = joint.clone().addScaledVector(rotateVector(DOWN, lower), shape.lowerLength);
  return { root, joint, end, upper, lower, flexion };
}

/**
 * Two-bone inverse kinematics. The elbow or knee points towards `pole`.
 * A given `flexion` is kept even if the end then misses the target: near full extension, an error of one
 * millimetre in distance would otherwise move the joint by centimetres and make it jitter.
 */
export function reachTarget(
  shape: LimbShape,
  root: Vector3,
  target: Vector3,
  pole: Vector3,
  flexion = getFlexion(shape, root.distanceTo(target)),
): Limb {
  const radians = MathUtils.degToRad(flexion);
  const rootAngle = Math.atan2(
    shape.lowerLength * Math.sin(radians),
    shape.upperLength + shape.lowerLength * Math.cos(radians),
  );
  const straight = createFrame(target.clone().sub(root), pole.clone().multiplyScalar(shape.bendSign));
  const upper = straight.multiply(rotateX(-shape.bendSign * MathUtils.radToDeg(rootAngle)));
  return createLimb(shape, root, upper, flexion);
}

/** Forward kinematics. `raise` is measured in the `parent` frame, `aim` in the world frame. */
export function swingLimb(
  shape: LimbShape,
  root: Vector3,
  parent: Quaternion,
  angles: FreeArm | FreeLeg,
): Limb {
  const swing = 'aim' in angles ? rotateX(-angles.aim) : composeRotations(parent, rotateX(-angles.raise));
  const upper = composeRotations(swing, rotateZ(angles.spread), rotateY(angles.rotation));
  return createLimb(shape, root, upper, angles.flexion);
}

/** Blends two limbs, and keeps the end from swinging below both of them and so through the floor. */
export function blendLimbs(shape: LimbShape, from: Limb, to: Limb, progress: number): Limb {
  const limb = createLimb(
    shape,
    from.root.clone().lerp(to.root, progress),
    new Quaternion().slerpQuaternions(from.upper, to.upper, progress),
    MathUtils.lerp(from.flexion, to.flexion, progress),
  );
  const minimumY = Math.min(from.end.y, to.end.y, 0.16);
  if (limb.end.y >= minimumY) return limb;
  const front = rotateVector(Z_AXIS, limb.upper).add(rotateVector(Z_AXIS, limb.lower));
  return reachTarget(shape, limb.root, limb.end.clone().setY(minimumY), front.multiplyScalar(shape.bendSign));
}
