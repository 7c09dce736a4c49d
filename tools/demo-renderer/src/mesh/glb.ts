import { readFile } from 'node:fs/promises';

import { Mesh, type BufferGeometry } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

/** Loads the one mesh of a binary glTF file. The loader lower-cases the names of custom attributes. */
export async function loadMesh(path: string): Promise<Mesh> {
  const { scene } = await new GLTFLoader().parseAsync(new Uint8Array(await readFile(path)).buffer, '');
  const mesh = scene.getObjectByProperty('isMesh', true);
  if (!(mesh instanceof Mesh)) throw new Error(`${path} contains no mesh`);
  return mesh;
}

export function readAttribute(geometry: BufferGeometry, name: string): Float32Array {
  if (!geometry.hasAttribute(name)) throw new Error(`The mesh has no attribute "${name}"`);
  return Float32Array.from(geometry.getAttribute(name).array);
}

export function readIndices(geometry: BufferGeometry): Uint32Array {
  if (!geometry.index) throw new Error('The mesh has no index buffer');
  return Uint32Array.from(geometry.index.array);
}
