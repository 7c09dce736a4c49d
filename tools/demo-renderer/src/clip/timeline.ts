import * as v from 'valibot';

import type { FramePose } from '../pose/body';
import { interpolatePoses } from '../pose/interpolation';
import { mirrorPose, parsePose } from '../pose/layers';
import type { Pose, PoseLayer } from '../pose/schema';
import { solvePose } from '../pose/solver';
import type { Demo } from './demo';

export const FRAME_RATE = 24;

const timingSchema = v.object({
  seconds: v.optional(v.pipe(v.number(), v.minValue(0.1), v.maxValue(6)), 1.25),
  pause: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(4)), 0),
  isWaypoint: v.optional(v.boolean(), false),
});

interface SolvedKeyframe extends v.InferOutput<typeof timingSchema> {
  pose: Pose;
}

export interface Timeline {
  /** Each distinct pose once, not yet solved. Neighbours in the list are neighbours in the movement. */
  poses: FramePose[];
  /** The index in `poses` of each keyframe. */
  keyframeIndices: number[];
  /** The index in `poses` of each video frame, starting with the poster. */
  frames: number[];
}

function solveKeyframes(demo: Demo): SolvedKeyframe[] {
  const layers: PoseLayer[] = [];
  return [demo.start, ...(demo.steps ?? []), demo.end].map(({ seconds, pause, isWaypoint, ...layer }) => {
    layers.push(layer);
    const pose = solvePose(parsePose(...layers));
    // The next keyframe starts its search from this solution.
    layers.push({ near: pose.near });
    return { pose, ...v.parse(timingSchema, { seconds, pause, isWaypoint }) };
  });
}

/** A cubic Hermite curve from 0 to 1 whose slope at each end is 1 at a waypoint and 0 at a stop. */
export function easeProgress(time: number, startsMoving: boolean, endsMoving: boolean): number {
  const startTerm = startsMoving ? time * (1 - time) ** 2 : 0;
  const endTerm = endsMoving ? time ** 2 * (time - 1) : 0;
  return time ** 2 * (3 - 2 * time) + startTerm + endTerm;
}

/** The keyframes in the order in which their poses are listed. */
function getPath(keyframes: SolvedKeyframe[], loop: Demo['loop']): SolvedKeyframe[] {
  if (loop !== 'alternate') return keyframes;
  const mirrored = keyframes.slice(1).map((keyframe) => ({ ...keyframe, pose: mirrorPose(keyframe.pose) }));
  const path = [...mirrored.reverse(), ...keyframes];
  // The mirrored half is listed backwards, so each of its durations belongs to the next keyframe.
  return path.map((keyframe, index) =>
    index > 0 && index <= mirrored.length ? { ...keyframe, seconds: path[index - 1].seconds } : keyframe,
  );
}

export function createTimeline(demo: Demo): Timeline {
  const keyframes = solveKeyframes(demo);
  const path = getPath(keyframes, demo.loop);
  const poses: FramePose[] = [path[0].pose];
  const pathIndices = [0];
  for (const [index, to] of path.slice(1).entries()) {
    const from = path[index];
    const frameCount = Math.round(to.seconds * FRAME_RATE);
    for (let frame = 1; frame < frameCount; frame++) {
      poses.push(
        interpolatePoses(
          from.pose,
          to.pose,
          easeProgress(frame / frameCount, from.isWaypoint, to.isWaypoint),
        ),
      );
    }
    pathIndices.push(poses.push(to.pose) - 1);
  }

  const forwards = poses.map((_, index) => index);
  const order =
    demo.loop === 'restart' ? forwards.slice(0, -1) : [...forwards, ...forwards.slice(1, -1).reverse()];
  const pauses = new Map(pathIndices.map((poseIndex, index) => [poseIndex, path[index].pause]));
  const frames = order.flatMap((index) =>
    Array<number>(1 + Math.round((pauses.get(index) ?? 0) * FRAME_RATE)).fill(index),
  );

  const firstKeyframe = demo.loop === 'alternate' ? keyframes.length - 1 : 0;
  const keyframeIndices = pathIndices.slice(firstKeyframe, firstKeyframe + keyframes.length);
  const posterFrame = Math.max(0, frames.indexOf(keyframeIndices[demo.poster ?? keyframes.length - 1]));
  return { poses, keyframeIndices, frames: [...frames.slice(posterFrame), ...frames.slice(0, posterFrame)] };
}
