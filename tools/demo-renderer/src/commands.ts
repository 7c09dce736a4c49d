import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { EXERCISES, getExercise } from '@aplomb/catalog';

import { renderClip, renderPreview, renderStill, renderThumbnail } from './clip/render-clip';
import { getDemo } from './demos';
import { STILLS } from './demos/stills';
import type { Athlete } from './mesh/athlete';
import { PREVIEW_SIZE, writeContactSheet, writePoster, writeStill, writeThumbnail } from './output/images';
import { hashDemo, readManifest, updateManifest } from './output/manifest';
import { createMediaIndex } from './output/media-index';
import { DEMO_DIRECTORY, STILL_DIRECTORY } from './output/paths';
import { writeVideo } from './output/video';

const PREVIEWS_PER_SHEET = 10;

/** The exercises whose pose or muscles differ from what their clip was rendered from. */
export function listChangedIds(): string[] {
  const manifest = readManifest();
  return EXERCISES.filter(
    (exercise) => manifest[exercise.id] !== hashDemo(getDemo(exercise.id), exercise),
  ).map((exercise) => exercise.id);
}

/** Returns the ids that failed a check; their files are left as they were. */
export async function writeClips(athlete: Athlete, ids: string[]): Promise<string[]> {
  await mkdir(DEMO_DIRECTORY, { recursive: true });
  const failedIds: string[] = [];
  for (const [index, id] of ids.entries()) {
    const [demo, exercise] = [getDemo(id), getExercise(id)];
    const { images, violations } = renderClip(athlete, exercise, demo);
    const failures = violations.map((violation) => violation.message).join(', ');
    console.log(
      `[${index + 1}/${ids.length}] ${id}: ${failures ? `FAILED: ${failures}` : `${images.length} frames`}`,
    );
    if (failures) {
      failedIds.push(id);
      continue;
    }
    await writeVideo(join(DEMO_DIRECTORY, `${id}.mp4`), images);
    await writePoster(join(DEMO_DIRECTORY, `${id}.webp`), images[0]);
    await writeThumbnail(
      join(DEMO_DIRECTORY, `${id}-thumbnail.webp`),
      renderThumbnail(athlete, exercise, demo),
    );
    updateManifest(id, hashDemo(demo, exercise));
    await writeFile(join(DEMO_DIRECTORY, 'index.ts'), createMediaIndex(Object.keys(readManifest())));
  }
  return failedIds;
}

export async function writePreviews(athlete: Athlete, ids: string[], outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (let offset = 0; offset < ids.length; offset += PREVIEWS_PER_SHEET) {
    const previews = ids
      .slice(offset, offset + PREVIEWS_PER_SHEET)
      .map((id) => ({ id, ...renderPreview(athlete, getExercise(id), getDemo(id), PREVIEW_SIZE) }));
    const path = join(outputDirectory, `sheet-${offset / PREVIEWS_PER_SHEET + 1}.png`);
    await writeContactSheet(path, previews);
    console.log(path);
    for (const { id, violations } of previews) {
      for (const { message } of violations) console.log(`  ${id}: ${message}`);
    }
  }
}

export async function writeStills(athlete: Athlete): Promise<void> {
  await mkdir(STILL_DIRECTORY, { recursive: true });
  for (const [name, still] of Object.entries(STILLS)) {
    const path = join(STILL_DIRECTORY, `${name}.webp`);
    await writeStill(path, renderStill(athlete, still, still.demo, still.size));
    console.log(path);
  }
}
