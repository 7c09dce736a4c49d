/** Fails when an export made with --source-maps holds dev code, test code or an unused font. Usage: check-bundle-sources.ts EXPORT_DIRECTORY */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import fonts from '../../apps/mobile/src/theme/fonts.json';

const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/apps/mobile/src/services/native/index.ts';
const FORBIDDEN_SOURCE = /^\/(dev|e2e|tools)\/|^\/apps\/mobile\/src\/testing\/|\.test\.tsx?$/;

function isUnusedFont(source: string): boolean {
  const { name, ext } = path.parse(source);
  return ext === '.ttf' && !Object.values(fonts).includes(name);
}

function readSources(exportDirectory: string, platform: string): string[] {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

const exportDirectory = process.argv[2];
if (!exportDirectory) throw new Error('Missing argument EXPORT_DIRECTORY');

for (const platform of PLATFORMS) {
  const sources = readSources(exportDirectory, platform);
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} bundle lacks ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source) || isUnusedFont(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} modules, and none from dev/.`);
}
