import type { DatedWeight, LocalDate } from '@aplomb/core';
import { asc, gte, isNotNull } from 'drizzle-orm';

import { readProfile } from '@/db/account';
import type { Queryable } from '@/db/database';
import { readRows } from '@/db/reads';
import type { Profile } from '@/db/schema/account';
import { checkIns, type CheckIn } from '@/db/schema/progress';
import { readDayOneDate, readLatestCheckIn } from '@/features/check-in/check-in-queries';

import { getChartDates } from './chart-period';

export interface BodyProgress {
  profile: Profile;
  dayOne: DatedWeight;
  /** The latest check-in, or day one until the first. */
  current: DatedWeight;
  latestCheckIn: CheckIn | null;
  latestPhotoCheckIn: CheckIn | null;
  /** The check-ins of the chart period that the tab opens on, oldest first. */
  quarterCheckIns: CheckIn[];
}

/** Null before onboarding has made a profile and a plan. */
export async function readBodyProgress(database: Queryable): Promise<BodyProgress | null> {
  const [profile, dayOneDate, latestCheckIn, latestPhotoCheckIn] = await Promise.all([
    readProfile(database),
    readDayOneDate(database),
    readLatestCheckIn(database),
    readLatestCheckIn(database, isNotNull(checkIns.photoId)),
  ]);
  if (!profile || dayOneDate === null) return null;
  const dayOne = { date: dayOneDate, weightKg: profile.startWeightKg };
  const current = latestCheckIn ?? dayOne;
  const { startDate } = getChartDates('quarter', dayOneDate, current.date);
  const quarterCheckIns = await readCheckInsSince(database, startDate);
  return { profile, dayOne, current, latestCheckIn, latestPhotoCheckIn, quarterCheckIns };
}

export function readCheckInsSince(database: Queryable, startDate: LocalDate): Promise<CheckIn[]> {
  return readRows(database, checkIns, {
    where: gte(checkIns.date, startDate),
    orderBy: [asc(checkIns.date)],
  });
}
