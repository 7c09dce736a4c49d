import type { Quaternion } from 'three';

import { NECK_BONES, REST, SPINE_BONES, type ChainBone } from './anatomy';
import { composeRotations, createChildTransform, rotateX, rotateY, rotateZ, toVector } from './rotation';
import type { Transform } from './rotation';
import type { TrunkPose } from './schema';

export interface Trunk {
  pelvis: Transform;
  /** In the order of `SPINE_BONES`. */
  spine: Transform[];
  /** In the order of `NECK_BONES`. */
  neck: Transform[];
  chest: Transform;
  head: Transform;
}

function bendChain(root: Transform, bones: ChainBone[], getBend: (share: number) => Quaternion) {
  let parent = root;
  return bones.map(({ pivot, share }) => {
    parent = createChildTransform(parent, pivot, getBend(share));
    return parent;
  });
}

export function poseTrunk(pose: TrunkPose): Trunk {
  const pelvis = {
    rotation: composeRotations(rotateX(pose.pitch), rotateY(pose.turn)),
    pivot: REST.pelvis,
    position: toVector(pose.near),
  };
  const spine = bendChain(pelvis, SPINE_BONES, (share) =>
    composeRotations(
      rotateX(pose.spine * share),
      rotateZ(-pose.sideBend * share),
      rotateY(pose.twist * share),
    ),
  );
  const chest = spine[spine.length - 1];
  const neck = bendChain(chest, NECK_BONES, (share) =>
    composeRotations(rotateY(pose.neckTurn * share), rotateX(pose.neck * share)),
  );
  return { pelvis, spine, neck, chest, head: neck[neck.length - 1] };
}
