import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import * as v from 'valibot';

import type { Demo } from '../clip/demo';
import type { WorkedMuscles } from '../mesh/athlete';
import { MANIFEST_PATH } from './paths';

const manifestSchema = v.record(v.string(), v.string());

// Poses computed with trigonometry must hash the same on every platform.
const roundNumbers = (_key: string, value: unknown) => (typeof value === 'number' ? value.toFixed(4) : value);

export function hashDemo(demo: Demo, { primaryMuscles, secondaryMuscles }: WorkedMuscles): string {
  const source = JSON.stringify([demo, primaryMuscles, secondaryMuscles], roundNumbers);
  return createHash('sha256').update(source).digest('hex').slice(0, 12);
}

/** For each exercise id, the `hashDemo` of what its committed clip was rendered from. */
export function readManifest(): Record<string, string> {
  return v.parse(manifestSchema, JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')));
}

export function updateManifest(id: string, hash: string): void {
  const entries = Object.entries({ ...readManifest(), [id]: hash }).sort(([a], [b]) => (a < b ? -1 : 1));
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}
