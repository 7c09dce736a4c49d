import initSqlJs from 'sql.js';

import type { SqlDriver } from '@/db/sql-driver';

/** An in-memory SQLite file. Closing keeps its content, so a test can open it again, as a restarted app does. */
export async function createSqlJsDriver(): Promise<SqlDriver> {
  const { Database } = await initSqlJs();
  const connection = new Database();
  return {
    execute: async (sql, params) => connection.exec(sql, params)[0]?.values ?? [],
    close: async () => undefined,
  };
}
