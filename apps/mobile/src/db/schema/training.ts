import type { AchievementCounters, SessionProgress, TrainingTotals } from '@aplomb/core';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { json } from '../columns';

/** Where this phone is in each unfinished session. Not synced: another phone continues from the logged sets. */
export const sessionProgresses = sqliteTable('sessionProgresses', {
  sessionLogId: text().primaryKey(),
  progress: json<SessionProgress>().notNull(),
});

/**
 * A cache with at most one row of each kind: the figures up to and including lastDate, in the column that kind names.
 * The triggers of the `invalidate_training_checkpoint` and `add_achievement_checkpoint` migrations delete a row when
 * a plan or a log that it covers changes.
 */
export const trainingCheckpoints = sqliteTable('trainingCheckpoints', {
  kind: text({ enum: ['totals', 'achievements'] }).primaryKey(),
  lastDate: text().notNull(),
  totals: json<TrainingTotals>(),
  achievements: json<{ serializedRules: string; counters: AchievementCounters }>(),
});
export type TrainingCheckpoint = typeof trainingCheckpoints.$inferSelect;
