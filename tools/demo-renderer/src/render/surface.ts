import type { CoarseMesh } from '../mesh/coarse-mesh';
import type { Material } from './material';

/** A triangle mesh in world space, with counter-clockwise front faces. */
export interface Surface {
  positions: Float32Array;
  normals: Float32Array;
  indices: Uint32Array;
  material: Material;
  castsShadow: boolean;
  /** When present, shadows are computed on this subset of the vertices and interpolated. */
  coarseMesh?: CoarseMesh;
}

export function computeNormals(positions: Float32Array, indices: Uint32Array): Float32Array {
  const normals = new Float32Array(positions.length);
  for (let index = 0; index < indices.length; index += 3) {
    const a = indices[index] * 3;
    const b = indices[index + 1] * 3;
    const c = indices[index + 2] * 3;
    const abX = positions[b] - positions[a];
    const abY = positions[b + 1] - positions[a + 1];
    const abZ = positions[b + 2] - positions[a + 2];
    const acX = positions[c] - positions[a];
    const acY = positions[c + 1] - positions[a + 1];
    const acZ = positions[c + 2] - positions[a + 2];
    for (let corner = 0; corner < 3; corner++) {
      const offset = indices[index + corner] * 3;
      normals[offset] += abY * acZ - abZ * acY;
      normals[offset + 1] += abZ * acX - abX * acZ;
      normals[offset + 2] += abX * acY - abY * acX;
    }
  }
  for (let offset = 0; offset < normals.length; offset += 3) {
    const length = Math.sqrt(normals[offset] ** 2 + normals[offset + 1] ** 2 + normals[offset + 2] ** 2) || 1;
    for (let axis = 0; axis < 3; axis++) normals[offset + axis] /= length;
  }
  return normals;
}
