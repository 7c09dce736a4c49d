import { Line3, Vector3 } from 'three';

import type { Violation } from '../pose/pose-checks';
import { toVector } from '../pose/rotation';
import type { Shape } from '../props/shapes';

// Soft tissue flattens under load, and the mesh does not.
const MAX_DEPTH_METRES = 0.022;
const MAX_TUBE_DEPTH_METRES = 0.012;

function checkDepth(
  check: string,
  limit: number,
  positions: Float32Array,
  getDepth: (point: Vector3) => number,
): Violation[] {
  const point = new Vector3();
  let deepest = { depth: 0, offset: 0 };
  for (let offset = 0; offset < positions.length; offset += 3) {
    const depth = getDepth(point.fromArray(positions, offset));
    if (depth > deepest.depth) deepest = { depth, offset };
  }
  if (deepest.depth <= limit) return [];
  const location = point
    .fromArray(positions, deepest.offset)
    .toArray()
    .map((value) => value.toFixed(2));
  const message = `${(deepest.depth * 1000).toFixed(0)} mm into the ${check} at [${location.join(', ')}]`;
  return [{ check, message, excess: deepest.depth - limit }];
}

function checkShape(shape: Shape, positions: Float32Array, positionsWithoutHands: Float32Array): Violation[] {
  if (shape.type === 'ring' || shape.type === 'band') return [];
  if (shape.type === 'tube') {
    const axis = new Line3(toVector(shape.from), toVector(shape.to));
    const closest = new Vector3();
    const getDepth = (point: Vector3) =>
      shape.radius - axis.closestPointToPoint(point, true, closest).distanceTo(point);
    return checkDepth('tube', MAX_TUBE_DEPTH_METRES, positionsWithoutHands, getDepth);
  }
  const [min, max] = [toVector(shape.min), toVector(shape.max)];
  return checkDepth(shape.type, MAX_DEPTH_METRES, positions, ({ x, y, z }) =>
    Math.min(x - min.x, max.x - x, y - min.y, max.y - y, z - min.z, max.z - z),
  );
}

/** Checks that the skin stays above the floor and outside the props. Hands may close around a tube. */
export function checkCollisions(
  positions: Float32Array,
  positionsWithoutHands: Float32Array,
  props: Shape[],
): Violation[] {
  return [
    ...checkDepth('floor', MAX_DEPTH_METRES, positions, (point) => -point.y),
    ...props.flatMap((shape) => checkShape(shape, positions, positionsWithoutHands)),
  ];
}
