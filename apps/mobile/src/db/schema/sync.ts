import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SyncedTableName } from '../synced-tables';

/** One entry for each row whose current version the server has not accepted. */
export const outbox = sqliteTable(
  'outbox',
  {
    tableName: text().$type<SyncedTableName>().notNull(),
    rowId: text().notNull(),
    /** The version of the row. A response only settles the entry if it is about this version. */
    updatedAt: text().notNull(),
    /** Set when the server refused this version. The entry is then left out of pushes. */
    rejectionCode: text(),
  },
  (table) => [
    primaryKey({ columns: [table.tableName, table.rowId] }),
    index('outboxByRejectionCode').on(table.rejectionCode),
  ],
);
export type OutboxEntry = typeof outbox.$inferSelect;

/** At most one row. */
export const syncState = sqliteTable('syncState', {
  id: integer().primaryKey(),
  cursor: integer().notNull().default(0),
  /** Null until the first restore is complete. */
  lastSyncedAt: text(),
});
