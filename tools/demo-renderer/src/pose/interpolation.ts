import { MathUtils } from 'three';

import { ARM, LEG, type LimbShape } from './anatomy';
import type { FramePose } from './body';
import { getFlexion, getReach } from './limb';
import type { Point } from './rotation';
import { LANDMARK_NAMES, type Arm, type Leg, type PinnedArm, type PinnedLeg, type Pose } from './schema';

/** Interpolates the numbers and points that both sides define; other numbers and points are dropped. */
function interpolateValue(from: unknown, to: unknown, progress: number): unknown {
  if (typeof from === 'number')
    return typeof to === 'number' ? MathUtils.lerp(from, to, progress) : undefined;
  if (Array.isArray(from) && Array.isArray(to)) {
    return from.map((value, index) => interpolateValue(value, to[index], progress));
  }
  return from;
}

function interpolateFields<Fields extends object>(from: Fields, to: Fields, progress: number): Fields {
  const targets = new Map<string, unknown>(Object.entries(to));
  const entries = Object.entries(from).map(([key, value]) => [
    key,
    interpolateValue(value, targets.get(key), progress),
  ]);
  return { ...from, ...Object.fromEntries(entries) };
}

function interpolatePinnedLimb<Limb extends PinnedArm | PinnedLeg>(
  shape: LimbShape,
  from: Limb,
  to: Limb,
  progress: number,
): Limb {
  const limb = interpolateFields(from, to, progress);
  const isStepping = from.at.some((value, index) => value !== to.at[index]) && from.lift + to.lift > 0;
  if (isStepping) {
    const [x, y, z] = limb.at;
    const at: Point = [x, y + Math.max(from.lift, to.lift) * Math.sin(Math.PI * progress), z];
    return { ...limb, at, flexion: undefined, hip: undefined };
  }
  if (from.flexion === undefined || to.flexion === undefined) return limb;
  // Interpolating the angle would put most of the travel in the second half of the movement.
  const reach = MathUtils.lerp(getReach(shape, from.flexion), getReach(shape, to.flexion), progress);
  return { ...limb, flexion: getFlexion(shape, reach) };
}

const haveSameAngles = (from: Arm | Leg, to: Arm | Leg) =>
  ('aim' in from && 'aim' in to) || ('raise' in from && 'raise' in to);

function interpolateArm(from: Arm, to: Arm, progress: number): FramePose['leftArm'] {
  if ('at' in from && 'at' in to && from.grip === to.grip && from.space === to.space) {
    return interpolatePinnedLimb(ARM, from, to, progress);
  }
  return haveSameAngles(from, to) ? interpolateFields(from, to, progress) : { from, to, progress };
}

function interpolateLeg(from: Leg, to: Leg, progress: number): FramePose['leftLeg'] {
  if ('at' in from && 'at' in to && from.on === to.on) return interpolatePinnedLimb(LEG, from, to, progress);
  return haveSameAngles(from, to) ? interpolateFields(from, to, progress) : { from, to, progress };
}

/** A pose between two solved keyframes. It keeps only the constraints that both of them have. */
export function interpolatePoses(from: Pose, to: Pose, progress: number): FramePose {
  const anchors: Pose['anchors'] = {};
  for (const name of LANDMARK_NAMES) {
    const [fromAnchor, toAnchor] = [from.anchors[name], to.anchors[name]];
    if (fromAnchor && toAnchor) anchors[name] = interpolateFields(fromAnchor, toAnchor, progress);
  }
  return {
    ...interpolateFields(from, to, progress),
    anchors,
    solve: [...new Set([...from.solve, ...to.solve])],
    leftArm: interpolateArm(from.leftArm, to.leftArm, progress),
    rightArm: interpolateArm(from.rightArm, to.rightArm, progress),
    leftLeg: interpolateLeg(from.leftLeg, to.leftLeg, progress),
    rightLeg: interpolateLeg(from.rightLeg, to.rightLeg, progress),
  };
}
