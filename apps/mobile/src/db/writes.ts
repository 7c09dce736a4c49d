import { getNextUpdatedAt } from '@aplomb/core';
import { getTableName, inArray } from 'drizzle-orm';

import { splitIntoChunks, upsertRows } from './bulk';
import type { Queryable } from './database';
import { readRow, readRows } from './reads';
import { outbox } from './schema/sync';
import { isValidRow, pickColumns, type RowInput, type SyncedTable } from './synced-tables';

const EPOCH_MS = 0;

/** The stored updatedAt of each of ids that exists, tombstones included. */
export async function readVersions(
  database: Queryable,
  table: SyncedTable,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const versions = new Map<string, string>();
  for (const chunk of splitIntoChunks(ids)) {
    const rows = await database
      .select({ id: table.id, updatedAt: table.updatedAt })
      .from(table)
      .where(inArray(table.id, chunk));
    rows.forEach(({ id, updatedAt }) => versions.set(id, updatedAt));
  }
  return versions;
}

async function storeVersions(
  transaction: Queryable,
  table: SyncedTable,
  inputs: readonly { id: string }[],
  { nowMs, isDeleted }: { nowMs: number; isDeleted: boolean },
): Promise<void> {
  const tableName = getTableName(table);
  const versions = await readVersions(
    transaction,
    table,
    inputs.map(({ id }) => id),
  );
  const rows = inputs.map((input) => {
    const updatedAt = getNextUpdatedAt(versions.get(input.id), nowMs);
    const row = pickColumns(table, { ...input, updatedAt, deletedAt: isDeleted ? updatedAt : null });
    if (!isValidRow(table, row)) throw new Error(`Row ${input.id} does not match the schema of ${tableName}`);
    return row;
  });
  await upsertRows(transaction, table, [table.id], rows);
  await upsertRows(
    transaction,
    outbox,
    [outbox.tableName, outbox.rowId],
    rows.map(({ id, updatedAt }) => ({ tableName, rowId: id, updatedAt, rejectionCode: null })),
  );
}

function storeRows(database: Queryable, table: SyncedTable, rows: readonly { id: string }[], nowMs: number) {
  return database.transaction((transaction) =>
    storeVersions(transaction, table, rows, { nowMs, isDeleted: false }),
  );
}

function storeTombstones(database: Queryable, table: SyncedTable, ids: readonly string[], nowMs: number) {
  return database.transaction(async (transaction) => {
    for (const chunk of splitIntoChunks(ids)) {
      const rows = await readRows(transaction, table, { where: inArray(table.id, chunk) });
      const validRows = rows.filter((row) => isValidRow(table, row));
      await storeVersions(transaction, table, validRows, { nowMs, isDeleted: true });
    }
  });
}

/** Inserts or replaces rows and queues them for upload, in one transaction. */
export function writeRows<Table extends SyncedTable>(
  database: Queryable,
  table: Table,
  rows: readonly RowInput<Table>[],
): Promise<void> {
  return storeRows(database, table, rows, Date.now());
}

/** Changes some fields of a stored row. Throws when there is no such row. */
export function updateRow<Table extends SyncedTable>(
  database: Queryable,
  table: Table,
  id: string,
  patch: Partial<RowInput<Table>>,
): Promise<void> {
  const nowMs = Date.now();
  return database.transaction(async (transaction) => {
    const row = await readRow(transaction, table, id);
    if (!row) throw new Error(`${getTableName(table)} has no row with id ${id}`);
    await storeVersions(transaction, table, [{ ...row, ...patch, id }], { nowMs, isDeleted: false });
  });
}

/** Turns rows into tombstones and queues them for upload. Unknown ids are ignored. */
export function deleteRows(database: Queryable, table: SyncedTable, ids: readonly string[]): Promise<void> {
  return storeTombstones(database, table, ids, Date.now());
}

/** For rows that the app computes. Their updatedAt counts from the epoch, so a user's edit on another phone wins. */
export function writeGeneratedRows<Table extends SyncedTable>(
  database: Queryable,
  table: Table,
  rows: readonly RowInput<Table>[],
): Promise<void> {
  return storeRows(database, table, rows, EPOCH_MS);
}
