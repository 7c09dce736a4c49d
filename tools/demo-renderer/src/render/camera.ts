import { Box2, Box3, Vector2, Vector3 } from 'three';

import { X_AXIS, Y_AXIS, Z_AXIS, composeRotations, rotateVector, rotateX, rotateY } from '../pose/rotation';

/** In degrees. Yaw 0 faces the figure and yaw 90 sees its left side; a positive pitch looks down. */
export interface ViewAngles {
  yaw: number;
  pitch: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface Camera extends ImageSize {
  position: Vector3;
  right: Vector3;
  up: Vector3;
  back: Vector3;
  /** In pixels. */
  focalLength: number;
  /** The pixel on the optical axis. */
  principalPoint: Vector2;
}

const DISTANCE_METRES = 5.5;

/** Returns x and y in pixels times `scale`, and the inverse of depth, for each position. */
export function projectPositions(camera: Camera, positions: Float32Array, scale = 1): Float32Array {
  const { position, right, up, back, focalLength, principalPoint } = camera;
  const projected = new Float32Array(positions.length);
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset] - position.x;
    const y = positions[offset + 1] - position.y;
    const z = positions[offset + 2] - position.z;
    const inverseDepth = -1 / (x * back.x + y * back.y + z * back.z);
    const zoom = focalLength * inverseDepth;
    projected[offset] = (principalPoint.x + (x * right.x + y * right.y + z * right.z) * zoom) * scale;
    projected[offset + 1] = (principalPoint.y - (x * up.x + y * up.y + z * up.z) * zoom) * scale;
    projected[offset + 2] = inverseDepth;
  }
  return projected;
}

export function getBounds(positionArrays: Float32Array[]): Box3 {
  return positionArrays.reduce((box, positions) => box.union(new Box3().setFromArray(positions)), new Box3());
}

/** A camera that centres every given position, leaving `margin` times the image height on each side. */
export function fitCamera(
  positionArrays: Float32Array[],
  angles: ViewAngles,
  size: ImageSize,
  margin = 0.065,
): Camera {
  const rotation = composeRotations(rotateY(angles.yaw), rotateX(-angles.pitch));
  const back = rotateVector(Z_AXIS, rotation);
  const unitCamera: Camera = {
    ...size,
    position: getBounds(positionArrays).getCenter(new Vector3()).addScaledVector(back, DISTANCE_METRES),
    right: rotateVector(X_AXIS, rotation),
    up: rotateVector(Y_AXIS, rotation),
    back,
    focalLength: 1,
    principalPoint: new Vector2(),
  };
  const { min, max } = getBounds(positionArrays.map((positions) => projectPositions(unitCamera, positions)));
  const extent = new Box2(new Vector2(min.x, min.y), new Vector2(max.x, max.y));
  const available = new Vector2(size.width, size.height).subScalar(2 * margin * size.height);
  const focalLength = Math.min(...available.divide(extent.getSize(new Vector2())).toArray());
  const principalPoint = new Vector2(size.width / 2, size.height / 2).addScaledVector(
    extent.getCenter(new Vector2()),
    -focalLength,
  );
  return { ...unitCamera, focalLength, principalPoint };
}

/** Converts a direction given as right, up and towards the viewer into world space. */
export function toWorldDirection(camera: Camera, right: number, up: number, back: number): Vector3 {
  return new Vector3()
    .addScaledVector(camera.right, right)
    .addScaledVector(camera.up, up)
    .addScaledVector(camera.back, back)
    .normalize();
}
