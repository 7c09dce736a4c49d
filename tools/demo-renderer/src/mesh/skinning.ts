import { Matrix4, Quaternion, Vector3 } from 'three';

import { transformPoint, type Transform } from '../pose/rotation';
import { INFLUENCE_COUNT, type Athlete } from './athlete';

// Dual quaternions keep the volume at a joint but bulge; linear blending does the opposite.
const DUAL_QUATERNION_SHARE = 0.75;

type Skin = Pick<Athlete, 'positions' | 'boneIndices' | 'boneWeights'>;

function packTransforms(transforms: Transform[]) {
  const dualQuaternions = new Float64Array(transforms.length * 8);
  const matrices = new Float64Array(transforms.length * 16);
  transforms.forEach((transform, bone) => {
    const translation = transformPoint(transform, new Vector3());
    const dual = new Quaternion(translation.x / 2, translation.y / 2, translation.z / 2, 0).multiply(
      transform.rotation,
    );
    dualQuaternions.set([...transform.rotation.toArray(), ...dual.toArray()], bone * 8);
    matrices.set(
      new Matrix4().makeRotationFromQuaternion(transform.rotation).setPosition(translation).elements,
      bone * 16,
    );
  });
  return { dualQuaternions, matrices };
}

export function skinPositions(
  { positions, boneIndices, boneWeights }: Skin,
  transforms: Transform[],
): Float32Array {
  const { dualQuaternions, matrices } = packTransforms(transforms);
  const skinned = new Float32Array(positions.length);
  const blend = new Float64Array(8);
  const linear = new Float64Array(3);
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const x = positions[vertex * 3];
    const y = positions[vertex * 3 + 1];
    const z = positions[vertex * 3 + 2];
    for (let index = 0; index < 8; index++) blend[index] = 0;
    for (let axis = 0; axis < 3; axis++) linear[axis] = 0;
    for (let slot = vertex * INFLUENCE_COUNT; slot < (vertex + 1) * INFLUENCE_COUNT; slot++) {
      const weight = boneWeights[slot];
      if (weight === 0) break;
      const bone = boneIndices[slot];
      // q and -q are the same rotation: take the one on the side of the blend so far.
      let alignment = 0;
      for (let index = 0; index < 4; index++) alignment += blend[index] * dualQuaternions[bone * 8 + index];
      const signedWeight = alignment < 0 ? -weight : weight;
      for (let index = 0; index < 8; index++)
        blend[index] += signedWeight * dualQuaternions[bone * 8 + index];
      for (let axis = 0, row = bone * 16; axis < 3; axis++, row++) {
        linear[axis] +=
          weight * (matrices[row] * x + matrices[row + 4] * y + matrices[row + 8] * z + matrices[row + 12]);
      }
    }

    // p' = p + 2 (r × (r × p + w p + d) + w d - dw r) / |q|², for real part (r, w) and dual part (d, dw).
    const rX = blend[0];
    const rY = blend[1];
    const rZ = blend[2];
    const w = blend[3];
    const scale = 2 / (rX * rX + rY * rY + rZ * rZ + w * w);
    const innerX = rY * z - rZ * y + w * x + blend[4];
    const innerY = rZ * x - rX * z + w * y + blend[5];
    const innerZ = rX * y - rY * x + w * z + blend[6];
    const dualX = x + scale * (rY * innerZ - rZ * innerY + w * blend[4] - blend[7] * rX);
    const dualY = y + scale * (rZ * innerX - rX * innerZ + w * blend[5] - blend[7] * rY);
    const dualZ = z + scale * (rX * innerY - rY * innerX + w * blend[6] - blend[7] * rZ);
    skinned[vertex * 3] = linear[0] + (dualX - linear[0]) * DUAL_QUATERNION_SHARE;
    skinned[vertex * 3 + 1] = linear[1] + (dualY - linear[1]) * DUAL_QUATERNION_SHARE;
    skinned[vertex * 3 + 2] = linear[2] + (dualZ - linear[2]) * DUAL_QUATERNION_SHARE;
  }
  return skinned;
}
