import { describe, expect, it } from 'vitest';

import { fitCamera, getBounds, projectPositions } from './camera';
import { createUniformMaterial, type Color } from './material';
import { SceneRenderer, type RgbaImage } from './scene-renderer';
import { computeNormals, type Surface } from './surface';

const SIZE = { width: 40, height: 30 };
const FRONT_VIEW = { yaw: 0, pitch: 0 };

/** A unit square that stands on the floor and faces +z. */
function createSquare(z: number, color: Color): Surface {
  const positions = Float32Array.of(0, 0, z, 1, 0, z, 1, 1, z, 0, 1, z);
  const indices = Uint32Array.of(0, 1, 2, 0, 2, 3);
  const material = createUniformMaterial(4, color);
  return { positions, indices, normals: computeNormals(positions, indices), material, castsShadow: true };
}

const RED_SQUARE = createSquare(0, [1, 0, 0]);
const CAMERA = fitCamera([RED_SQUARE.positions], FRONT_VIEW, SIZE, 0.1);

const getPixel = ({ data, width }: RgbaImage, x: number, y: number) => [
  ...data.slice((y * width + x) * 4).slice(0, 4),
];

describe('fitCamera', () => {
  it('centres the subject inside the margin', () => {
    const { min, max } = getBounds([projectPositions(CAMERA, RED_SQUARE.positions)]);

    expect([min.x, min.y, max.x, max.y].map(Math.round)).toEqual([8, 3, 32, 27]);
  });
});

describe('SceneRenderer', () => {
  it('leaves the background transparent without a floor', () => {
    const image = new SceneRenderer(CAMERA, { quality: 0.2 }).renderImage([RED_SQUARE]);

    expect(getPixel(image, 0, 0)).toEqual([0, 0, 0, 0]);
  });

  it('fills the background with the card colour when there is a floor', () => {
    const renderer = new SceneRenderer(CAMERA, {
      quality: 0.2,
      floorBounds: getBounds([RED_SQUARE.positions]),
    });

    expect(getPixel(renderer.renderImage([RED_SQUARE]), 0, 0)).toEqual([0x12, 0x12, 0x12, 255]);
  });

  it('shows the nearer surface even when it is drawn first', () => {
    const image = new SceneRenderer(CAMERA, { quality: 0.2 }).renderImage([
      RED_SQUARE,
      createSquare(-1, [0, 1, 0]),
    ]);

    const [red, green] = getPixel(image, 20, 15);
    expect(red).toBeGreaterThan(green);
  });

  it('darkens a surface in the shadow of another', () => {
    const renderer = new SceneRenderer(CAMERA, { quality: 1 });
    const occluder = createSquare(0.2, [1, 1, 1]);

    const getSkyLight = (surfaces: Surface[]) =>
      renderer.computeLighting(surfaces).surfaces[0].ambient.reduce((total, value) => total + value);

    expect(getSkyLight([RED_SQUARE, occluder])).toBeLessThan(getSkyLight([RED_SQUARE]));
  });
});
