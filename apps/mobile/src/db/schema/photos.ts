import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { json } from '../columns';

export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  kind: text({ enum: ['dayOne', 'checkin'] }).notNull(),
  takenAt: text().notNull(),
  /** A deleted row stays until its file is gone from the phone and from the server. */
  state: text({ enum: ['queued', 'uploaded', 'deleted'] })
    .notNull()
    .default('uploaded'),
});
export type Photo = typeof photos.$inferSelect;

export const projections = sqliteTable('projections', {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  /** The server's response, to be validated when it is read. */
  payload: json<unknown>().notNull(),
});
