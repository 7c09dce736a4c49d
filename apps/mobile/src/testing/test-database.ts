import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { openDatabase, type Database } from '@/db/database';
import type { MigrationBundle } from '@/db/migrate';
import type { SqlDriver } from '@/db/sql-driver';

import { createSqlJsDriver } from './sql-js-driver';

// tsx sets __filename, but not __dirname, when an ES module imports this file.
const MIGRATION_DIRECTORY = path.join(path.dirname(__filename), '../db/migrations');

// The app imports the .sql files through Babel, which vitest and tsx do not run.
function readMigrations(): MigrationBundle {
  const fileNames = readdirSync(MIGRATION_DIRECTORY).filter((fileName) => fileName.endsWith('.sql'));
  const entries = fileNames
    .sort()
    .map((fileName) => [fileName, readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8')]);
  return { migrations: Object.fromEntries(entries) };
}

/** A migrated database, in a new in-memory file unless driver is given. */
export async function createTestDatabase(driver?: SqlDriver): Promise<Database> {
  return openDatabase(driver ?? (await createSqlJsDriver()), readMigrations());
}
