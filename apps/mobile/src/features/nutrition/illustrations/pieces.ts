import { createEllipsePath as ellipse, transformPath, type Layer, type Placement } from './geometry';
import { PALETTE, type PaletteName } from './palette';

interface PieceShape {
  /** Radius in the 100-unit picture. The paths are drawn at radius 1. */
  radius: number;
  body: string;
  detailFill?: string;
  detailStroke?: string;
  /** Pieces lie side by side instead of at all angles. */
  isAligned?: boolean;
}

const PIECE_SHAPES = {
  slice: { radius: 5.6, body: ellipse(0, 0, 1), detailFill: ellipse(0, 0, 0.74) },
  coin: { radius: 5, body: ellipse(0, 0, 1), detailFill: ellipse(0, 0, 0.36) },
  tomato: {
    radius: 5.4,
    body: ellipse(0, 0, 1),
    detailFill: ellipse(-0.38, 0, 0.26, 0.52) + ellipse(0.38, 0, 0.26, 0.52),
  },
  berry: { radius: 3.7, body: ellipse(0, 0, 1), detailFill: ellipse(-0.3, -0.3, 0.26) },
  strawberry: {
    radius: 6,
    body: 'M0 1C-0.7 0.6,-1 -0.2,-0.8 -0.6C-0.5 -1,0.5 -1,0.8 -0.6C1 -0.2,0.7 0.6,0 1Z',
    detailFill: 'M0 0.55Q-0.5 -0.2,0 -0.6Q0.5 -0.2,0 0.55Z',
  },
  bean: { radius: 2.9, body: ellipse(0, 0, 1.05, 0.76), detailFill: ellipse(-0.2, -0.2, 0.36, 0.18) },
  cube: {
    radius: 5.2,
    body: 'M-0.5 -0.8L0.5 -0.8Q0.8 -0.8,0.8 -0.5L0.8 0.5Q0.8 0.8,0.5 0.8L-0.5 0.8Q-0.8 0.8,-0.8 0.5L-0.8 -0.5Q-0.8 -0.8,-0.5 -0.8Z',
    detailStroke: 'M-0.45 0.5L0.5 0.5L0.5 -0.2',
  },
  chunk: {
    radius: 7,
    body: 'M-0.9 -0.2Q-0.8 -0.75,-0.1 -0.7Q0.9 -0.8,0.95 0Q0.9 0.7,0.1 0.7Q-0.95 0.75,-0.9 -0.2Z',
    detailStroke: 'M-0.5 0.3L-0.25 -0.35M-0.08 0.35L0.17 -0.35M0.36 0.35L0.56 -0.25',
  },
  strip: {
    radius: 4.6,
    isAligned: true,
    body: 'M-1.6 0.1Q0 -0.8,1.6 0.1Q1.8 0.5,1.4 0.55Q0 -0.05,-1.4 0.55Q-1.8 0.5,-1.6 0.1Z',
    detailStroke: 'M-0.8 0.02Q0 -0.24,0.8 0.02',
  },
  wedge: {
    radius: 6.4,
    isAligned: true,
    body: 'M-1.3 -0.35L1.3 -0.35C1 0.95,-1 0.95,-1.3 -0.35Z',
    detailFill: 'M-1.1 -0.35L1.1 -0.35C0.8 0.65,-0.8 0.65,-1.1 -0.35Z',
  },
  leaf: {
    radius: 5.8,
    body: 'M-1.25 0C-0.7 -1,0.6 -0.9,1.25 0C0.6 0.9,-0.7 1,-1.25 0Z',
    detailStroke: 'M-0.9 0L0.7 0',
  },
  floret: {
    radius: 6.4,
    body:
      ellipse(-0.45, -0.3, 0.55) +
      ellipse(0.42, -0.38, 0.55) +
      ellipse(0.4, 0.42, 0.52) +
      ellipse(-0.36, 0.45, 0.5) +
      ellipse(0, 0, 0.5),
    detailFill: ellipse(-0.45, -0.35, 0.18) + ellipse(0.4, -0.4, 0.15) + ellipse(0.1, 0.35, 0.2),
  },
  mushroom: {
    radius: 5.8,
    body: 'M-1 0.15C-1 -1.15,1 -1.15,1 0.15L0.3 0.15L0.35 0.95L-0.35 0.95L-0.3 0.15Z',
    detailStroke: 'M-0.7 -0.05L-0.3 -0.1M0.3 -0.1L0.7 -0.05',
  },
  prawn: {
    radius: 7,
    body: 'M0.85 -0.45C0.3 -1.3,-1.05 -0.9,-0.95 0.1C-0.9 0.9,0.1 1.05,0.75 0.8L0.55 0.3C0.1 0.6,-0.35 0.45,-0.3 0C-0.2 -0.35,0.2 -0.2,0.45 0.05Z',
    detailStroke: 'M0.1 -0.75L0.02 -0.38M-0.6 -0.5L-0.35 -0.3M-0.78 0.22L-0.45 0.15',
  },
  fillet: {
    radius: 19,
    isAligned: true,
    body: 'M-1 -0.3Q-1 -0.55,-0.7 -0.56L0.75 -0.5Q1 -0.48,1 -0.2L0.95 0.3Q0.92 0.52,0.65 0.53L-0.72 0.56Q-1 0.55,-1 0.3Z',
    detailStroke:
      'M-0.7 0.36Q-0.45 0,-0.6 -0.36M-0.3 0.36Q-0.05 0,-0.2 -0.36M0.1 0.36Q0.35 0,0.2 -0.36M0.5 0.34Q0.75 0,0.6 -0.32',
  },
  egg: { radius: 9.5, body: ellipse(0, 0, 1.05, 0.84), detailFill: ellipse(-0.1, 0, 0.46) },
  fleck: { radius: 1.5, body: ellipse(0, 0, 1.1, 0.55) },
  grain: { radius: 2, body: ellipse(0, 0, 0.85, 0.32) },
  noodle: { radius: 5, body: 'M-1.5 0.5C-0.9 -1,0.9 -1,1.5 0.5L1.3 0.55C0.7 -0.68,-0.7 -0.68,-1.3 0.55Z' },
  swirl: { radius: 9, body: 'M-0.9 0.3C-0.7 -0.8,0.7 -0.8,0.9 0.3C0.6 -0.5,-0.6 -0.5,-0.9 0.3Z' },
} satisfies Record<string, PieceShape>;

