import { addDays, getCheckInDueDate, toLocalDate, type LocalDate } from '@aplomb/core';

import type { Queryable } from '@/db/database';
import { readEntitlement } from '@/db/entitlement';
import { entitlements } from '@/db/schema/entitlement';
import type { SessionTemplate } from '@/db/schema/plans';
import { checkIns } from '@/db/schema/progress';
import { readDayOneDate, readLatestCheckIn } from '@/features/check-in/check-in-queries';
import { readDaySummaries } from '@/features/training/day-summaries';
import { TRAINING_TABLES } from '@/features/training/training-days';

export interface ReminderSources {
  /** The sessions that are still to do. A plain object, so that an unchanged query result causes no refill. */
  templatesByDate: Record<LocalDate, SessionTemplate>;
  checkInDueDate: LocalDate | null;
  lastDate: LocalDate;
}

export const REMINDER_SOURCE_TABLES = [...TRAINING_TABLES, checkIns, entitlements];

// Enough to fill every slot with the lightest plan: 2 sessions and a check-in a week.
const HORIZON_DAY_COUNT = 120;

/** Null when there is nothing to remind: no plan yet, or expired access. */
export async function readReminderSources(
  database: Queryable,
  today: LocalDate,
): Promise<ReminderSources | null> {
  const dayOneDate = await readDayOneDate(database);
  const entitlement = await readEntitlement(database);
  if (!dayOneDate || !entitlement || entitlement.status === 'expired') return null;

  const horizonDate = addDays(today, HORIZON_DAY_COUNT);
  const accessEndDate =
    entitlement.expiresAt && !entitlement.renews ? toLocalDate(new Date(entitlement.expiresAt)) : horizonDate;
  const lastDate = accessEndDate < horizonDate ? accessEndDate : horizonDate;

  const templatesByDate: Record<LocalDate, SessionTemplate> = {};
  for (const { date, planDay, session } of await readDaySummaries(database, {
    startDate: today,
    endDate: lastDate,
    today,
  })) {
    if (planDay?.template && !session) templatesByDate[date] = planDay.template;
  }

  const lastCheckIn = await readLatestCheckIn(database);
  const checkInDueDate =
    entitlement.status === 'free' ? null : getCheckInDueDate(dayOneDate, lastCheckIn?.date ?? null);
  return { templatesByDate, checkInDueDate, lastDate };
}
