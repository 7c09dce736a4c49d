import { projectPositions, type Camera } from './camera';
import type { VertexColors } from './shading';
import type { Surface } from './surface';

const OPAQUE = 0xff000000;
const RED_BLUE_MASK = 0x00ff00ff;

/** A z-buffer with 2 x 2 samples per pixel. Samples are packed as little-endian RGBA. */
export class Rasterizer {
  private readonly samples: Uint32Array;
  private readonly inverseDepths: Float32Array;

  constructor(private readonly camera: Camera) {
    this.samples = new Uint32Array(camera.width * camera.height * 4);
    this.inverseDepths = new Float32Array(this.samples.length);
  }

  drawSurface({ positions, indices }: Surface, { base, garment }: VertexColors): void {
    const { samples, inverseDepths } = this;
    const width = this.camera.width * 2;
    const height = this.camera.height * 2;
    const projected = projectPositions(this.camera, positions, 2);
    for (let index = 0; index < indices.length; index += 3) {
      const a = indices[index] * 3;
      const b = indices[index + 1] * 3;
      const c = indices[index + 2] * 3;
      const aX = projected[a];
      const aY = projected[a + 1];
      const abX = projected[b] - aX;
      const abY = projected[b + 1] - aY;
      const acX = projected[c] - aX;
      const acY = projected[c + 1] - aY;
      // Image y points down, so a front face has a negative area.
      const area = abX * acY - abY * acX;
      if (area >= 0) continue;
      const inverseArea = 1 / area;
      const firstX = Math.max(0, Math.ceil(aX + Math.min(0, abX, acX)));
      const lastX = Math.min(width - 1, aX + Math.max(0, abX, acX));
      const lastY = Math.min(height - 1, aY + Math.max(0, abY, acY));
      const distanceA = garment ? garment.distance[indices[index]] : 0;
      const distanceB = garment ? garment.distance[indices[index + 1]] : 0;
      const distanceC = garment ? garment.distance[indices[index + 2]] : 0;
      for (let y = Math.max(0, Math.ceil(aY + Math.min(0, abY, acY))); y <= lastY; y++) {
        for (let x = firstX; x <= lastX; x++) {
          const weightB = ((x - aX) * acY - (y - aY) * acX) * inverseArea;
          const weightC = ((y - aY) * abX - (x - aX) * abY) * inverseArea;
          const weightA = 1 - weightB - weightC;
          if (weightA < -1e-6 || weightB < -1e-6 || weightC < -1e-6) continue;
          const sample = y * width + x;
          const inverseDepth =
            weightA * projected[a + 2] + weightB * projected[b + 2] + weightC * projected[c + 2];
          if (inverseDepth <= inverseDepths[sample]) continue;
          inverseDepths[sample] = inverseDepth;
          const isClothed = weightA * distanceA + weightB * distanceB + weightC * distanceC > 0;
          const colors = garment && isClothed ? garment.colors : base;
          const red = weightA * colors[a] + weightB * colors[b] + weightC * colors[c] + 0.5;
          const green = weightA * colors[a + 1] + weightB * colors[b + 1] + weightC * colors[c + 1] + 0.5;
          const blue = weightA * colors[a + 2] + weightB * colors[b + 2] + weightC * colors[c + 2] + 0.5;
          samples[sample] = OPAQUE | (blue << 16) | (green << 8) | red;
        }
      }
    }
  }

  /** Averages the samples over `pixels`, and clears the buffers for the next image. */
  resolveInto(pixels: Uint32Array): void {
    const { samples } = this;
    const { width, height } = this.camera;
    for (let y = 0; y < height; y++) {
      for (let x = 0, top = y * width * 4; x < width; x++, top += 2) {
        const bottom = top + width * 2;
        if ((samples[top] | samples[top + 1] | samples[bottom] | samples[bottom + 1]) === 0) continue;
        const pixel = y * width + x;
        pixels[pixel] = averageSamples(
          samples[top],
          samples[top + 1],
          samples[bottom],
          samples[bottom + 1],
          pixels[pixel],
        );
      }
    }
    samples.fill(0);
    this.inverseDepths.fill(0);
  }
}

function averageSamples(a: number, b: number, c: number, d: number, background: number): number {
  // Over a transparent background an empty sample takes a neighbour's colour, which avoids a dark fringe.
  const empty = background || (a || b || c || d) & ~OPAQUE;
  let redBlue = 0x00020002;
  let greenAlpha = 0x00020002;
  for (let index = 0; index < 4; index++) {
    const sample = (index === 0 ? a : index === 1 ? b : index === 2 ? c : d) || empty;
    redBlue += sample & RED_BLUE_MASK;
    greenAlpha += (sample >>> 8) & RED_BLUE_MASK;
  }
  return ((redBlue >>> 2) & RED_BLUE_MASK) | (((greenAlpha >>> 2) & RED_BLUE_MASK) << 8);
}
