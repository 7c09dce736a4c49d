import type { Point } from '../pose/rotation';
import type { Shape } from './shapes';

const SIDES = [1, -1];

const createTube = (from: Point, to: Point, radius: number): Shape => ({ type: 'tube', from, to, radius });

/** A bar along x through (0, `height`, 0), on two posts. */
export function createBar(height: number, halfWidth = 0.72): Shape[] {
  return [
    createTube([-halfWidth, height, 0], [halfWidth, height, 0], 0.016),
    ...SIDES.map((side) => side * halfWidth).flatMap((x) => [
      createTube([x, 0.024, 0], [x, height + 0.05, 0], 0.024),
      createTube([x, 0.024, -0.35], [x, 0.024, 0.35], 0.024),
    ]),
  ];
}

/** Two bars along z at x = ±`halfWidth`: a dip station, or parallettes when low. */
export function createParallelBars(height: number, halfLength = 0.45, halfWidth = 0.28): Shape[] {
  return SIDES.map((side) => side * halfWidth).flatMap((x) => [
    createTube([x, height, -halfLength - 0.05], [x, height, halfLength + 0.05], 0.018),
    ...SIDES.map((end) => end * halfLength).flatMap((z) => [
      createTube([x, 0.02, z], [x, height, z], 0.019),
      createTube([x - 0.1, 0.02, z], [x + 0.1, 0.02, z], 0.02),
    ]),
  ]);
}

/** Two rings that follow the hands. Their straps hang from x = ±`halfSpacing` and `z`, 3.6 m up. */
export function createRings(halfSpacing = 0.3, z = 0): Shape[] {
  return [
    { type: 'ring', side: 'left', anchor: [halfSpacing, 3.6, z] },
    { type: 'ring', side: 'right', anchor: [-halfSpacing, 3.6, z] },
  ];
}

/** A bench, chair seat or table whose top is at `height` and spans `fromZ` to `toZ`. */
export function createBench(
  height: number,
  fromZ: number,
  toZ: number,
  halfWidth = 0.5,
  centerX = 0,
): Shape[] {
  const undersideY = height - 0.05;
  const legXs = SIDES.map((side) => centerX + side * (halfWidth - 0.05));
  return [
    { type: 'box', min: [centerX - halfWidth, undersideY, fromZ], max: [centerX + halfWidth, height, toZ] },
    ...legXs.flatMap((x) =>
      [fromZ + 0.05, toZ - 0.05].map((z) => createTube([x, 0.02, z], [x, undersideY, z], 0.02)),
    ),
  ];
}

/** A wall whose face is the plane at `z`, on the far side from the origin. */
export function createWall(z: number, halfWidth = 0.6): Shape[] {
  const backZ = z + Math.sign(z) * 0.05;
  return [
    { type: 'wall', min: [-halfWidth, 0, Math.min(z, backZ)], max: [halfWidth, 2.7, Math.max(z, backZ)] },
  ];
}

/** Two chair seats at `height`, one on each side of the body, whose inner edges are at x = ±`innerX`. */
export function createChairPair(height: number, innerX: number): Shape[] {
  return SIDES.flatMap((side) => createBench(height, -0.19, 0.19, 0.18, side * (innerX + 0.18)));
}

/** A band from each hand that passes under or around the feet through `point` and its mirror image. */
export function createFootBand([x, y, z]: Point): Shape[] {
  return [
    { type: 'band', from: 'leftHand', to: [x, y, z] },
    { type: 'band', from: [x, y, z], to: [-x, y, z] },
    { type: 'band', from: [-x, y, z], to: 'rightHand' },
  ];
}

export const BAND_BETWEEN_HANDS: Shape[] = [{ type: 'band', from: 'leftHand', to: 'rightHand' }];
