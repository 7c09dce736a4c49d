import { Quaternion, Vector3 } from 'three';

import { refineValues, selectCoarseVectors } from '../mesh/coarse-mesh';
import { Y_AXIS } from '../pose/rotation';
import { toWorldDirection, type Camera } from './camera';
import { ShadowMap } from './shadow-map';
import type { Surface } from './surface';

/** For each point, the unoccluded fraction of the key light and of the sky. */
export interface Visibility {
  key: Float32Array;
  ambient: Float32Array;
}

export interface Points {
  positions: Float32Array;
  normals: Float32Array;
}

export interface ShadowMaps {
  key: Light[];
  ambient: Light[];
}

interface Light {
  direction: Vector3;
  shadowMap: ShadowMap;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const KEY_CONE_COSINE = Math.cos((23 * Math.PI) / 180);
// The sky reaches below the horizon, as light bounced off the floor would.
const SKY_CONE_COSINE = -0.35;
const NORMAL_OFFSET = 0.012;

export const getKeyDirection = (camera: Camera) => toWorldDirection(camera, -0.6, 0.65, 0.48);

/** Spreads `count` directions evenly over a cone, on a Fibonacci spiral. */
function sampleCone(axis: Vector3, coneCosine: number, count: number): Vector3[] {
  const rotation = new Quaternion().setFromUnitVectors(Y_AXIS, axis);
  return Array.from({ length: count }, (_, index) => {
    const polarAngle = Math.acos(1 - ((1 - coneCosine) * (index + 0.5)) / count);
    return new Vector3()
      .setFromSphericalCoords(1, polarAngle, index * GOLDEN_ANGLE)
      .applyQuaternion(rotation);
  });
}

/** `quality` scales the number of light directions: 1 for video, less for previews, more for stills. */
export function renderShadowMaps(surfaces: Surface[], camera: Camera, quality: number): ShadowMaps {
  const occluders = surfaces
    .filter((surface) => surface.castsShadow)
    .map(({ positions, indices, coarseMesh }) =>
      coarseMesh
        ? { positions: selectCoarseVectors(coarseMesh, positions), indices: coarseMesh.indices }
        : { positions, indices },
    );
  const createLight = (direction: Vector3) => ({ direction, shadowMap: new ShadowMap(direction, occluders) });
  return {
    key: sampleCone(getKeyDirection(camera), KEY_CONE_COSINE, Math.ceil(12 * quality)).map(createLight),
    ambient: sampleCone(Y_AXIS, SKY_CONE_COSINE, Math.ceil(28 * quality)).map(createLight),
  };
}

/** The cosine-weighted mean visibility of `lights` from each point. */
function sampleLights(lights: Light[], { positions, normals }: Points): Float32Array {
  const visible = new Float32Array(positions.length / 3);
  const total = new Float32Array(visible.length).fill(1e-3);
  for (const { direction, shadowMap } of lights) {
    for (let point = 0, offset = 0; point < visible.length; point++, offset += 3) {
      const normalX = normals[offset];
      const normalY = normals[offset + 1];
      const normalZ = normals[offset + 2];
      const weight = normalX * direction.x + normalY * direction.y + normalZ * direction.z + 0.1;
      if (weight <= 0) continue;
      total[point] += weight;
      visible[point] +=
        weight *
        shadowMap.getVisibility(
          positions[offset] + normalX * NORMAL_OFFSET,
          positions[offset + 1] + normalY * NORMAL_OFFSET,
          positions[offset + 2] + normalZ * NORMAL_OFFSET,
        );
    }
  }
  for (let point = 0; point < visible.length; point++) visible[point] /= total[point];
  return visible;
}

export function computePointVisibility(shadowMaps: ShadowMaps, points: Points): Visibility {
  return { key: sampleLights(shadowMaps.key, points), ambient: sampleLights(shadowMaps.ambient, points) };
}

export function computeSurfaceVisibility(shadowMaps: ShadowMaps, surface: Surface): Visibility {
  const { coarseMesh } = surface;
  if (!coarseMesh) return computePointVisibility(shadowMaps, surface);
  const { key, ambient } = computePointVisibility(shadowMaps, {
    positions: selectCoarseVectors(coarseMesh, surface.positions),
    normals: selectCoarseVectors(coarseMesh, surface.normals),
  });
  return { key: refineValues(coarseMesh, key), ambient: refineValues(coarseMesh, ambient) };
}

function mixValues(from: Float32Array, to: Float32Array, progress: number): Float32Array {
  const mixed = new Float32Array(from.length);
  for (let index = 0; index < from.length; index++)
    mixed[index] = from[index] + (to[index] - from[index]) * progress;
  return mixed;
}

export function mixVisibility(from: Visibility, to: Visibility, progress: number): Visibility {
  return {
    key: mixValues(from.key, to.key, progress),
    ambient: mixValues(from.ambient, to.ambient, progress),
  };
}
