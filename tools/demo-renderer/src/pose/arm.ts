import { MathUtils, Quaternion, Vector3 } from 'three';

import { ARM, REST } from './anatomy';
import { blendLimbs, reachTarget, swingLimb, type Limb } from './limb';
import {
  DOWN,
  composeRotations,
  createChildTransform,
  createFrame,
  rotateVector,
  rotateY,
  rotateZ,
  toVector,
  transformPoint,
  type Transform,
} from './rotation';
import type { Arm, FreeArm, PinnedArm, TrunkPose } from './schema';
import type { Trunk } from './trunk';

/** A left arm. In the `hand` frame the fingers run along -Y, the thumb is at +Z and the palm faces -X. */
export interface PosedArm extends Limb {
  clavicle: Transform;
  scapula: Transform;
  hand: Quaternion;
  /** 0 for a flat hand, 1 around a bar. */
  curl: number;
  /** The centre of the bar or the point under the palm. */
  contact: Vector3;
  /** Where the wrist must be for a pinned hand to touch its contact. */
  target?: Vector3;
}

type ArmFromShoulder = Omit<PosedArm, 'clavicle' | 'scapula'>;

const PALM_OFFSET = new Vector3(-0.027, -0.05, 0);
const HANGING_BAR_OFFSET = new Vector3(-0.031, -0.103, 0);
const SUPPORTING_BAR_OFFSET = new Vector3(-0.042, -0.072, 0);
const SUPPORTING_WRIST_EXTENSION = 35;

// Scapulohumeral rhythm: the shoulder girdle rises with the arm above this elevation.
const RHYTHM_START_DEGREES = 55;
const RHYTHM_RATIO = 0.24;

// The girdle depends on the arm, the arm on the hand, and a hand on a bar on the forearm.
const ITERATION_COUNT = 7;

const WORLD: Transform = { rotation: new Quaternion(), pivot: new Vector3(), position: new Vector3() };

function swingArm(arm: FreeArm, trunk: Trunk, shoulder: Vector3): ArmFromShoulder {
  const limb = swingLimb(ARM, shoulder, trunk.chest.rotation, arm);
  const hand = composeRotations(limb.lower, rotateY(-arm.pronation), rotateZ(arm.wrist));
  return { ...limb, hand, curl: arm.curl, contact: rotateVector(HANGING_BAR_OFFSET, hand).add(limb.end) };
}

function orientPinnedHand(arm: PinnedArm, space: Quaternion, forearmDirection: Vector3) {
  if (arm.grip === 'flat') {
    const fingers = toVector(arm.fingers).applyQuaternion(space);
    const thumb = toVector(arm.palm).applyQuaternion(space).cross(fingers);
    return { hand: createFrame(fingers, thumb), offset: PALM_OFFSET, curl: 0 };
  }
  const thumb = toVector(arm.thumb).applyQuaternion(space);
  const support = MathUtils.clamp(arm.wrist / SUPPORTING_WRIST_EXTENSION, 0, 1);
  return {
    hand: createFrame(forearmDirection.clone().projectOnPlane(thumb), thumb).multiply(rotateZ(arm.wrist)),
    offset: HANGING_BAR_OFFSET.clone().lerp(SUPPORTING_BAR_OFFSET, support),
    curl: 1 + 0.3 * support,
  };
}

function pinArm(arm: PinnedArm, trunk: Trunk, shoulder: Vector3, previous?: Limb): ArmFromShoulder {
  const space = arm.space === 'world' ? WORLD : trunk[arm.space];
  const contact = transformPoint(space, toVector(arm.at));
  const forearmDirection = contact.clone().sub(previous?.joint ?? shoulder);
  const { hand, offset, curl } = orientPinnedHand(arm, space.rotation, forearmDirection);
  const target = contact.clone().sub(rotateVector(offset, hand));
  const pole = toVector(arm.elbow).applyQuaternion(trunk.chest.rotation);
  return { ...reachTarget(ARM, shoulder, target, pole, arm.flexion), hand, curl, contact, target };
}

function poseGirdle(pose: TrunkPose, trunk: Trunk, armElevation: number) {
  const elevation = pose.shrug + RHYTHM_RATIO * Math.max(0, armElevation - RHYTHM_START_DEGREES);
  const clavicleRotation = composeRotations(rotateY(-pose.protraction), rotateZ(0.6 * elevation));
  const clavicle = createChildTransform(trunk.chest, REST.clavicle, clavicleRotation);
  return { clavicle, scapula: createChildTransform(clavicle, REST.scapula, rotateZ(0.7 * elevation)) };
}

export function poseArm(arm: Arm, pose: TrunkPose, trunk: Trunk): PosedArm {
  const chestDown = rotateVector(DOWN, trunk.chest.rotation);
  const getElevation = ({ upper }: Limb) => MathUtils.radToDeg(rotateVector(DOWN, upper).angleTo(chestDown));
  const refineArm = (elevation: number, previous?: Limb): PosedArm => {
    const girdle = poseGirdle(pose, trunk, elevation);
    const shoulder = transformPoint(girdle.scapula, REST.shoulder);
    const limb = 'at' in arm ? pinArm(arm, trunk, shoulder, previous) : swingArm(arm, trunk, shoulder);
    return { ...girdle, ...limb };
  };
  let posed = refineArm(0);
  let elevation = getElevation(posed);
  for (let iteration = 1; iteration < ITERATION_COUNT; iteration++) {
    posed = refineArm(elevation, posed);
    // Half steps, because the elevation of a nearly straight pinned arm oscillates otherwise.
    elevation = (elevation + getElevation(posed)) / 2;
  }
  return posed;
}

export function blendArms(from: PosedArm, to: PosedArm, progress: number): PosedArm {
  const blendTransform = (key: 'clavicle' | 'scapula'): Transform => ({
    rotation: from[key].rotation.clone().slerp(to[key].rotation, progress),
    pivot: from[key].pivot,
    position: from[key].position.clone().lerp(to[key].position, progress),
  });
  const limb = blendLimbs(ARM, from, to, progress);
  const getWrist = (arm: PosedArm) => arm.lower.clone().invert().multiply(arm.hand);
  const hand = composeRotations(limb.lower, getWrist(from).slerp(getWrist(to), progress));
  return {
    ...limb,
    clavicle: blendTransform('clavicle'),
    scapula: blendTransform('scapula'),
    hand,
    curl: MathUtils.lerp(from.curl, to.curl, progress),
    contact: rotateVector(HANGING_BAR_OFFSET, hand).add(limb.end),
  };
}