type ShapeName = keyof typeof PIECE_SHAPES;

/** How an ingredient is drawn. */
export interface Appearance {
  shape: ShapeName;
  color: PaletteName;
  /** Replaces the detail tone of color with this colour's base. */
  detailColor?: PaletteName;
}

const SHADOW_OFFSET = 0.8;
const DETAIL_STROKE_WIDTH = 0.9;

export function getShape({ shape }: Appearance): PieceShape {
  return PIECE_SHAPES[shape];
}

export function joinPaths(path: string, placements: readonly Placement[]): string {
  return placements.map((placement) => transformPath(path, placement)).join('');
}

export function drawShadow(path: string, offset = SHADOW_OFFSET): Layer {
  return {
    path: transformPath(path, { x: offset, y: offset * 1.3, angle: 0, scale: 1 }),
    color: PALETTE.shadow.base,
    opacity: 0.24,
  };
}

/** All pieces of an ingredient share their layers, which keeps the native view count of a picture low. */
export function drawPieces(appearance: Appearance, placements: readonly Placement[]): Layer[] {
  const { body, detailFill, detailStroke } = getShape(appearance);
  const { base, detail } = PALETTE[appearance.color];
  const detailColor = appearance.detailColor ? PALETTE[appearance.detailColor].base : detail;
  const bodyPath = joinPaths(body, placements);

  const layers: Layer[] = [drawShadow(bodyPath), { path: bodyPath, color: base }];
  if (detailFill) layers.push({ path: joinPaths(detailFill, placements), color: detailColor });
  if (detailStroke)
    layers.push({
      path: joinPaths(detailStroke, placements),
      color: detailColor,
      strokeWidth: DETAIL_STROKE_WIDTH,
    });
  return layers;
}
