import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { json } from '../columns';

export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  kind: text({ enum: ['dayOne', 'checkin'] }).notNull(),
  takenAt: text().notNull(),
});

export const projections = sqliteTable('projections', {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  /** The server's response, to be validated when it is read. */
  payload: json<unknown>().notNull(),
});
