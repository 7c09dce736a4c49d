import { blendArms, poseArm, type PosedArm } from './arm';
import { mirrorTrunkPose } from './layers';
import { blendLegs, poseLeg, type PosedLeg } from './leg';
import type { Arm, Leg, TrunkPose } from './schema';
import { poseTrunk, type Trunk } from './trunk';

/** A limb between two keyframes that describe it in different ways, such as pinned and then free. */
export interface LimbBlend<Limb> {
  from: Limb;
  to: Limb;
  progress: number;
}

/** A keyframe, or a pose between two keyframes. */
export interface FramePose extends TrunkPose {
  leftArm: Arm | LimbBlend<Arm>;
  rightArm: Arm | LimbBlend<Arm>;
  leftLeg: Leg | LimbBlend<Leg>;
  rightLeg: Leg | LimbBlend<Leg>;
}

export interface BodySide {
  trunk: Trunk;
  arm: PosedArm;
  leg: PosedLeg;
}

/** `right` is posed as the left side of the mirror image: negate its x to get world coordinates. */
export interface Body {
  left: BodySide;
  right: BodySide;
}

function poseSide(pose: TrunkPose, arm: FramePose['leftArm'], leg: FramePose['leftLeg']): BodySide {
  const trunk = poseTrunk(pose);
  return {
    trunk,
    arm:
      'progress' in arm
        ? blendArms(poseArm(arm.from, pose, trunk), poseArm(arm.to, pose, trunk), arm.progress)
        : poseArm(arm, pose, trunk),
    leg:
      'progress' in leg
        ? blendLegs(poseLeg(leg.from, trunk), poseLeg(leg.to, trunk), leg.progress)
        : poseLeg(leg, trunk),
  };
}

/** Poses the body with its pelvis exactly at `pose.near`; `solvePose` finds where that should be. */
export function poseBody(pose: FramePose): Body {
  return {
    left: poseSide(pose, pose.leftArm, pose.leftLeg),
    right: poseSide(mirrorTrunkPose(pose), pose.rightArm, pose.rightLeg),
  };
}
