import { addDays, type LocalDate } from '@aplomb/core';
import { and, asc, between, desc, isNotNull, lte } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { readRows } from '@/db/reads';
import { checkIns, type CheckIn } from '@/db/schema/progress';

/** A waist measured this soon after the start still describes the starting body. */
const WAIST_WINDOW_DAYS = 14;
/** A photo describes the starting body while the weights on the two dates differ by at most this share. */
const MAX_PHOTO_WEIGHT_DIFFERENCE = 0.03;

interface BaselineSources {
  /** When the focus or the target was last set. */
  startDate: LocalDate;
  /** Applies until the first check-in. */
  startWeightKg: number;
  photoDate: LocalDate | null;
}

interface Baseline {
  weightKg: number;
  waistCm: number | null;
  photoWeightKg: number;
  isPhotoUsable: boolean;
}

async function readCheckInAsOf(database: Queryable, date: LocalDate): Promise<CheckIn | undefined> {
  const [checkIn] = await readRows(database, checkIns, {
    where: lte(checkIns.date, date),
    orderBy: [desc(checkIns.date)],
    limit: 1,
  });
  return checkIn;
}

/** The body that a projection starts from. Later weights leave it unchanged, so progress can be compared with it. */
export async function readBaseline(
  database: Queryable,
  { startDate, startWeightKg, photoDate }: BaselineSources,
): Promise<Baseline> {
  const startCheckIn = await readCheckInAsOf(database, startDate);
  const photoCheckIn = await readCheckInAsOf(database, photoDate ?? startDate);
  const [firstTapeCheckIn] = await readRows(database, checkIns, {
    where: and(
      isNotNull(checkIns.waistCm),
      between(checkIns.date, startDate, addDays(startDate, WAIST_WINDOW_DAYS)),
    ),
    orderBy: [asc(checkIns.date)],
    limit: 1,
  });

  const weightKg = startCheckIn?.weightKg ?? startWeightKg;
  const photoWeightKg = photoCheckIn?.weightKg ?? startWeightKg;
  return {
    weightKg,
    waistCm: startCheckIn?.waistCm ?? firstTapeCheckIn?.waistCm ?? null,
    photoWeightKg,
    isPhotoUsable: Math.abs(photoWeightKg - weightKg) <= MAX_PHOTO_WEIGHT_DIFFERENCE * weightKg,
  };
}
