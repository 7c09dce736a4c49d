import { toWorldDirection, type Camera } from './camera';
import { getKeyDirection, type Visibility } from './lighting';
import type { Surface } from './surface';

/** Per-vertex sRGB colours from 0 to 255. */
export interface VertexColors {
  base: Uint8Array;
  garment?: { colors: Uint8Array; distance: Float32Array };
}

const GAMMA_TABLE_SIZE = 16384;
const GAMMA_TABLE = Uint8Array.from({ length: GAMMA_TABLE_SIZE + 1 }, (_, index) =>
  Math.round(255 * (index / GAMMA_TABLE_SIZE) ** (1 / 2.2)),
);

function encodeColors(albedo: Float32Array, diffuse: Float32Array, sheen: Float32Array, gloss: number) {
  const colors = new Uint8Array(albedo.length);
  for (let vertex = 0; vertex < diffuse.length; vertex++) {
    for (let offset = vertex * 3; offset < vertex * 3 + 3; offset++) {
      const linear = albedo[offset] * diffuse[vertex] + sheen[vertex] * gloss;
      colors[offset] = GAMMA_TABLE[Math.floor(Math.min(1, linear) * GAMMA_TABLE_SIZE)];
    }
  }
  return colors;
}

/** A soft key light, an occluded sky with a fill light, a rim light and a weak specular highlight. */
export function shadeSurface(
  { normals, material }: Surface,
  visibility: Visibility,
  camera: Camera,
): VertexColors {
  const key = getKeyDirection(camera);
  const fill = toWorldDirection(camera, 0.6, -0.05, 0.8);
  const rim = toWorldDirection(camera, 0.65, 0.4, -0.65);
  const halfway = key.clone().add(camera.back).normalize();
  const { relief, garment } = material;
  const diffuse = new Float32Array(normals.length / 3);
  const sheen = new Float32Array(diffuse.length);
  for (let vertex = 0; vertex < diffuse.length; vertex++) {
    const x = normals[vertex * 3];
    const y = normals[vertex * 3 + 1];
    const z = normals[vertex * 3 + 2];
    const keyLight = Math.max(0, (x * key.x + y * key.y + z * key.z + 0.08) / 1.08) * visibility.key[vertex];
    const fillLight = Math.max(0, x * fill.x + y * fill.y + z * fill.z);
    const rimLight = Math.max(0, x * rim.x + y * rim.y + z * rim.z);
    const ambient = visibility.ambient[vertex] * visibility.ambient[vertex];
    const light =
      1.04 * keyLight * Math.sqrt(Math.sqrt(keyLight)) +
      0.045 +
      ambient * (0.085 + 0.2 * fillLight * fillLight + 0.8 * rimLight * rimLight);
    diffuse[vertex] = light * (relief ? 0.62 + 0.38 * relief[vertex] : 1);
    const alignment = Math.max(0, x * halfway.x + y * halfway.y + z * halfway.z);
    sheen[vertex] = alignment > 0.8 ? alignment ** 28 * visibility.key[vertex] : 0;
  }
  return {
    base: encodeColors(material.albedo, diffuse, sheen, relief ? 0.075 : 0.015),
    garment: garment && {
      colors: encodeColors(garment.albedo, diffuse, sheen, 0.008),
      distance: garment.distance,
    },
  };
}
