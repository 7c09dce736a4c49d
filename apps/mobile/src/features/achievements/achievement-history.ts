import type { AchievementHistory, ExerciseVolume, LocalDate } from '@aplomb/core';
import { and, asc, between, desc, eq, isNotNull, isNull, lte, sql } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { foodEntries, nutritionTargets } from '@/db/schema/nutrition';
import { checkIns } from '@/db/schema/progress';
import { sessionLogs, setLogs } from '@/db/schema/sessions';
import {
  EARLIEST_DATE,
  LATEST_DATE,
  readTrainingDays,
  TRAINING_TABLES,
  type StoredTrainingDay,
} from '@/features/training/training-days';

export const ACHIEVEMENT_TABLES = [...TRAINING_TABLES, checkIns, foodEntries, nutritionTargets];

interface StoredHistory extends AchievementHistory {
  days: StoredTrainingDay[];
  volumes: (ExerciseVolume & { sessionLogId: string })[];
}

function readVolumes(database: Queryable, startDate: LocalDate): Promise<StoredHistory['volumes']> {
  return database
    .select({
      sessionLogId: sessionLogs.id,
      date: sessionLogs.date,
      exerciseId: setLogs.exerciseId,
      repCount: sql<number>`total(${setLogs.reps})`,
      holdSeconds: sql<number>`total(${setLogs.seconds})`,
      bestValue: sql<number>`max(coalesce(${setLogs.reps}, ${setLogs.seconds}, 0))`,
    })
    .from(setLogs)
    .innerJoin(sessionLogs, eq(sessionLogs.id, setLogs.sessionLogId))
    .where(
      and(
        between(sessionLogs.date, startDate, LATEST_DATE),
        isNull(setLogs.deletedAt),
        isNull(sessionLogs.deletedAt),
        isNotNull(sessionLogs.endedAt),
      ),
    )
    .groupBy(sessionLogs.id, setLogs.exerciseId)
    .orderBy(asc(sessionLogs.date));
}

function readFoodDays(database: Queryable, startDate: LocalDate): Promise<AchievementHistory['foodDays']> {
  // A target applies from its date until the next one.
  const proteinTarget = database
    .select({ proteinG: nutritionTargets.proteinG })
    .from(nutritionTargets)
    .where(and(isNull(nutritionTargets.deletedAt), lte(nutritionTargets.date, foodEntries.date)))
    .orderBy(desc(nutritionTargets.date))
    .limit(1);
  return database
    .select({
      date: foodEntries.date,
      isProteinTargetMet: sql`coalesce(round(total(${foodEntries.proteinG})) >= ${proteinTarget}, 0)`.mapWith(
        Boolean,
      ),
    })
    .from(foodEntries)
    .where(and(between(foodEntries.date, startDate, LATEST_DATE), isNull(foodEntries.deletedAt)))
    .groupBy(foodEntries.date)
    .orderBy(asc(foodEntries.date));
}

/** The history from startDate on. */
export async function readAchievementHistory(
  database: Queryable,
  today: LocalDate,
  startDate: LocalDate = EARLIEST_DATE,
): Promise<StoredHistory> {
  const [days, volumes, foodDays, checkInRows] = await Promise.all([
    readTrainingDays(database, startDate, today),
    readVolumes(database, startDate),
    readFoodDays(database, startDate),
    database
      .select({ date: checkIns.date })
      .from(checkIns)
      .where(and(between(checkIns.date, startDate, LATEST_DATE), isNull(checkIns.deletedAt)))
      .orderBy(asc(checkIns.date)),
  ]);
  return { days, volumes, foodDays, checkInDates: checkInRows.map(({ date }) => date) };
}

/** The part of history up to and including lastDate. */
export function truncateHistory(history: AchievementHistory, lastDate: LocalDate): AchievementHistory {
  const isCovered = ({ date }: { date: LocalDate }) => date <= lastDate;
  return {
    days: history.days.filter(isCovered),
    volumes: history.volumes.filter(isCovered),
    foodDays: history.foodDays.filter(isCovered),
    checkInDates: history.checkInDates.filter((date) => date <= lastDate),
  };
}

export function omitSession(history: StoredHistory, sessionLogId: string): StoredHistory {
  return {
    ...history,
    days: history.days.map((day) => ({
      ...day,
      sessions: day.sessions.filter(({ id }) => id !== sessionLogId),
    })),
    volumes: history.volumes.filter((volume) => volume.sessionLogId !== sessionLogId),
  };
}
