import { getWeekStart, type DatedWeight, type LocalDate, type NutritionTargetInput } from '@aplomb/core';

import type { Queryable } from '@/db/database';
import { readRow } from '@/db/reads';
import { deriveRowId } from '@/db/row-ids';
import { checkIns, type CheckIn } from '@/db/schema/progress';
import { deleteRows, writeRows } from '@/db/writes';
import { refreshNutritionTarget } from '@/features/nutrition/data/meal-planning';
import { readTargetInput } from '@/features/nutrition/data/targets';
import { markPhotoDeleted } from '@/features/photos/photo-rows';

import { readPreviousWeight } from './check-in-queries';

export type CheckInInput = Pick<CheckIn, 'date' | 'weightKg' | 'waistCm' | 'energy' | 'photoId'>;

/** The inputs of the nutrition target before and after a check-in. */
export interface TargetUpdate {
  previousInput: NutritionTargetInput;
  input: NutritionTargetInput;
}

export interface CheckInOutcome {
  checkIn: CheckInInput;
  previousWeight: DatedWeight | null;
  /** Null without a profile or a plan. */
  targetUpdate: TargetUpdate | null;
}

/** A calendar week has one check-in, so its Monday is the natural key. */
export function getCheckInId(date: LocalDate): string {
  return deriveRowId('checkIns', getWeekStart(date));
}

/** Writes or replaces the check-in of its week, and recomputes the nutrition target from today on. */
export function saveCheckIn(
  database: Queryable,
  checkIn: CheckInInput,
  today: LocalDate,
): Promise<CheckInOutcome> {
  return database.transaction(async (transaction) => {
    const previousInput = await readTargetInput(transaction, today);
    const id = getCheckInId(checkIn.date);
    const replacedPhotoId = (await readRow(transaction, checkIns, id))?.photoId;
    if (replacedPhotoId && replacedPhotoId !== checkIn.photoId)
      await markPhotoDeleted(transaction, replacedPhotoId);
    await writeRows(transaction, checkIns, [{ ...checkIn, id }]);

    await refreshNutritionTarget(transaction, today);
    const input = await readTargetInput(transaction, today);
    return {
      checkIn,
      previousWeight: await readPreviousWeight(transaction, checkIn.date),
      targetUpdate: previousInput && input && { previousInput, input },
    };
  });
}

/** Also deletes its photo, and recomputes the nutrition target from the weight that is now the latest. */
export function deleteCheckIn(
  database: Queryable,
  { id, photoId }: CheckIn,
  today: LocalDate,
): Promise<void> {
  return database.transaction(async (transaction) => {
    if (photoId) await markPhotoDeleted(transaction, photoId);
    await deleteRows(transaction, checkIns, [id]);
    await refreshNutritionTarget(transaction, today);
  });
}
