import { parseArgs } from 'node:util';

import { EXERCISES } from '@aplomb/catalog';

import { listChangedIds, writeClips, writePreviews, writeStills } from './commands';
import { loadAthlete } from './mesh/athlete';

const USAGE = `Usage: npm run render --workspace @aplomb/demo-renderer -- --mesh <athlete.glb> [options] [id...]

Renders the clips of the given exercise ids, or without ids those whose pose or muscles changed.
  --all                  every exercise
  --preview <directory>  write contact sheets there instead of clips
  --stills               render the app's larger stills instead of clips`;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    mesh: { type: 'string' },
    all: { type: 'boolean' },
    preview: { type: 'string' },
    stills: { type: 'boolean' },
  },
});

function selectIds(): string[] {
  if (options.all) return EXERCISES.map((exercise) => exercise.id);
  return positionals.length > 0 ? positionals : listChangedIds();
}

if (!options.mesh) {
  console.error(USAGE);
  process.exit(2);
}

const athlete = await loadAthlete(options.mesh);
if (options.stills) {
  await writeStills(athlete);
} else if (options.preview) {
  await writePreviews(athlete, selectIds(), options.preview);
} else {
  const failedIds = await writeClips(athlete, selectIds());
  if (failedIds.length > 0) {
    console.error(`Not written, because a check failed: ${failedIds.join(' ')}`);
    process.exitCode = 1;
  }
}
