import { exceedsBatchSize, MAX_BATCH_CHANGE_COUNT, takeBatch } from '@aplomb/core';
import { getTableName, inArray, isNull, sql } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { outbox, type OutboxEntry } from '@/db/schema/sync';
import { isValidRow, listSyncedTables, type SyncedRow, type SyncedTableName } from '@/db/synced-tables';

export interface OutgoingChange {
  table: SyncedTableName;
  row: SyncedRow;
}

interface RejectedRow {
  table: string;
  id: string | null;
  code: string;
}

type RowVersion = Pick<OutboxEntry, 'tableName' | 'rowId' | 'updatedAt'>;

/** Matches the entries that still hold these versions, and so not those of rows that were edited since. */
function matchVersions(versions: readonly RowVersion[]) {
  const tuples = versions.map(
    ({ tableName, rowId, updatedAt }) => sql`(${tableName}, ${rowId}, ${updatedAt})`,
  );
  return sql`(${outbox.tableName}, ${outbox.rowId}, ${outbox.updatedAt}) in (values ${sql.join(tuples, sql`, `)})`;
}

function getVersion({ table, row }: OutgoingChange): RowVersion {
  return { tableName: table, rowId: row.id, updatedAt: row.updatedAt };
}

async function rejectVersion(transaction: Queryable, version: RowVersion, rejectionCode: string) {
  await transaction
    .update(outbox)
    .set({ rejectionCode })
    .where(matchVersions([version]));
}

async function readChanges(transaction: Queryable, entries: OutboxEntry[]): Promise<OutgoingChange[]> {
  const changes: OutgoingChange[] = [];
  for (const table of listSyncedTables()) {
    const tableName = getTableName(table);
    const ids = entries.filter((entry) => entry.tableName === tableName).map(({ rowId }) => rowId);
    if (ids.length === 0) continue;
    const rows = await transaction.select().from(table).where(inArray(table.id, ids));
    for (const row of rows) if (isValidRow(table, row)) changes.push({ table: tableName, row });
  }
  return changes.filter((change) => !exceedsBatchSize(change));
}

/** The next pending rows that fit in one request. A row that can never be sent is marked as rejected. */
export function prepareBatch(database: Queryable): Promise<OutgoingChange[]> {
  return database.transaction(async (transaction) => {
    const entries = await transaction
      .select()
      .from(outbox)
      .where(isNull(outbox.rejectionCode))
      .limit(MAX_BATCH_CHANGE_COUNT);
    const changes = await readChanges(transaction, entries);
    const sendableKeys = new Set(changes.map(({ table, row }) => `${table}/${row.id}/${row.updatedAt}`));
    for (const entry of entries) {
      if (!sendableKeys.has(`${entry.tableName}/${entry.rowId}/${entry.updatedAt}`)) {
        await rejectVersion(transaction, entry, 'invalid_row');
      }
    }
    return takeBatch(changes);
  });
}

/** Removes the outbox entries of the accepted changes, and marks those of the rejected ones. */
export async function settleBatch(
  transaction: Queryable,
  batch: readonly OutgoingChange[],
  rejectedRows: readonly RejectedRow[],
): Promise<void> {
  const acceptedVersions: RowVersion[] = [];
  for (const change of batch) {
    const rejection = rejectedRows.find(({ table, id }) => table === change.table && id === change.row.id);
    if (rejection) await rejectVersion(transaction, getVersion(change), rejection.code);
    else acceptedVersions.push(getVersion(change));
  }
  if (acceptedVersions.length > 0) await transaction.delete(outbox).where(matchVersions(acceptedVersions));
}
