import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Queryable } from './database';
import { isValidRow, type SyncedTable } from './synced-tables';

interface ReadOptions {
  where?: SQL;
  orderBy?: (SQL | SQLiteColumn)[];
  limit?: number;
}

/** The rows that a list reads when it opens, and adds each time it reaches its end. */
export const PAGE_SIZE = 20;

const NO_LIMIT = -1;

function selectRows(database: Queryable, table: SyncedTable, options: ReadOptions): Promise<unknown[]> {
  const { where, orderBy = [], limit = NO_LIMIT } = options;
  return database
    .select()
    .from(table)
    .where(and(isNull(table.deletedAt), where))
    .orderBy(...orderBy)
    .limit(limit);
}

/** Leaves out tombstones and rows that fail the table's schema, so one corrupt row never breaks a screen. */
export async function readRows<Table extends SyncedTable>(
  database: Queryable,
  table: Table,
  options: ReadOptions = {},
): Promise<Table['$inferSelect'][]> {
  const rows = await selectRows(database, table, options);
  return rows.filter((row) => isValidRow(table, row));
}

export async function readRow<Table extends SyncedTable>(
  database: Queryable,
  table: Table,
  id: string,
): Promise<Table['$inferSelect'] | null> {
  const [row] = await readRows(database, table, { where: eq(table.id, id) });
  return row ?? null;
}
