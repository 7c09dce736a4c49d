import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queryable } from './database';

// SQLite accepts 32,766 parameters in a statement.
const ROWS_PER_STATEMENT = 500;

export function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** Inserts rows, replacing those that have the same values in keyColumns. */
export async function upsertRows(
  database: Queryable,
  table: SQLiteTable,
  keyColumns: SQLiteColumn[],
  rows: readonly Record<string, unknown>[],
): Promise<void> {
  const assignments = Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, { name }]) => [
      key,
      sql`excluded.${sql.identifier(name)}`,
    ]),
  );
  for (const chunk of splitIntoChunks(rows)) {
    await database.insert(table).values(chunk).onConflictDoUpdate({ target: keyColumns, set: assignments });
  }
}
