import { MathUtils, Quaternion, Vector3 } from 'three';

import { REST } from '../pose/anatomy';
import type { PosedArm } from '../pose/arm';
import {
  composeRotations,
  createFrame,
  invertRotation,
  rotateVector,
  transformPoint,
} from '../pose/rotation';
import type { Transform } from '../pose/rotation';
import type { RestBone } from './athlete';

const REST_KNUCKLES = {
  index: new Vector3(0.544, 1.022, 0.313),
  middle: new Vector3(0.562, 1.009, 0.294),
  little: new Vector3(0.572, 0.99, 0.254),
};

/** Turns the left hand of the bind pose into the hand frame of `PosedArm`. */
export const TO_HAND_FRAME = invertRotation(
  createFrame(
    REST_KNUCKLES.middle.clone().sub(REST.wrist),
    REST_KNUCKLES.index.clone().sub(REST_KNUCKLES.little),
  ),
);

/** Angles of the three phalanges to the back of the hand, in degrees, with the hand around a bar. */
const GRIP_ANGLES = [48, 112, 160];
const FLAT_ANGLES = [4, 6, 4];
/** How far the index to the little finger fan out towards the thumb on a flat hand. */
const FINGER_SPREADS = [0.1, 0.01, -0.08, -0.2];

const FLAT_THUMB = [
  new Vector3(-0.22, -0.7, 0.66),
  new Vector3(0.05, -0.85, 0.5),
  new Vector3(0.05, -0.85, 0.5),
];
const GRIP_THUMB = [
  new Vector3(-0.6, -0.6, 0.5),
  new Vector3(-0.6, -0.8, 0.1),
  new Vector3(-0.3, -0.8, -0.5),
];

/** The rotation of a phalanx in the hand frame. Finger 0 is the thumb. */
function getPhalanxRotation(
  restDirection: Vector3,
  finger: number,
  phalanx: number,
  curl: number,
): Quaternion {
  if (finger === 0) {
    const direction = FLAT_THUMB[phalanx].clone().lerp(GRIP_THUMB[phalanx], Math.min(1, curl * 1.6));
    return new Quaternion().setFromUnitVectors(restDirection, direction.normalize());
  }
  const straight = new Vector3(0, -1, FINGER_SPREADS[finger - 1] * Math.max(0, 1 - curl * 2.5)).normalize();
  const radians = MathUtils.degToRad(
    FLAT_ANGLES[phalanx] + curl * (GRIP_ANGLES[phalanx] - FLAT_ANGLES[phalanx]),
  );
  return composeRotations(
    new Quaternion().setFromAxisAngle(new Vector3(0, 0, -1), radians),
    new Quaternion().setFromUnitVectors(restDirection, straight),
  );
}

/** Transforms of the left wrist and finger bones, by bone name without the side suffix. */
export function getHandTransforms(arm: PosedArm, bones: RestBone[]): [string, Transform][] {
  const wrist = { rotation: composeRotations(arm.hand, TO_HAND_FRAME), pivot: REST.wrist, position: arm.end };
  const transforms: [string, Transform][] = [['wrist', wrist]];
  for (let finger = 0; finger < 5; finger++) {
    let parent: Transform = wrist;
    for (let phalanx = 0; phalanx < 3; phalanx++) {
      const name = `finger${finger + 1}-${phalanx + 1}`;
      const bone = bones.find((candidate) => candidate.name === `${name}.L`);
      if (!bone) throw new Error(`The skeleton has no bone "${name}.L"`);
      const restDirection = rotateVector(bone.tail.clone().sub(bone.head).normalize(), TO_HAND_FRAME);
      const local = getPhalanxRotation(restDirection, finger, phalanx, arm.curl);
      const rotation = composeRotations(arm.hand, local, TO_HAND_FRAME);
      parent = { rotation, pivot: bone.head, position: transformPoint(parent, bone.head) };
      transforms.push([name, parent]);
    }
  }
  return transforms;
}
