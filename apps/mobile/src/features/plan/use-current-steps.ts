import { getExercise } from '@aplomb/catalog';
import type { LocalDate } from '@aplomb/core';

import type { Queryable } from '@/db/database';
import { readActivePlan, readPlanDays } from '@/db/plans';
import { planDays, plans } from '@/db/schema/plans';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-today';

import { getCurrentWeekIndex, getPlanWeek, listItems } from './plan-weeks';

async function readCurrentSteps(database: Queryable, today: LocalDate): Promise<Record<string, string>> {
  const plan = await readActivePlan(database);
  if (!plan) return {};
  const week = getPlanWeek(plan, plan.isLocked ? 0 : getCurrentWeekIndex(plan, today));
  const items = listItems(await readPlanDays(database, week.startDate, week.endDate));
  return Object.fromEntries(
    items.map(({ exerciseId }) => [getExercise(exerciseId).progressionId, exerciseId]),
  );
}

/** The exercise id that this week prescribes, keyed by progression id. */
export function useCurrentSteps() {
  const today = useToday();
  return useLocalQuery({
    key: ['currentSteps', today],
    tables: [plans, planDays],
    read: (database) => readCurrentSteps(database, today),
  });
}
