import { and, eq, getTableName, inArray } from 'drizzle-orm';

import { splitIntoChunks, upsertRows } from '@/db/bulk';
import type { Queryable } from '@/db/database';
import { outbox } from '@/db/schema/sync';
import {
  isValidRow,
  listSyncedTables,
  pickColumns,
  type SyncedRow,
  type SyncedTable,
} from '@/db/synced-tables';
import { readVersions } from '@/db/writes';

import type { OutgoingChange } from './push';

interface IncomingChange {
  table: string;
  row: Record<string, unknown>;
}

async function applyRows(transaction: Queryable, table: SyncedTable, rows: SyncedRow[]): Promise<void> {
  const localVersions = await readVersions(
    transaction,
    table,
    rows.map(({ id }) => id),
  );
  // The later version wins, and the server's wins a tie. Timestamps are in one format, so they sort as text.
  const winningRows = rows.filter(({ id, updatedAt }) => updatedAt >= (localVersions.get(id) ?? ''));
  await upsertRows(transaction, table, [table.id], winningRows);

  const replacedIds = winningRows.map(({ id }) => id).filter((id) => localVersions.has(id));
  for (const ids of splitIntoChunks(replacedIds)) {
    await transaction
      .delete(outbox)
      .where(and(eq(outbox.tableName, getTableName(table)), inArray(outbox.rowId, ids)));
  }
}

/**
 * Stores pulled rows. It skips the tables and values that only a newer version of the app knows, and the echo of
 * pushedChanges, which would refresh every query for nothing.
 */
export async function applyChanges(
  transaction: Queryable,
  changes: readonly IncomingChange[],
  pushedChanges: readonly OutgoingChange[],
): Promise<void> {
  const pushedTexts = new Set(pushedChanges.map(({ row }) => JSON.stringify(row)));
  for (const table of listSyncedTables()) {
    const rows = changes
      .filter((change) => change.table === getTableName(table))
      .map((change) => pickColumns(table, change.row))
      .filter((row) => !pushedTexts.has(JSON.stringify(row)))
      .filter((row) => isValidRow(table, row));
    await applyRows(transaction, table, rows);
  }
}
