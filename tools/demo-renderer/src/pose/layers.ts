import * as v from 'valibot';

import { LANDMARK_NAMES, poseSchema } from './schema';
import type { ArmLayer, LandmarkName, LegLayer, Pose, PoseLayer, TrunkPose } from './schema';

const getLimbMode = (limb: ArmLayer | LegLayer) => ['at', 'aim', 'raise'].find((key) => key in limb);

/** A layer that switches between `at`, `aim` and `raise` replaces the limb; any other layer amends it. */
function mergeLimbs<Limb extends ArmLayer | LegLayer>(...limbs: (Limb | undefined)[]): Limb | undefined {
  return limbs.reduce((base, layer) => {
    if (!base || !layer) return layer ?? base;
    const [baseMode, mode] = [getLimbMode(base), getLimbMode(layer)];
    return baseMode && mode && mode !== baseMode ? layer : { ...base, ...layer };
  });
}

/** Later layers win. Limbs are merged field by field; `anchors` and `solve` are replaced whole. */
export function mergeLayers(...layers: PoseLayer[]): PoseLayer {
  return layers.reduce<PoseLayer>(
    (base, { arms, legs, ...layer }) => ({
      ...base,
      ...layer,
      leftArm: mergeLimbs(base.leftArm, arms, layer.leftArm),
      rightArm: mergeLimbs(base.rightArm, arms, layer.rightArm),
      leftLeg: mergeLimbs(base.leftLeg, legs, layer.leftLeg),
      rightLeg: mergeLimbs(base.rightLeg, legs, layer.rightLeg),
    }),
    {},
  );
}

export function parsePose(...layers: PoseLayer[]): Pose {
  const result = v.safeParse(poseSchema, mergeLayers(...layers));
  if (!result.success) throw new Error(`Invalid pose:\n${v.summarize(result.issues)}`);
  return result.output;
}

function getOppositeLandmark(name: LandmarkName): LandmarkName {
  const opposite = name.replace(/^left|^right/, (side) => (side === 'left' ? 'right' : 'left'));
  return LANDMARK_NAMES.find((candidate) => candidate === opposite) ?? name;
}

export function mirrorTrunkPose(pose: TrunkPose): TrunkPose {
  const [x, y, z] = pose.near;
  const { turn, sideBend, twist, neckTurn } = pose;
  return {
    ...pose,
    near: [-x, y, z],
    turn: -turn,
    sideBend: -sideBend,
    twist: -twist,
    neckTurn: -neckTurn,
  };
}

/** The same pose on the other side of the body. */
export function mirrorPose(pose: Pose): Pose {
  const anchors: Pose['anchors'] = {};
  for (const name of LANDMARK_NAMES) {
    const anchor = pose.anchors[name];
    if (anchor) anchors[getOppositeLandmark(name)] = { ...anchor, x: anchor.x && -anchor.x };
  }
  return {
    ...mirrorTrunkPose(pose),
    anchors,
    leftArm: pose.rightArm,
    rightArm: pose.leftArm,
    leftLeg: pose.rightLeg,
    rightLeg: pose.leftLeg,
  };
}
