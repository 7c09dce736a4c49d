import { Line3, Vector3 } from 'three';

import type { Violation } from '../pose/pose-checks';
import { toVector } from '../pose/rotation';
import type { Shape } from '../props/shapes';

// Flesh flattens under load, and the mesh does not.
const MAX_PENETRATION_METRES = 0.022;
const MAX_TUBE_PENETRATION_METRES = 0.012;

function getMaxDepth(positions: Float32Array, getDepth: (point: Vector3) => number): number {
  const point = new Vector3();
  let maxDepth = 0;
  for (let offset = 0; offset < positions.length; offset += 3) {
    maxDepth = Math.max(maxDepth, getDepth(point.fromArray(positions, offset)));
  }
  return maxDepth;
}

function checkDepth(check: string, depth: number, limit: number): Violation[] {
  return depth > limit
    ? [{ check, message: `${(depth * 1000).toFixed(0)} mm into the ${check}`, excess: depth - limit }]
    : [];
}

function checkShape(shape: Shape, positions: Float32Array, positionsWithoutHands: Float32Array): Violation[] {
  if (shape.type === 'ring' || shape.type === 'band') return [];
  if (shape.type === 'tube') {
    const axis = new Line3(toVector(shape.from), toVector(shape.to));
    const closest = new Vector3();
    const depth = getMaxDepth(
      positionsWithoutHands,
      (point) => shape.radius - axis.closestPointToPoint(point, true, closest).distanceTo(point),
    );
    return checkDepth('tube', depth, MAX_TUBE_PENETRATION_METRES);
  }
  const [min, max] = [toVector(shape.min), toVector(shape.max)];
  const depth = getMaxDepth(positions, ({ x, y, z }) =>
    Math.min(x - min.x, max.x - x, y - min.y, max.y - y, z - min.z, max.z - z),
  );
  return checkDepth(shape.type, depth, MAX_PENETRATION_METRES);
}

/** Checks that the skin stays above the floor and outside the props. Hands may close around a tube. */
export function checkCollisions(
  positions: Float32Array,
  positionsWithoutHands: Float32Array,
  props: Shape[],
): Violation[] {
  const floorDepth = getMaxDepth(positions, (point) => -point.y);
  return [
    ...checkDepth('floor', floorDepth, MAX_PENETRATION_METRES),
    ...props.flatMap((shape) => checkShape(shape, positions, positionsWithoutHands)),
  ];
}
