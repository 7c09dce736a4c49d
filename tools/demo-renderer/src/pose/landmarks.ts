import { Vector3 } from 'three';

import { REST } from './anatomy';
import type { Body, BodySide } from './body';
import { mirrorVector, transformPoint, type Transform } from './rotation';
import type { LandmarkName } from './schema';

/** A sphere that approximates the skin around a part of the body. A joint centre has radius 0. */
interface Landmark {
  center: Vector3;
  radius: number;
}

const createLandmark = (segment: Transform, y: number, z: number, radius: number): Landmark => ({
  center: transformPoint(segment, new Vector3(0, y, z)),
  radius,
});

const mirrorLandmark = ({ center, radius }: Landmark) => ({ center: mirrorVector(center), radius });

/** The segments of one side with their fractions of body mass (Winter's anthropometric table). */
function getMassMoment({ trunk, arm, leg }: BodySide): Vector3 {
  const segments: [Vector3, number][] = [
    [createLandmark(trunk.head, 1.62, 0.05, 0).center, 0.0405],
    [createLandmark(trunk.chest, 1.32, 0.025, 0).center, 0.108],
    [createLandmark(trunk.spine[2], 1.12, 0.03, 0).center, 0.0695],
    [createLandmark(trunk.pelvis, 0.96, 0.01, 0).center, 0.071],
    [arm.root.clone().lerp(arm.joint, 0.44), 0.028],
    [arm.joint.clone().lerp(arm.end, 0.68), 0.022],
    [leg.root.clone().lerp(leg.joint, 0.43), 0.1],
    [leg.joint.clone().lerp(leg.end, 0.6), 0.061],
  ];
  return segments.reduce((sum, [center, mass]) => sum.addScaledVector(center, mass), new Vector3());
}

/** Whichever of the heel and the toes is lower decides the height; x and z are the ankle's. */
function getFoot({ leg }: BodySide): Landmark {
  const foot = { rotation: leg.foot, pivot: REST.ankle, position: leg.end };
  const heights = [REST.heel, REST.toes].map((point) => transformPoint(foot, point).y - point.y);
  return { center: leg.end, radius: Math.max(leg.end.y - Math.min(...heights), 0.04) };
}

const getElbow = ({ arm }: BodySide) => ({ center: arm.joint, radius: 0.04 });
const getHand = ({ arm }: BodySide) => ({ center: arm.contact, radius: 0 });
const getKnee = ({ leg }: BodySide) => ({ center: leg.joint, radius: 0.052 });

const LANDMARKS: Record<LandmarkName, (body: Body) => Landmark> = {
  centerOfMass: ({ left, right }) => ({
    center: getMassMoment(left).add(mirrorVector(getMassMoment(right))),
    radius: 0,
  }),
  pelvis: ({ left }) => ({ center: left.trunk.pelvis.position, radius: 0 }),
  shoulders: ({ left, right }) => ({
    center: mirrorVector(right.arm.root).lerp(left.arm.root, 0.5),
    radius: 0,
  }),
  seat: ({ left }) => createLandmark(left.trunk.pelvis, 0.935, 0.008, 0.097),
  belly: ({ left }) => createLandmark(left.trunk.pelvis, 0.96, 0.025, 0.1),
  upperBack: ({ left }) => createLandmark(left.trunk.chest, 1.35, 0.005, 0.098),
  leftElbow: ({ left }) => getElbow(left),
  rightElbow: ({ right }) => mirrorLandmark(getElbow(right)),
  leftHand: ({ left }) => getHand(left),
  rightHand: ({ right }) => mirrorLandmark(getHand(right)),
  leftKnee: ({ left }) => getKnee(left),
  rightKnee: ({ right }) => mirrorLandmark(getKnee(right)),
  leftFoot: ({ left }) => getFoot(left),
  rightFoot: ({ right }) => mirrorLandmark(getFoot(right)),
};

/** The lowest point of a landmark, so that y = 0 rests it on the floor. */
export function getLandmarkPosition(body: Body, name: LandmarkName): Vector3 {
  const { center, radius } = LANDMARKS[name](body);
  return center.clone().setY(center.y - radius);
}
