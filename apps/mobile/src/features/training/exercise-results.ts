import { getSetAmount, type Amount, type LocalDate } from '@aplomb/core';
import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { sessionLogs, setLogs } from '@/db/schema/sessions';

export interface ExerciseResult {
  sessionLogId: string;
  date: LocalDate;
  /** One for each set, in logging order. */
  amounts: Amount[];
}

// Bounds the rows to read. A prescription has at most 5 sets of an exercise, and swaps can add as many again.
const MAX_SETS_PER_SESSION = 10;

/** The sets of an exercise in its latest finished sessions, newest session first. */
export async function readExerciseResults(
  database: Queryable,
  exerciseId: string,
  sessionCount: number,
): Promise<ExerciseResult[]> {
  const rows = await database
    .select({
      sessionLogId: sessionLogs.id,
      date: sessionLogs.date,
      reps: setLogs.reps,
      seconds: setLogs.seconds,
    })
    .from(setLogs)
    .innerJoin(sessionLogs, eq(sessionLogs.id, setLogs.sessionLogId))
    .where(and(eq(setLogs.exerciseId, exerciseId), isNull(setLogs.deletedAt), isNotNull(sessionLogs.endedAt)))
    .orderBy(desc(setLogs.loggedAt))
    .limit(sessionCount * MAX_SETS_PER_SESSION);

  const results = new Map<string, ExerciseResult>();
  for (const { sessionLogId, date, ...set } of rows) {
    const laterAmounts = results.get(sessionLogId)?.amounts ?? [];
    results.set(sessionLogId, { sessionLogId, date, amounts: [getSetAmount(set), ...laterAmounts] });
  }
  return [...results.values()].slice(0, sessionCount);
}
