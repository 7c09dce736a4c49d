import { MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

export type Point = [x: number, y: number, z: number];

export const X_AXIS = new Vector3(1, 0, 0);
export const Y_AXIS = new Vector3(0, 1, 0);
export const Z_AXIS = new Vector3(0, 0, 1);
export const DOWN = new Vector3(0, -1, 0);

export const toVector = (point: Point) => new Vector3(...point);

export const rotateAbout = (axis: Vector3, degrees: number) =>
  new Quaternion().setFromAxisAngle(axis, MathUtils.degToRad(degrees));
export const rotateX = (degrees: number) => rotateAbout(X_AXIS, degrees);
export const rotateY = (degrees: number) => rotateAbout(Y_AXIS, degrees);
export const rotateZ = (degrees: number) => rotateAbout(Z_AXIS, degrees);

/** Multiplies left to right: each rotation acts in the frame of the ones before it. */
export const composeRotations = (...rotations: Quaternion[]) =>
  rotations.reduce((product, rotation) => product.multiply(rotation), new Quaternion());

export const rotateVector = (vector: Vector3, rotation: Quaternion) =>
  vector.clone().applyQuaternion(rotation);

export const invertRotation = (rotation: Quaternion) => rotation.clone().invert();

/** The frame whose -Y axis is `direction` and whose +Z axis is as close as possible to `front`. */
export function createFrame(direction: Vector3, front: Vector3): Quaternion {
  const y = direction.clone().normalize().negate();
  const x = y.clone().cross(front).normalize();
  return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(x, y, x.clone().cross(y)));
}

/** The part of `rotation` that turns about the unit vector `axis`, in degrees from -180 to 180. */
export function getTwistDegrees(rotation: Quaternion, axis: Vector3): number {
  const sign = rotation.w < 0 ? -1 : 1;
  const projection = rotation.x * axis.x + rotation.y * axis.y + rotation.z * axis.z;
  return MathUtils.radToDeg(2 * Math.atan2(sign * projection, sign * rotation.w));
}

export const mirrorVector = ({ x, y, z }: Vector3) => new Vector3(-x, y, z);
export const mirrorRotation = ({ x, y, z, w }: Quaternion) => new Quaternion(x, -y, -z, w);

/** A rigid motion from the bind pose: turns about `pivot`, then moves `pivot` to `position`. */
export interface Transform {
  rotation: Quaternion;
  pivot: Vector3;
  position: Vector3;
}

export const transformPoint = (transform: Transform, restPoint: Vector3) =>
  restPoint.clone().sub(transform.pivot).applyQuaternion(transform.rotation).add(transform.position);

export const createChildTransform = (parent: Transform, pivot: Vector3, local: Quaternion): Transform => ({
  rotation: composeRotations(parent.rotation, local),
  pivot,
  position: transformPoint(parent, pivot),
});

export const mirrorTransform = (transform: Transform): Transform => ({
  rotation: mirrorRotation(transform.rotation),
  pivot: mirrorVector(transform.pivot),
  position: mirrorVector(transform.position),
});
