import type { Athlete, WorkedMuscles } from '../mesh/athlete';
import { keepWorstViolations, type Violation } from '../pose/pose-checks';
import { fitCamera, getBounds, type ImageSize } from '../render/camera';
import { SceneRenderer, mixLighting, type RgbaImage, type SceneLighting } from '../render/scene-renderer';
import type { Demo } from './demo';
import { stageFrames, type StagedFrame } from './stage';
import { createTimeline } from './timeline';

export interface RenderedFrames {
  images: RgbaImage[];
  violations: Violation[];
}

const CLIP_SIZE = { width: 720, height: 540 };
const THUMBNAIL_SIZE = { width: 288, height: 216 };
const PREVIEW_QUALITY = 0.3;
const PREVIEW_CHECK_INTERVAL = 4;
const STILL_QUALITY = 5;
// Shadows cost more than everything else together, so they are interpolated in between.
const LIGHTING_INTERVAL = 3;

function createRenderer(demo: Demo, frames: StagedFrame[], size: ImageSize, quality: number): SceneRenderer {
  const subject = [...new Set(frames.flatMap((frame) => frame.subject))];
  return new SceneRenderer(fitCamera(subject, demo.camera, size), {
    floorBounds: getBounds(subject),
    quality,
  });
}

const collectViolations = (frames: StagedFrame[]) =>
  keepWorstViolations(frames.flatMap((frame) => frame.violations));

/** Every frame of the loop, starting with the poster. A pose that recurs is rendered once. */
export function renderClip(athlete: Athlete, muscles: WorkedMuscles, demo: Demo): RenderedFrames {
  const timeline = createTimeline(demo);
  const frames = stageFrames(athlete, muscles, demo, timeline.poses);
  const renderer = createRenderer(demo, frames, CLIP_SIZE, 1);
  const lightings = new Map<number, SceneLighting>();
  const getLighting = (index: number) => {
    const lighting = lightings.get(index) ?? renderer.computeLighting(frames[index].surfaces);
    lightings.set(index, lighting);
    return lighting;
  };
  const images = frames.map(({ surfaces }, index) => {
    const previous = index - (index % LIGHTING_INTERVAL);
    const next = Math.min(previous + LIGHTING_INTERVAL, frames.length - 1);
    const progress = index === previous ? 0 : (index - previous) / (next - previous);
    return renderer.renderImage(surfaces, mixLighting(getLighting(previous), getLighting(next), progress));
  });
  return { images: timeline.frames.map((index) => images[index]), violations: collectViolations(frames) };
}

/** The start, middle and end of the movement, with the checks of a sample of its frames. */
export function renderPreview(
  athlete: Athlete,
  muscles: WorkedMuscles,
  demo: Demo,
  size: ImageSize,
): RenderedFrames {
  const { poses, keyframeIndices } = createTimeline(demo);
  const first = keyframeIndices[0];
  const last = keyframeIndices[keyframeIndices.length - 1];
  const middle =
    keyframeIndices.length > 2
      ? keyframeIndices[Math.floor(keyframeIndices.length / 2)]
      : Math.round((first + last) / 2);
  const otherPoses = poses.filter((_, index) => index >= first && index % PREVIEW_CHECK_INTERVAL === 0);
  const frames = stageFrames(athlete, muscles, demo, [
    poses[first],
    poses[middle],
    poses[last],
    ...otherPoses,
  ]);
  const renderer = createRenderer(demo, frames, size, PREVIEW_QUALITY);
  return {
    images: frames.slice(0, 3).map(({ surfaces }) => renderer.renderImage(surfaces)),
    violations: collectViolations(frames),
  };
}

function stagePosterFrame(athlete: Athlete, muscles: WorkedMuscles, demo: Demo): StagedFrame {
  const { poses, frames } = createTimeline(demo);
  return stageFrames(athlete, muscles, demo, [poses[frames[0]]])[0];
}

/** The poster pose on a transparent background, framed on the figure alone so that it reads in a list row. */
export function renderThumbnail(athlete: Athlete, muscles: WorkedMuscles, demo: Demo): RgbaImage {
  const { surfaces } = stagePosterFrame(athlete, muscles, demo);
  const camera = fitCamera([surfaces[0].positions], demo.camera, THUMBNAIL_SIZE, 0.06);
  return new SceneRenderer(camera, { quality: 1 }).renderImage(surfaces);
}

/** The poster pose on a transparent square of `side` pixels. */
export function renderStill(athlete: Athlete, muscles: WorkedMuscles, demo: Demo, side: number): RgbaImage {
  const { surfaces } = stagePosterFrame(athlete, muscles, demo);
  const positionArrays = surfaces.map((surface) => surface.positions);
  const camera = fitCamera(positionArrays, demo.camera, { width: side, height: side }, 0.005);
  return new SceneRenderer(camera, { quality: STILL_QUALITY }).renderImage(surfaces);
}
