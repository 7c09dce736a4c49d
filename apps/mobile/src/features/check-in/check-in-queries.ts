import { getWeekStart, toLocalDate, type DatedWeight, type LocalDate } from '@aplomb/core';
import { desc, lt, min, type SQL } from 'drizzle-orm';

import { readProfile } from '@/db/account';
import type { Queryable } from '@/db/database';
import { readRows } from '@/db/reads';
import { plans } from '@/db/schema/plans';
import { checkIns, type CheckIn } from '@/db/schema/progress';

export async function readLatestCheckIn(database: Queryable, where?: SQL): Promise<CheckIn | null> {
  const [checkIn] = await readRows(database, checkIns, { where, orderBy: [desc(checkIns.date)], limit: 1 });
  return checkIn ?? null;
}

/** The date of the start weight: the day on which the first plan was made. Null without a plan. */
export async function readDayOneDate(database: Queryable): Promise<LocalDate | null> {
  const [first] = await database
    .select({ startDate: min(plans.startDate), generatedAt: min(plans.generatedAt) })
    .from(plans);
  if (!first?.startDate || !first.generatedAt) return null;
  const generationDate = toLocalDate(new Date(first.generatedAt));
  return generationDate < first.startDate ? generationDate : first.startDate;
}

/** The last weight before the week of date: a check-in, or else the start weight. Null before onboarding. */
export async function readPreviousWeight(database: Queryable, date: LocalDate): Promise<DatedWeight | null> {
  const checkIn = await readLatestCheckIn(database, lt(checkIns.date, getWeekStart(date)));
  if (checkIn) return checkIn;
  const profile = await readProfile(database);
  const dayOneDate = await readDayOneDate(database);
  return profile && dayOneDate ? { date: dayOneDate, weightKg: profile.startWeightKg } : null;
}

export interface CheckInHistoryRow {
  checkIn: CheckIn;
  /** Undefined for the first check-in. */
  previousWeightKg: number | undefined;
}

/** The latest limit check-ins, newest first. */
export async function readCheckInHistory(database: Queryable, limit: number): Promise<CheckInHistoryRow[]> {
  const rows = await readRows(database, checkIns, { orderBy: [desc(checkIns.date)], limit: limit + 1 });
  return rows
    .slice(0, limit)
    .map((checkIn, index) => ({ checkIn, previousWeightKg: rows[index + 1]?.weightKg }));
}
