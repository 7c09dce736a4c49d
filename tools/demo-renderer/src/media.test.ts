import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { EXERCISES } from '@aplomb/catalog';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { listChangedIds } from './commands';
import { STILLS } from './demos/stills';
import { createMediaIndex } from './output/media-index';
import { DEMO_DIRECTORY, STILL_DIRECTORY } from './output/paths';

const ids = EXERCISES.map((exercise) => exercise.id);
const readMedia = (fileName: string) => readFileSync(join(DEMO_DIRECTORY, fileName));

describe('committed media', () => {
  it('has a clip, a poster and a thumbnail for every exercise, and nothing else', () => {
    const expected = EXERCISES.flatMap(({ id, demoAsset }) => [
      demoAsset,
      `${id}.webp`,
      `${id}-thumbnail.webp`,
    ]);

    expect(readdirSync(DEMO_DIRECTORY).sort()).toEqual([...expected, 'index.ts'].sort());
  });

  it('lists every exercise in the index that the app imports', () => {
    expect(readMedia('index.ts').toString()).toBe(createMediaIndex(ids));
  });

  it('was rendered from the current poses and muscles', () => {
    expect(listChangedIds()).toEqual([]);
  });

  it('shares no clip between two exercises', () => {
    const clips = new Set(ids.map((id) => readMedia(`${id}.mp4`).toString('base64')));

    expect(clips.size).toBe(ids.length);
  });

  it('gives every clip an H.264 track and no audio track', () => {
    const invalidIds = ids.filter((id) => {
      const clip = readMedia(`${id}.mp4`);
      const header = clip.subarray(0, clip.indexOf('mdat'));
      return !header.includes('avcC') || header.includes('soun');
    });

    expect(invalidIds).toEqual([]);
  });

  it('gives every poster the size of the clips', async () => {
    const posters = await Promise.all(ids.map((id) => sharp(readMedia(`${id}.webp`)).metadata()));

    expect(new Set(posters.map(({ width, height }) => `${width}x${height}`))).toEqual(new Set(['720x540']));
  });

  it.each(Object.keys(STILLS))('has the still %s with a transparent background', async (name) => {
    const { hasAlpha } = await sharp(join(STILL_DIRECTORY, `${name}.webp`)).metadata();

    expect(hasAlpha).toBe(true);
  });

  it('stays under 20 MB in total', () => {
    const sizes = [DEMO_DIRECTORY, STILL_DIRECTORY].flatMap((directory) =>
      readdirSync(directory).map((fileName) => statSync(join(directory, fileName)).size),
    );

    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(20_000_000);
  });
});
