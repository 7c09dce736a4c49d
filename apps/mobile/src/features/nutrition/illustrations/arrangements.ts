import {
  createEllipsePath,
  divideDisc,
  spreadPoints,
  type Disc,
  type Layer,
  type Placement,
  type Point,
} from './geometry';
import { PALETTE } from './palette';
import { drawPieces, drawShadow, getShape, joinPaths, type Appearance } from './pieces';

const ALIGNED_ANGLE = -0.6;
const MAX_SCATTERED_RADIUS = 8;

/** Grains, noodles and creams are one textured mass rather than separate pieces. */
export function isMass({ shape }: Appearance): boolean {
  return shape === 'grain' || shape === 'noodle' || shape === 'swirl';
}

function placePieces(appearance: Appearance, points: readonly Point[], scale: number): Placement[] {
  const { isAligned } = getShape(appearance);
  return points.map(({ x, y }, index) => ({
    x,
    y,
    scale,
    angle: isAligned ? ALIGNED_ANGLE + 0.2 * Math.sin(index * 5) : index * 2.1 + x,
  }));
}

export function drawDisc({ x, y, radius }: Disc, color: string): Layer {
  return { path: createEllipsePath(x, y, radius), color };
}

export function drawRaisedDisc(disc: Disc, color: string, shadowOffset?: number): Layer[] {
  const layer = drawDisc(disc, color);
  return [drawShadow(layer.path, shadowOffset), layer];
}

export function drawMass(appearance: Appearance, disc: Disc): Layer[] {
  const { body, radius } = getShape(appearance);
  const { base, detail } = PALETTE[appearance.color];
  const textureRadius = Math.max(disc.radius - radius * 1.4, 1);
  const density = appearance.shape === 'grain' ? 0.3 : 1;
  const points = spreadPoints(
    { ...disc, radius: textureRadius },
    Math.ceil(density * (textureRadius / radius) ** 2),
  );
  return [
    ...drawRaisedDisc(disc, base),
    { path: joinPaths(body, placePieces(appearance, points, radius)), color: detail },
  ];
}

/** Fills disc with one ingredient. */
export function drawCluster(appearance: Appearance, disc: Disc): Layer[] {
  if (isMass(appearance)) return drawMass(appearance, disc);
  const pieceRadius = Math.min(getShape(appearance).radius, disc.radius * 1.1);
  const pieceCount = Math.max(1, Math.round(0.82 * (disc.radius / pieceRadius) ** 2));
  const points = spreadPoints({ ...disc, radius: disc.radius - pieceRadius * 0.7 }, pieceCount, disc.x);
  return drawPieces(appearance, placePieces(appearance, points, pieceRadius));
}

/** One cluster per ingredient, in a ring. overlap above 1 closes the gaps between them. */
export function drawClusters(
  appearances: readonly Appearance[],
  disc: Disc,
  startAngle: number,
  overlap: number,
): Layer[] {
  return divideDisc(disc, appearances.length, startAngle).flatMap((part, index) => {
    const appearance = appearances[index];
    const radius = appearances.length > 1 ? part.radius * overlap : part.radius;
    return appearance ? drawCluster(appearance, { ...part, radius }) : [];
  });
}

/** Deals points to the ingredients in turn. The first ingredient is drawn last, on top. */
export function drawMixture(
  appearances: readonly Appearance[],
  points: readonly Point[],
  scale = 1,
): Layer[] {
  return appearances
    .map((appearance, index) => {
      const ownPoints = points.filter((_, pointIndex) => pointIndex % appearances.length === index);
      const radius = Math.min(getShape(appearance).radius, MAX_SCATTERED_RADIUS) * scale;
      return drawPieces(appearance, placePieces(appearance, ownPoints, radius));
    })
    .reverse()
    .flat();
}
