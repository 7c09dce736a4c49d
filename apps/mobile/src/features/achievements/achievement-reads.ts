import {
  ACHIEVEMENT_RULES,
  addDays,
  calculateAchievementCounters,
  evaluateAchievements,
  listNewAchievements,
  type Achievement,
  type LocalDate,
} from '@aplomb/core';
import { eq } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { sessionLogs } from '@/db/schema/sessions';
import { getCheckpointDate, readCheckpoint, storeCheckpoint } from '@/features/training/checkpoints';
import { EARLIEST_DATE } from '@/features/training/training-days';

import { omitSession, readAchievementHistory, truncateHistory } from './achievement-history';

// Stored with the counters, so that an app update that adds or changes a rule discards them.
const SERIALIZED_RULES = JSON.stringify(ACHIEVEMENT_RULES);

/**
 * Returns the checkpoint's counters and the history after them, which starts no later than requiredDate.
 * Advances the stored checkpoint.
 */
async function readRecentHistory(transaction: Queryable, today: LocalDate, requiredDate: LocalDate) {
  const checkpoint = await readCheckpoint(transaction, 'achievements', today);
  const isUsable =
    checkpoint?.achievements?.serializedRules === SERIALIZED_RULES && checkpoint.lastDate < requiredDate;
  const initialCounters = isUsable ? checkpoint.achievements?.counters : undefined;
  const startDate = isUsable ? addDays(checkpoint.lastDate, 1) : EARLIEST_DATE;
  const history = await readAchievementHistory(transaction, today, startDate);

  const lastDate = getCheckpointDate(today);
  if (startDate <= lastDate) {
    const counters = calculateAchievementCounters(truncateHistory(history, lastDate), today, initialCounters);
    const achievements = { serializedRules: SERIALIZED_RULES, counters };
    await storeCheckpoint(transaction, { kind: 'achievements', lastDate, achievements });
  }
  return { history, initialCounters };
}

export function readAchievements(database: Queryable, today: LocalDate): Promise<Achievement[]> {
  return database.transaction(async (transaction) => {
    const { history, initialCounters } = await readRecentHistory(transaction, today, today);
    return evaluateAchievements(history, today, initialCounters);
  });
}

/** The achievements that would be locked without this session. */
export function readNewAchievements(
  database: Queryable,
  sessionLogId: string,
  today: LocalDate,
): Promise<Achievement[]> {
  return database.transaction(async (transaction) => {
    const [session] = await transaction
      .select({ date: sessionLogs.date })
      .from(sessionLogs)
      .where(eq(sessionLogs.id, sessionLogId));
    if (!session) return [];

    const { history, initialCounters } = await readRecentHistory(transaction, today, session.date);
    const before = evaluateAchievements(omitSession(history, sessionLogId), today, initialCounters);
    return listNewAchievements(before, evaluateAchievements(history, today, initialCounters));
  });
}
