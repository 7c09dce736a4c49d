import type { Layer } from './geometry';
import { PALETTE, type PaletteName } from './palette';

export const GLYPH_VIEW_BOX = '0 0 32 32';

export function fillBase(name: PaletteName, path: string): Layer {
  return { path, color: PALETTE[name].base };
}

export function fillDetail(name: PaletteName, path: string): Layer {
  return { path, color: PALETTE[name].detail };
}

export function strokeBase(name: PaletteName, path: string, strokeWidth = 1.5): Layer {
  return { ...fillBase(name, path), strokeWidth };
}

export function strokeDetail(name: PaletteName, path: string, strokeWidth = 1.5): Layer {
  return { ...fillDetail(name, path), strokeWidth };
}
