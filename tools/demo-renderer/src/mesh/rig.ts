import type { Quaternion, Vector3 } from 'three';

import { NECK_BONES, REST, SPINE_BONES } from '../pose/anatomy';
import type { Body, BodySide } from '../pose/body';
import {
  Y_AXIS,
  Z_AXIS,
  composeRotations,
  createChildTransform,
  createFrame,
  getTwistDegrees,
  invertRotation,
  mirrorTransform,
  rotateAbout,
  rotateX,
  rotateY,
  type Transform,
} from '../pose/rotation';
import type { RestBone } from './athlete';
import { TO_HAND_FRAME, getHandTransforms } from './hand-rig';

const UPPER_ARM_AXIS = REST.elbow.clone().sub(REST.shoulder).normalize();
const FOREARM_AXIS = REST.wrist.clone().sub(REST.elbow).normalize();
const THIGH_AXIS = REST.knee.clone().sub(REST.hip).normalize();

// Each turns a bone of the bind pose into the frame that `Limb` uses.
const TO_UPPER_ARM_FRAME = invertRotation(createFrame(UPPER_ARM_AXIS, FOREARM_AXIS));
const TO_FOREARM_FRAME = invertRotation(createFrame(FOREARM_AXIS, UPPER_ARM_AXIS.clone().negate()));
const TO_THIGH_FRAME = invertRotation(createFrame(THIGH_AXIS, Z_AXIS));
const TO_SHIN_FRAME = invertRotation(createFrame(REST.ankle.clone().sub(REST.knee), Z_AXIS));

const REST_FOREARM_TWIST = getTwistDegrees(
  composeRotations(TO_FOREARM_FRAME, invertRotation(TO_HAND_FRAME)),
  Y_AXIS,
);

/** The bone next to a ball joint takes half of the limb's twist, so that the skin does not pinch. */
function halveTwist(bone: Transform, parentRotation: Quaternion, axis: Vector3): Transform {
  const twist = getTwistDegrees(invertRotation(parentRotation).multiply(bone.rotation), axis);
  return { ...bone, rotation: composeRotations(bone.rotation, rotateAbout(axis, -twist / 2)) };
}

function getLimbTransforms({ trunk, arm, leg }: BodySide, bones: RestBone[]): [string, Transform][] {
  const upperArm = {
    rotation: composeRotations(arm.upper, TO_UPPER_ARM_FRAME),
    pivot: REST.shoulder,
    position: arm.root,
  };
  const forearmTwist =
    getTwistDegrees(invertRotation(arm.lower).multiply(arm.hand), Y_AXIS) - REST_FOREARM_TWIST;
  const twistForearm = (share: number) => ({
    rotation: composeRotations(arm.lower, rotateY(forearmTwist * share), TO_FOREARM_FRAME),
    pivot: REST.elbow,
    position: arm.joint,
  });
  const thigh = {
    rotation: composeRotations(leg.upper, TO_THIGH_FRAME),
    pivot: REST.hip,
    position: leg.root,
  };
  const shin = {
    rotation: composeRotations(leg.lower, TO_SHIN_FRAME),
    pivot: REST.knee,
    position: leg.joint,
  };
  const foot = { rotation: leg.foot, pivot: REST.ankle, position: leg.end };
  const transforms: Record<string, Transform> = {
    clavicle: arm.clavicle,
    shoulder01: arm.scapula,
    upperarm01: halveTwist(upperArm, arm.scapula.rotation, UPPER_ARM_AXIS),
    upperarm02: upperArm,
    lowerarm01: twistForearm(0.2),
    lowerarm02: twistForearm(0.7),
    pelvis: trunk.pelvis,
    upperleg01: halveTwist(thigh, trunk.pelvis.rotation, THIGH_AXIS),
    upperleg02: thigh,
    lowerleg01: shin,
    lowerleg02: shin,
    foot,
    toes: createChildTransform(foot, REST.toes, rotateX(-leg.toeExtension)),
  };
  return [...Object.entries(transforms), ...getHandTransforms(arm, bones)];
}

/** The transform of every bone of the MakeHuman skeleton, in the order of `bones`. */
export function getBoneTransforms({ left, right }: Body, bones: RestBone[]): Transform[] {
  const transforms = new Map([['root', left.trunk.pelvis]]);
  SPINE_BONES.forEach(({ name }, index) => transforms.set(name, left.trunk.spine[index]));
  NECK_BONES.forEach(({ name }, index) => transforms.set(name, left.trunk.neck[index]));
  for (const [name, transform] of getLimbTransforms(left, bones)) transforms.set(`${name}.L`, transform);
  for (const [name, transform] of getLimbTransforms(right, bones)) {
    transforms.set(`${name}.R`, mirrorTransform(transform));
  }
  return bones.map(({ name }) => {
    const transform = transforms.get(name);
    if (!transform) throw new Error(`The rig does not drive bone "${name}"`);
    return transform;
  });
}
