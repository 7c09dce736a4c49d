/** Linear RGB albedo. */
export type Color = [red: number, green: number, blue: number];

/** Per-vertex appearance. */
export interface Material {
  albedo: Float32Array;
  /** 0 in a groove between muscles, 1 on a muscle belly. */
  relief?: Float32Array;
  /** A painted garment, drawn wherever the interpolated `distance` is positive. */
  garment?: { albedo: Float32Array; distance: Float32Array };
}

const SKIN: Color = [0.43, 0.445, 0.475];
const TINTED_SKIN: Color = [0.54, 0.815, 0.02];
const GARMENT: Color = [0.048, 0.048, 0.053];
const TINTED_GARMENT: Color = [0.42, 0.64, 0.018];

function mixColors(base: Color, tinted: Color, tint: Float32Array): Float32Array {
  const albedo = new Float32Array(tint.length * 3);
  for (let offset = 0; offset < albedo.length; offset++) {
    const channel = offset % 3;
    albedo[offset] = base[channel] + (tinted[channel] - base[channel]) * tint[(offset - channel) / 3];
  }
  return albedo;
}

export function createUniformMaterial(vertexCount: number, color: Color): Material {
  return { albedo: mixColors(color, color, new Float32Array(vertexCount)) };
}

interface FigureFields {
  garmentDistance: Float32Array;
  relief?: Float32Array;
  /** 0 for grey, 1 for lime. */
  tint?: Float32Array;
}

/** Grey skin and dark shorts, with lime where `tint` asks for it. */
export function createFigureMaterial({ garmentDistance, relief, tint }: FigureFields): Material {
  const weights = tint ?? new Float32Array(garmentDistance.length);
  const garmentWeights = weights.map((weight) => weight * weight);
  return {
    albedo: mixColors(SKIN, TINTED_SKIN, weights),
    relief,
    garment: { albedo: mixColors(GARMENT, TINTED_GARMENT, garmentWeights), distance: garmentDistance },
  };
}
