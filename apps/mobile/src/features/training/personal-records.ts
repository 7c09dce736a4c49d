import { EXERCISES } from '@aplomb/catalog';
import { getSetAmount, type Amount, type LocalDate } from '@aplomb/core';
import { and, asc, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Queryable } from '@/db/database';
import { sessionLogs, setLogs } from '@/db/schema/sessions';

export interface PersonalRecord extends Amount {
  exerciseId: string;
  /** The day on which the value was first reached. */
  date: LocalDate;
}

export interface RecordFilter {
  exerciseIds?: readonly string[];
  /** Counts only the sets logged before this timestamp. */
  before?: string;
}

const candidates = alias(setLogs, 'candidates');

/** The best set of each exercise, newest first. A swapped set counts for the exercise that was performed. */
export async function readPersonalRecords(
  database: Queryable,
  { exerciseIds = EXERCISES.map(({ id }) => id), before }: RecordFilter = {},
): Promise<PersonalRecord[]> {
  // One seek in the setLogsByResult index for each exercise, instead of a scan of every set.
  const bestSetId = database
    .select({ id: candidates.id })
    .from(candidates)
    .where(
      and(
        eq(candidates.exerciseId, sql`exercise.value`),
        isNull(candidates.deletedAt),
        before ? lt(candidates.loggedAt, before) : undefined,
      ),
    )
    .orderBy(desc(candidates.reps), desc(candidates.seconds), asc(candidates.loggedAt))
    .limit(1);

  const rows = await database
    .select({
      exerciseId: setLogs.exerciseId,
      reps: setLogs.reps,
      seconds: setLogs.seconds,
      date: sessionLogs.date,
    })
    .from(setLogs)
    .innerJoin(sessionLogs, eq(sessionLogs.id, setLogs.sessionLogId))
    .where(
      sql`${setLogs.id} in (select ${bestSetId} from json_each(${JSON.stringify(exerciseIds)}) as exercise)`,
    )
    .orderBy(desc(setLogs.loggedAt));

  return rows
    .map(({ exerciseId, date, ...result }) => ({ exerciseId, date, ...getSetAmount(result) }))
    .filter((record) => record.value > 0);
}
