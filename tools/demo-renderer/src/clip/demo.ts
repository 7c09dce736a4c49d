import { mergeLayers } from '../pose/layers';
import type { PoseLayer } from '../pose/schema';
import type { Shape } from '../props/shapes';
import type { ViewAngles } from '../render/camera';

/** Holds only what changes from the previous keyframe. The three timing fields are not inherited. */
export interface Keyframe extends PoseLayer {
  /** Duration of the movement that arrives at this keyframe. */
  seconds?: number;
  /** Seconds spent still at this keyframe. */
  pause?: number;
  /** The movement passes through this keyframe without slowing down. */
  isWaypoint?: boolean;
}

export interface Demo {
  camera: ViewAngles;
  props?: Shape[];
  /** Tints the muscles of this side only, except those of the core. */
  workingSide?: 'left' | 'right';
  start: Keyframe;
  /** Keyframes between `start` and `end`. */
  steps?: Keyframe[];
  end: Keyframe;
  /**
   * - `reverse` (default) plays the keyframes forwards, then backwards.
   * - `alternate` does that on one side of the body, then on the other.
   * - `restart` cuts from `end` to `start`, which must look the same, as after a full circle.
   */
  loop?: 'reverse' | 'alternate' | 'restart';
  /** Index of the keyframe that the poster shows and the clip opens on; `end` by default. */
  poster?: number;
}

/** A variation: `start` and `end` are merged into those of `base`, and other fields replace the base's. */
export function extendDemo(base: Demo, variation: Partial<Demo>): Demo {
  return {
    ...base,
    ...variation,
    start: mergeLayers(base.start, variation.start ?? {}),
    end: mergeLayers(base.end, variation.end ?? {}),
  };
}
