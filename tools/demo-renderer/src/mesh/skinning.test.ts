import { Vector3 } from 'three';
import { describe, expect, it } from 'vitest';

import { rotateZ, type Transform } from '../pose/rotation';
import { skinPositions } from './skinning';

const createTransform = (degrees: number, position = new Vector3()): Transform => ({
  rotation: rotateZ(degrees),
  pivot: new Vector3(),
  position,
});

/** Skins the vertex (1, 0, 0), weighted equally to each transform. */
function skinVertex(transforms: Transform[]): Vector3 {
  const skin = {
    positions: Float32Array.of(1, 0, 0),
    boneIndices: new Uint8Array(8).map((_, slot) => slot),
    boneWeights: new Float32Array(8).fill(1 / transforms.length, 0, transforms.length),
  };
  return new Vector3().fromArray(skinPositions(skin, transforms));
}

describe('skinPositions', () => {
  it('moves a vertex rigidly with its only bone', () => {
    const vertex = skinVertex([createTransform(90, new Vector3(0, 0, 2))]);

    expect(vertex.distanceTo(new Vector3(0, 1, 2))).toBeLessThan(1e-6);
  });

  it('keeps most of the volume at a joint bent by 90 degrees', () => {
    // Linear blending alone would shrink the radius to 0.707.
    expect(skinVertex([createTransform(0), createTransform(90)]).length()).toBeCloseTo(0.927, 3);
  });

  it('blends the short way between quaternions of opposite sign', () => {
    expect(skinVertex([createTransform(10), createTransform(350)]).x).toBeGreaterThan(0.99);
  });
});
