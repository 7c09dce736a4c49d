import { addDays, DAYS_PER_WEEK, getWeekStart, sumBy, type LocalDate } from '@aplomb/core';
import { between } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { sessionLogs } from '@/db/schema/sessions';

import { findSessionSummaries } from './session-summaries';

export interface WeeklyVolume {
  weekStart: LocalDate;
  sessionCount: number;
  setCount: number;
}

/** The finished sessions of the last weekCount calendar weeks, oldest first, empty weeks included. */
export async function readWeeklyVolume(
  database: Queryable,
  weekCount: number,
  today: LocalDate,
): Promise<WeeklyVolume[]> {
  const firstWeekStart = addDays(getWeekStart(today), (1 - weekCount) * DAYS_PER_WEEK);
  const sessions = await findSessionSummaries(database, between(sessionLogs.date, firstWeekStart, today));
  const finishedSessions = sessions.filter((session) => session.endedAt !== null);

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStart = addDays(firstWeekStart, weekIndex * DAYS_PER_WEEK);
    const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
    const weekSessions = finishedSessions.filter(({ date }) => date >= weekStart && date < nextWeekStart);
    return {
      weekStart,
      sessionCount: weekSessions.length,
      setCount: sumBy(weekSessions, (session) => session.completedSetCount),
    };
  });
}
