import type { Box3 } from 'three';

import type { Camera, ImageSize } from './camera';
import { Floor } from './floor';
import {
  computePointVisibility,
  computeSurfaceVisibility,
  mixVisibility,
  renderShadowMaps,
} from './lighting';
import type { Visibility } from './lighting';
import { Rasterizer } from './rasterizer';
import { shadeSurface } from './shading';
import type { Surface } from './surface';

export interface RgbaImage extends ImageSize {
  data: Uint8Array;
}

export interface SceneLighting {
  surfaces: Visibility[];
  floor?: Visibility;
}

interface SceneOptions {
  /** Draws the dark background with a floor under these bounds. Without them the background is transparent. */
  floorBounds?: Box3;
  /** Scales the number of light directions: 1 for video, less for previews, more for stills. */
  quality: number;
}

/** Renders any number of images through one camera. */
export class SceneRenderer {
  private readonly rasterizer: Rasterizer;
  private readonly floor?: Floor;

  constructor(
    private readonly camera: Camera,
    private readonly options: SceneOptions,
  ) {
    this.rasterizer = new Rasterizer(camera);
    this.floor = options.floorBounds && new Floor(camera, options.floorBounds);
  }

  computeLighting(surfaces: Surface[]): SceneLighting {
    const shadowMaps = renderShadowMaps(surfaces, this.camera, this.options.quality);
    return {
      surfaces: surfaces.map((surface) => computeSurfaceVisibility(shadowMaps, surface)),
      floor: this.floor && computePointVisibility(shadowMaps, this.floor.points),
    };
  }

  renderImage(surfaces: Surface[], lighting = this.computeLighting(surfaces)): RgbaImage {
    const { width, height } = this.camera;
    const pixels = new Uint32Array(width * height);
    if (lighting.floor) this.floor?.drawInto(pixels, lighting.floor);
    surfaces.forEach((surface, index) =>
      this.rasterizer.drawSurface(surface, shadeSurface(surface, lighting.surfaces[index], this.camera)),
    );
    this.rasterizer.resolveInto(pixels);
    return { width, height, data: new Uint8Array(pixels.buffer) };
  }
}

export function mixLighting(from: SceneLighting, to: SceneLighting, progress: number): SceneLighting {
  return {
    surfaces: from.surfaces.map((visibility, index) =>
      mixVisibility(visibility, to.surfaces[index], progress),
    ),
    floor: from.floor && to.floor && mixVisibility(from.floor, to.floor, progress),
  };
}
