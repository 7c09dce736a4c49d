import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';

import { buildCatalog } from './build-catalog';
import { parseCiqualTable } from './ciqual';
import { parseCuratedFoods } from './curated-foods';

const CURATED_TABLE_URL = new URL('../curated-foods.csv', import.meta.url);
const CATALOG_URL = new URL('../../../packages/catalog/', import.meta.url);

async function writeCatalogFile(relativePath: string, content: unknown) {
  const filepath = fileURLToPath(new URL(relativePath, CATALOG_URL));
  await writeFile(
    filepath,
    await format(JSON.stringify(content), { ...(await resolveConfig(filepath)), filepath }),
  );
}

async function importFoods(ciqualPath: string) {
  const { foods, englishTexts, frenchTexts } = buildCatalog(
    parseCuratedFoods(await readFile(CURATED_TABLE_URL, 'utf8')),
    parseCiqualTable(await readFile(ciqualPath, 'utf8')),
  );
  await writeCatalogFile('data/foods.json', foods);
  await writeCatalogFile('locales/en/foods.json', englishTexts);
  await writeCatalogFile('locales/fr/foods.json', frenchTexts);
  console.log(`Imported ${foods.length} foods.`);
}

const [ciqualPath] = process.argv.slice(2);
try {
  if (!ciqualPath) throw new Error('Usage: npm start --workspace @aplomb/food-importer -- CIQUAL_CSV_PATH');
  // npm runs a workspace script in the workspace directory; INIT_CWD is the caller's.
  await importFoods(resolve(process.env.INIT_CWD ?? '.', ciqualPath));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
