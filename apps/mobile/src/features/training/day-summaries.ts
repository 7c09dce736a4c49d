import { getDayStatus, type DayStatus, type LocalDate } from '@aplomb/core';
import { between } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { readEntitlement } from '@/db/entitlement';
import { findPlanDays } from '@/db/plans';
import type { PlanDay } from '@/db/schema/plans';
import { sessionLogs } from '@/db/schema/sessions';

import { findSessionSummaries, type SessionSummary } from './session-summaries';
import { createCountedDayFilter, groupByDate } from './training-days';

export interface DaySummary {
  date: LocalDate;
  planDay: PlanDay | null;
  status: DayStatus;
  /** The planned session with the most sets. A redone day has several. */
  session: SessionSummary | null;
  extraSessions: SessionSummary[];
}

interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
  today: LocalDate;
}

/** One summary for each date that has a plan day or a session, in date order, across archived plans. */
export async function readDaySummaries(database: Queryable, range: DateRange): Promise<DaySummary[]> {
  const { startDate, endDate, today } = range;
  const [planDays, sessions, entitlement] = await Promise.all([
    findPlanDays(database, createCountedDayFilter(database, startDate, endDate)),
    findSessionSummaries(database, between(sessionLogs.date, startDate, endDate)),
    readEntitlement(database),
  ]);
  const planDaysByDate = new Map(planDays.map((planDay) => [planDay.date, planDay]));
  const isPreview = entitlement?.status === 'free';

  return groupByDate(planDays, sessions).map((day) => {
    const status = getDayStatus(day, today);
    const [bestSession] = day.sessions
      .filter((session) => !session.isExtra)
      .sort((first, second) => second.completedSetCount - first.completedSetCount);
    return {
      date: day.date,
      planDay: planDaysByDate.get(day.date) ?? null,
      status: isPreview && status === 'missed' ? 'pending' : status,
      session: bestSession ?? null,
      extraSessions: day.sessions.filter((session) => session.isExtra),
    };
  });
}
