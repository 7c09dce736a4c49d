import { MathUtils, type Quaternion, type Vector3 } from 'three';

import { LEG, REST } from './anatomy';
import { blendLimbs, reachTarget, swingLimb, type Limb } from './limb';
import {
  X_AXIS,
  composeRotations,
  rotateVector,
  rotateX,
  rotateY,
  toVector,
  transformPoint,
} from './rotation';
import type { FreeLeg, Leg, PinnedLeg } from './schema';
import type { Trunk } from './trunk';

/** A left leg. `foot` is the identity for a foot that stands flat and points forward. */
export interface PosedLeg extends Limb {
  foot: Quaternion;
  toeExtension: number;
  /** Where the ankle must be for a pinned foot to touch its contact. */
  target?: Vector3;
}

const MAX_TOE_EXTENSION = 72;

function swingLeg(leg: FreeLeg, trunk: Trunk, hip: Vector3): PosedLeg {
  const limb = swingLimb(LEG, hip, trunk.pelvis.rotation, leg);
  return { ...limb, foot: composeRotations(limb.lower, rotateX(leg.ankle)), toeExtension: 0 };
}

function pinLeg(leg: PinnedLeg, hip: Vector3): PosedLeg {
  const foot = composeRotations(rotateY(leg.yaw), rotateX(leg.pitch));
  // The foot rolls on a sphere around the pivot, whose radius is the pivot's height at rest.
  const pivot = leg.on === 'heel' ? REST.heel : REST.toes;
  const position = toVector(leg.at).setY(leg.at[1] + pivot.y);
  const target = transformPoint({ rotation: foot, pivot, position }, REST.ankle);
  // The knee tracks over the toes: it hinges about the same axis as the foot.
  const hinge = rotateVector(X_AXIS, rotateY(leg.yaw + leg.kneeOut));
  const pole = target.clone().sub(hip).cross(hinge);
  const toeExtension = leg.on === 'ball' ? MathUtils.clamp(leg.pitch, 0, MAX_TOE_EXTENSION) : 0;
  return { ...reachTarget(LEG, hip, target, pole, leg.flexion), foot, toeExtension, target };
}

export function poseLeg(leg: Leg, trunk: Trunk): PosedLeg {
  const hip = transformPoint(trunk.pelvis, REST.hip);
  return 'at' in leg ? pinLeg(leg, hip) : swingLeg(leg, trunk, hip);
}

export function blendLegs(from: PosedLeg, to: PosedLeg, progress: number): PosedLeg {
  return {
    ...blendLimbs(LEG, from, to, progress),
    foot: from.foot.clone().slerp(to.foot, progress),
    toeExtension: MathUtils.lerp(from.toeExtension, to.toeExtension, progress),
  };
}
