import type { SessionProgress } from '@aplomb/core';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { json } from '../columns';

/** Where this phone is in each unfinished session. Not synced: another phone continues from the logged sets. */
export const sessionProgresses = sqliteTable('sessionProgresses', {
  sessionLogId: text().primaryKey(),
  progress: json<SessionProgress>().notNull(),
});

/**
 * At most one row: the training totals up to and including lastDate. It is a cache. The triggers of the
 * `invalidate_training_checkpoint` migration delete it when a plan or a log that it covers changes.
 */
export const trainingCheckpoints = sqliteTable('trainingCheckpoints', {
  lastDate: text().primaryKey(),
  totalXp: integer().notNull(),
  streak: integer().notNull(),
  bestStreak: integer().notNull(),
  sessionCount: integer().notNull(),
});
