import { getExercise } from '@aplomb/catalog';
import type { LocalDate } from '@aplomb/core';

import type { Queryable } from '@/db/database';
import { readActivePlan, readPlanDays } from '@/db/plans';

import { getCurrentWeekIndex, getPlanWeek, listItems } from './plan-weeks';

export async function readCurrentSteps(
  database: Queryable,
  today: LocalDate,
): Promise<Record<string, string>> {
  const plan = await readActivePlan(database);
  if (!plan) return {};
  const week = getPlanWeek(plan, plan.isLocked ? 0 : getCurrentWeekIndex(plan, today));
  const items = listItems(await readPlanDays(database, week.startDate, week.endDate));
  return Object.fromEntries(
    items.map(({ exerciseId }) => [getExercise(exerciseId).progressionId, exerciseId]),
  );
}
