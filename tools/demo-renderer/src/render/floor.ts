import { MathUtils, Vector3, type Box3 } from 'three';

import { toWorldDirection, type Camera } from './camera';
import type { Points, Visibility } from './lighting';

const GRID_SIZE = 72;
const BLUR_PASS_COUNT = 7;
const MARGIN_METRES = 0.55;

/** sRGB grey levels. The background is the app's card colour, #121212. */
const BACKGROUND_LEVEL = 0x12;
const SHADOW_LEVEL = 5;
const LIT_LEVEL = 45;

const packGrey = (level: number) => 0xff000000 | (Math.round(level) * 0x010101);

function blurGrid(values: Float32Array): Float32Array {
  const blurred = values.slice();
  for (let cell = GRID_SIZE + 1; cell < values.length - GRID_SIZE - 1; cell++) {
    const neighbours =
      values[cell - 1] + values[cell + 1] + values[cell - GRID_SIZE] + values[cell + GRID_SIZE];
    blurred[cell] = (values[cell] + neighbours) / 5;
  }
  return blurred;
}

/** An elliptical pool of light under the figure that receives its shadow and fades into the background. */
export class Floor {
  readonly points: Points;
  private readonly floorPixels: { pixel: number; column: number; row: number; opacity: number }[] = [];

  constructor(camera: Camera, figureBounds: Box3) {
    const { min, max } = figureBounds.clone().expandByScalar(MARGIN_METRES);
    const cellWidth = (max.x - min.x) / (GRID_SIZE - 1);
    const cellDepth = (max.z - min.z) / (GRID_SIZE - 1);
    this.points = {
      positions: new Float32Array(GRID_SIZE ** 2 * 3),
      normals: new Float32Array(GRID_SIZE ** 2 * 3),
    };
    for (let cell = 0; cell < GRID_SIZE ** 2; cell++) {
      const position = [
        min.x + (cell % GRID_SIZE) * cellWidth,
        -0.01,
        min.z + Math.floor(cell / GRID_SIZE) * cellDepth,
      ];
      this.points.positions.set(position, cell * 3);
      this.points.normals[cell * 3 + 1] = 1;
    }

    const { width, height, principalPoint, focalLength, position } = camera;
    const hit = new Vector3();
    for (let pixel = 0; pixel < width * height; pixel++) {
      const right = (pixel % width) - principalPoint.x;
      const ray = toWorldDirection(camera, right, principalPoint.y - Math.floor(pixel / width), -focalLength);
      if (ray.y >= 0) continue;
      hit.copy(position).addScaledVector(ray, -position.y / ray.y);
      const column = (hit.x - min.x) / cellWidth;
      const row = (hit.z - min.z) / cellDepth;
      const radius = 2 * Math.hypot(column / (GRID_SIZE - 1) - 0.5, row / (GRID_SIZE - 1) - 0.5);
      if (radius < 1)
        this.floorPixels.push({ pixel, column, row, opacity: 1 - MathUtils.smoothstep(radius, 0.35, 1) });
    }
  }

  drawInto(pixels: Uint32Array, { key, ambient }: Visibility): void {
    let light: Float32Array = key.map((value, cell) => (0.6 + 0.4 * value) * ambient[cell] ** 2);
    for (let pass = 0; pass < BLUR_PASS_COUNT; pass++) light = blurGrid(light);
    pixels.fill(packGrey(BACKGROUND_LEVEL));
    for (const { pixel, column, row, opacity } of this.floorPixels) {
      const cell = Math.floor(row) * GRID_SIZE + Math.floor(column);
      const columnFraction = column - Math.floor(column);
      const near = MathUtils.lerp(light[cell], light[cell + 1], columnFraction);
      const far = MathUtils.lerp(light[cell + GRID_SIZE], light[cell + GRID_SIZE + 1], columnFraction);
      const level = MathUtils.lerp(SHADOW_LEVEL, LIT_LEVEL, MathUtils.lerp(near, far, row - Math.floor(row)));
      pixels[pixel] = packGrey(MathUtils.lerp(BACKGROUND_LEVEL, level, opacity));
    }
  }
}
