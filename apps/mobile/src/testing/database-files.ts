import type { SqlDriver } from '@/db/sql-driver';
import { createSqlJsDriver } from './sql-js-driver';

/** Replaces db/expo-driver in Jest. A file keeps its content until the test ends, as it does across restarts. */
const driversByFileName = new Map<string, SqlDriver>();

export function deleteAllDatabaseFiles(): void {
  driversByFileName.clear();
}

export async function openSqlDriver(fileName: string): Promise<SqlDriver> {
  const driver = driversByFileName.get(fileName) ?? (await createSqlJsDriver());
  driversByFileName.set(fileName, driver);
  return driver;
}

export async function deleteDatabaseFile(fileName: string): Promise<void> {
  driversByFileName.delete(fileName);
}

export function hasDatabaseFile(fileName: string): boolean {
  return driversByFileName.has(fileName);
}
