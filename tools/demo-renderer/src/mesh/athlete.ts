import { SkinnedMesh, Vector3, type BufferGeometry } from 'three';
import * as v from 'valibot';

import { toVector } from '../pose/rotation';
import { pointSchema } from '../pose/schema';
import { createFigureMaterial, type Material } from '../render/material';
import { createCoarseMesh, type CoarseMesh } from './coarse-mesh';
import { loadMesh, readAttribute, readIndices } from './glb';

export const INFLUENCE_COUNT = 8;
const SECONDARY_TINT = 0.42;
const CORE_MUSCLES = ['abs', 'obliques', 'lower_back'];

export interface RestBone {
  name: string;
  head: Vector3;
  tail: Vector3;
}

export interface Athlete {
  positions: Float32Array;
  indices: Uint32Array;
  coarseMesh: CoarseMesh;
  bones: RestBone[];
  /** `INFLUENCE_COUNT` entries per vertex, by descending weight. */
  boneIndices: Uint8Array;
  boneWeights: Float32Array;
  garmentDistance: Float32Array;
  relief: Float32Array;
  muscleMasks: Map<string, Float32Array>;
}

export interface WorkedMuscles {
  primaryMuscles: readonly string[];
  secondaryMuscles: readonly string[];
}

const boneExtrasSchema = v.object({ name: v.string(), tail: pointSchema });
const meshExtrasSchema = v.object({ muscleNames: v.array(v.string()) });

function readInfluences(geometry: BufferGeometry) {
  const firstBones = readAttribute(geometry, 'skinIndex');
  const firstWeights = readAttribute(geometry, 'skinWeight');
  const lastBones = readAttribute(geometry, 'joints_1');
  const lastWeights = readAttribute(geometry, 'weights_1');
  const boneIndices = new Uint8Array(firstBones.length * 2);
  const boneWeights = new Float32Array(firstBones.length * 2);
  for (let offset = 0; offset < firstBones.length; offset += 4) {
    // GLTFLoader normalises the first four weights as if they were the only ones.
    const firstTotal =
      1 - lastWeights[offset] - lastWeights[offset + 1] - lastWeights[offset + 2] - lastWeights[offset + 3];
    for (let slot = 0; slot < 4; slot++) {
      boneIndices[offset * 2 + slot] = firstBones[offset + slot];
      boneWeights[offset * 2 + slot] = firstWeights[offset + slot] * firstTotal;
      boneIndices[offset * 2 + slot + 4] = lastBones[offset + slot];
      boneWeights[offset * 2 + slot + 4] = lastWeights[offset + slot];
    }
  }
  return { boneIndices, boneWeights };
}

/** Masks are packed four to an attribute, as bytes. */
function readMuscleMask(geometry: BufferGeometry, muscleIndex: number): Float32Array {
  const attribute = geometry.getAttribute(`_muscles_${Math.floor(muscleIndex / 4)}`);
  return new Float32Array(attribute.count).map((_, vertex) =>
    attribute.getComponent(vertex, muscleIndex % 4),
  );
}

export async function loadAthlete(path: string): Promise<Athlete> {
  const mesh = await loadMesh(path);
  if (!(mesh instanceof SkinnedMesh)) throw new Error(`The mesh in ${path} has no skeleton`);
  const geometry: BufferGeometry = mesh.geometry;
  const positions = readAttribute(geometry, 'position');
  const indices = readIndices(geometry);
  const { muscleNames } = v.parse(meshExtrasSchema, mesh.userData);
  return {
    positions,
    indices,
    coarseMesh: createCoarseMesh(indices, positions.length / 3),
    bones: mesh.skeleton.bones.map((bone) => {
      const { name, tail } = v.parse(boneExtrasSchema, bone.userData);
      return { name, head: bone.getWorldPosition(new Vector3()), tail: toVector(tail) };
    }),
    ...readInfluences(geometry),
    garmentDistance: readAttribute(geometry, '_shorts'),
    relief: readAttribute(geometry, '_relief'),
    muscleMasks: new Map(muscleNames.map((name, index) => [name, readMuscleMask(geometry, index)])),
  };
}

export function createAthleteMaterial(
  athlete: Athlete,
  muscles: WorkedMuscles,
  workingSide?: 'left' | 'right',
): Material {
  const tint = new Float32Array(athlete.relief.length);
  const addTint = (name: string, strength: number) => {
    const mask = athlete.muscleMasks.get(name);
    if (!mask) throw new Error(`The mesh has no mask for muscle "${name}"`);
    const tintsBothSides = !workingSide || CORE_MUSCLES.includes(name);
    mask.forEach((weight, vertex) => {
      const side = athlete.positions[vertex * 3] > 0 ? 'left' : 'right';
      if (tintsBothSides || side === workingSide)
        tint[vertex] = Math.min(1, tint[vertex] + weight * strength);
    });
  };
  for (const name of muscles.primaryMuscles) addTint(name, 1);
  for (const name of muscles.secondaryMuscles) addTint(name, SECONDARY_TINT);
  return createFigureMaterial({ garmentDistance: athlete.garmentDistance, relief: athlete.relief, tint });
}
