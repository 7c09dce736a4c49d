import { join } from 'node:path';

import type { Athlete } from '../mesh/athlete';
import { loadMesh, readAttribute, readIndices } from '../mesh/glb';
import { createFigureMaterial } from '../render/material';
import { computeNormals, type Surface } from '../render/surface';

export type Sex = 'f' | 'm';

/**
 * The body fat, on the DXA scale of the app's equations, that each shape of a mesh stands for. The shapes'
 * own names are nominal and lower. In order: body_fat_12, body_fat_18, the base mesh and body_fat_32.
 */
const SHAPE_BODY_FATS: Record<Sex, number[]> = { m: [14, 20, 26, 33], f: [22, 27, 33, 40] };
const MESH_FILE_NAMES: Record<Sex, string> = { m: 'body-male.glb', f: 'body-female.glb' };
/** At the thickest point of a trained muscle. Set by eye, for a gain of a few kg. */
const MUSCLE_THICKNESS_METRES: Record<Sex, number> = { m: 0.008, f: 0.005 };
const UNCHANGED_MUSCLES = ['abs', 'obliques', 'lower_back', 'adductors', 'tibialis'];
const SMOOTHING_PASS_COUNT = 12;

export interface BodyMesh {
  sex: Sex;
  /** Vertex positions for each entry of SHAPE_BODY_FATS. */
  shapes: Float32Array[];
  indices: Uint32Array;
  garmentDistance: Float32Array;
  /** From 0 to 1: how much each vertex grows with training. */
  growth: Float32Array;
  athlete: Athlete;
}

/** The athlete supplies the muscle masks: all three meshes have the same topology. */
export async function loadBodyMesh(meshDirectory: string, sex: Sex, athlete: Athlete): Promise<BodyMesh> {
  const { geometry } = await loadMesh(join(meshDirectory, MESH_FILE_NAMES[sex]));
  const base = readAttribute(geometry, 'position');
  const [fat32, fat18, fat12] = (geometry.morphAttributes.position ?? []).map(({ array }) =>
    base.map((value, offset) => value + array[offset]),
  );
  return {
    sex,
    shapes: [fat12, fat18, base, fat32],
    indices: readIndices(geometry),
    garmentDistance: readAttribute(geometry, '_shorts'),
    growth: computeGrowth(athlete),
    athlete,
  };
}

export function createBodySurface(mesh: BodyMesh, bodyFat: number, isTrained: boolean): Surface {
  const { indices, garmentDistance, growth, sex } = mesh;
  let positions = interpolateShapes(mesh, bodyFat);
  if (isTrained) {
    const normals = computeNormals(positions, indices);
    const getThickness = (offset: number) => MUSCLE_THICKNESS_METRES[sex] * growth[Math.floor(offset / 3)];
    positions = positions.map((value, offset) => value + normals[offset] * getThickness(offset));
  }
  return {
    positions,
    normals: computeNormals(positions, indices),
    indices,
    material: createFigureMaterial({
      garmentDistance,
      relief: isTrained ? computeRelief(mesh, bodyFat) : undefined,
    }),
    coarseMesh: mesh.athlete.coarseMesh,
    castsShadow: true,
  };
}

/** The grooves between muscles fade as body fat rises, and are gone at the last shape. */
function computeRelief({ sex, athlete }: BodyMesh, bodyFat: number): Float32Array {
  const [leanest, , , fattest] = SHAPE_BODY_FATS[sex];
  const depth = Math.max(0, (fattest - bodyFat) / (fattest - leanest));
  return athlete.relief.map((relief) => 1 - depth * (1 - relief));
}

/** Extrapolates above the last shape. */
function interpolateShapes({ sex, shapes }: BodyMesh, bodyFat: number): Float32Array {
  const bodyFats = SHAPE_BODY_FATS[sex];
  const index = bodyFats.slice(1, -1).filter((shapeBodyFat) => shapeBodyFat < bodyFat).length;
  const progress = (bodyFat - bodyFats[index]) / (bodyFats[index + 1] - bodyFats[index]);
  return shapes[index].map((value, offset) => value + (shapes[index + 1][offset] - value) * progress);
}

function computeGrowth({ muscleMasks, indices, relief }: Athlete): Float32Array {
  const masks = [...muscleMasks]
    .filter(([name]) => !UNCHANGED_MUSCLES.includes(name))
    .map(([, mask]) => mask);
  let growth = relief.map((value, vertex) => value * Math.max(...masks.map((mask) => mask[vertex])));
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) growth = averageOverTriangles(growth, indices);
  return growth;
}

function averageOverTriangles(values: Float32Array, indices: Uint32Array) {
  const totals = new Float32Array(values.length);
  const counts = new Float32Array(values.length);
  for (let offset = 0; offset < indices.length; offset += 3) {
    const triangle = indices.subarray(offset, offset + 3);
    const mean = (values[triangle[0]] + values[triangle[1]] + values[triangle[2]]) / 3;
    for (const vertex of triangle) {
      totals[vertex] += mean;
      counts[vertex] += 1;
    }
  }
  return totals.map((total, vertex) => total / counts[vertex]);
}
