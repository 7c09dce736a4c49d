export interface Point {
  x: number;
  y: number;
}

export interface Disc extends Point {
  radius: number;
}

export interface Placement extends Point {
  /** In radians. */
  angle: number;
  scale: number;
}

/** One SVG path. It is filled, or stroked when strokeWidth is set. */
export interface Layer {
  path: string;
  color: string;
  strokeWidth?: number;
  opacity?: number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Control point distance at which four cubic curves approximate a unit circle. */
const CIRCLE_CONTROL_RATIO = 0.5523;
const COORDINATE_PAIR_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;

/** Made of cubic curves, so that transformPath applies to it. */
export function createEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const format = (offsetX: number, offsetY: number) =>
    `${(x + offsetX * radiusX).toFixed(2)} ${(y + offsetY * radiusY).toFixed(2)}`;
  const control = CIRCLE_CONTROL_RATIO;
  return [
    `M${format(1, 0)}`,
    `C${format(1, control)},${format(control, 1)},${format(0, 1)}`,
    `C${format(-control, 1)},${format(-1, control)},${format(-1, 0)}`,
    `C${format(-1, -control)},${format(-control, -1)},${format(0, -1)}`,
    `C${format(control, -1)},${format(1, -control)},${format(1, 0)}Z`,
  ].join('');
}

/** path may use only absolute M, L, Q, C and Z commands, with each point written as "x y". */
export function transformPath(path: string, { x, y, angle, scale }: Placement): string {
  const cosine = Math.cos(angle) * scale;
  const sine = Math.sin(angle) * scale;
  return path.replace(COORDINATE_PAIR_PATTERN, (_, pointX: string, pointY: string) => {
    const transformedX = x + Number(pointX) * cosine - Number(pointY) * sine;
    const transformedY = y + Number(pointX) * sine + Number(pointY) * cosine;
    return `${transformedX.toFixed(1)} ${transformedY.toFixed(1)}`;
  });
}

export function offsetPoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance };
}

/** Evenly spaced points on a Fermat spiral, from the centre outwards. */
export function spreadPoints(disc: Disc, pointCount: number, startAngle = 0): Point[] {
  if (pointCount === 1) return [disc];
  return Array.from({ length: pointCount }, (_, index) =>
    offsetPoint(
      disc,
      startAngle + index * GOLDEN_ANGLE,
      disc.radius * Math.sqrt((index + 0.5) / (pointCount - 0.5)),
    ),
  );
}

/** Equal discs that touch each other in a ring inside disc. */
export function divideDisc(disc: Disc, partCount: number, startAngle: number): Disc[] {
  if (partCount === 1) return [disc];
  const sine = Math.sin(Math.PI / partCount);
  const radius = (disc.radius * sine) / (1 + sine);
  return Array.from({ length: partCount }, (_, index) => ({
    ...offsetPoint(disc, startAngle + (index * 2 * Math.PI) / partCount, disc.radius - radius),
    radius,
  }));
}
