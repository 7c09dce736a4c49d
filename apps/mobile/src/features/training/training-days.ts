import type { LocalDate, TrainingDay } from '@aplomb/core';
import { and, between, eq, exists, gt, gte, inArray, isNull, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Queryable } from '@/db/database';
import { planDays, plans } from '@/db/schema/plans';
import { sessionLogs } from '@/db/schema/sessions';

import { findSessionSummaries, SESSION_TABLES, type SessionSummary } from './session-summaries';

export const EARLIEST_DATE = '0001-01-01';
export const LATEST_DATE = '9999-12-31';
export const TRAINING_TABLES = [plans, planDays, ...SESSION_TABLES];

export interface StoredTrainingDay extends TrainingDay {
  sessions: SessionSummary[];
}

// A session that closed without a set earned no XP, and counts for nothing.
const IS_COUNTED_LOG = and(
  isNull(sessionLogs.deletedAt),
  or(isNull(sessionLogs.endedAt), gt(sessionLogs.xpEarned, 0)),
);

const loggedDays = alias(planDays, 'loggedDays');

/** Matches the days of the active plan and of each archived plan that has a log, from startDate to endDate. */
export function createCountedDayFilter(database: Queryable, startDate: LocalDate, endDate: LocalDate) {
  const planLogs = database
    .select({ id: sessionLogs.id })
    .from(loggedDays)
    .innerJoin(sessionLogs, eq(sessionLogs.planDayId, loggedDays.id))
    .where(and(eq(loggedDays.planId, plans.id), IS_COUNTED_LOG));
  const countedPlanIds = database
    .select({ id: plans.id })
    .from(plans)
    .where(and(gte(plans.endDate, startDate), or(eq(plans.status, 'active'), exists(planLogs))));
  return and(between(planDays.date, startDate, endDate), inArray(planDays.planId, countedPlanIds));
}

/** One entry for each date that has a plan day or a session, in date order. */
export function groupByDate(
  schedule: readonly { date: LocalDate; type: 'training' | 'rest' }[],
  sessions: readonly SessionSummary[],
): StoredTrainingDay[] {
  const days = new Map<LocalDate, StoredTrainingDay>(
    schedule.map(({ date, type }) => [date, { date, isScheduled: type === 'training', sessions: [] }]),
  );
  for (const session of sessions) {
    const day = days.get(session.date) ?? { date: session.date, isScheduled: false, sessions: [] };
    day.sessions.push(session);
    days.set(day.date, day);
  }
  return [...days.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** The schedule from startDate to today, and every session from startDate on. */
export async function readTrainingDays(
  database: Queryable,
  startDate: LocalDate,
  today: LocalDate,
): Promise<StoredTrainingDay[]> {
  const schedule = await database
    .select({ date: planDays.date, type: planDays.type })
    .from(planDays)
    .where(and(eq(planDays.type, 'training'), createCountedDayFilter(database, startDate, today)));
  // A session is dated after today when the trainee has since travelled west.
  const sessions = await findSessionSummaries(database, between(sessionLogs.date, startDate, LATEST_DATE));
  return groupByDate(schedule, sessions);
}
