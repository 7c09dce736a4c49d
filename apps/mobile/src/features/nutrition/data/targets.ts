import {
  calculateAge,
  calculateNutritionTarget,
  MACROS,
  type LocalDate,
  type Nutrients,
  type NutritionTargetInput,
} from '@aplomb/core';
import { asc, desc, lte } from 'drizzle-orm';

import { readProfile } from '@/db/account';
import type { Queryable } from '@/db/database';
import { readActivePlan } from '@/db/plans';
import { readRows } from '@/db/reads';
import { deriveRowId } from '@/db/row-ids';
import { nutritionTargets } from '@/db/schema/nutrition';
import { writeRows } from '@/db/writes';
import { readLatestCheckIn } from '@/features/check-in/check-in-queries';

export interface TargetChange {
  previous: Nutrients | null;
  current: Nutrients;
  hasChanged: boolean;
}

/** The target in force on date. A date before the first target takes the first one. */
export async function readTarget(database: Queryable, date: LocalDate): Promise<Nutrients | null> {
  const [latestRow] = await readRows(database, nutritionTargets, {
    where: lte(nutritionTargets.date, date),
    orderBy: [desc(nutritionTargets.date)],
    limit: 1,
  });
  const [row] = latestRow
    ? [latestRow]
    : await readRows(database, nutritionTargets, { orderBy: [asc(nutritionTargets.date)], limit: 1 });
  return row ? { kcal: row.kcal, proteinG: row.proteinG, carbsG: row.carbsG, fatG: row.fatG } : null;
}

/** Null until the user has a profile and a plan. */
export async function readTargetInput(
  database: Queryable,
  today: LocalDate,
): Promise<NutritionTargetInput | null> {
  const profile = await readProfile(database);
  const plan = await readActivePlan(database);
  if (!profile || !plan) return null;

  const latestCheckIn = await readLatestCheckIn(database);
  return {
    sex: profile.sex,
    age: calculateAge(profile.birthYear, today),
    heightCm: profile.heightCm,
    weightKg: latestCheckIn?.weightKg ?? profile.startWeightKg,
    sessionsPerWeek: plan.requestSnapshot.sessionsPerWeek,
    focus: plan.requestSnapshot.focus,
  };
}

/** Recomputes the target, and stores it from today on when it differs. Past days keep theirs. */
export async function updateTarget(database: Queryable, today: LocalDate): Promise<TargetChange | null> {
  const input = await readTargetInput(database, today);
  if (!input) return null;

  const previous = await readTarget(database, today);
  const current = calculateNutritionTarget(input);
  const hasChanged =
    previous?.kcal !== current.kcal || MACROS.some((macro) => previous[macro] !== current[macro]);
  if (hasChanged) {
    await writeRows(database, nutritionTargets, [
      { id: deriveRowId('nutritionTargets', today), date: today, ...current },
    ]);
  }
  return { previous, current, hasChanged };
}
