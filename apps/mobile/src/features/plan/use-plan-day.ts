import type { LocalDate } from '@aplomb/core';
import { eq } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { findPlanDays } from '@/db/plans';
import { entitlements } from '@/db/schema/entitlement';
import { planDays, type PlanDay } from '@/db/schema/plans';
import { readDaySummaries, type DaySummary } from '@/features/training/day-summaries';
import { TRAINING_TABLES } from '@/features/training/training-days';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-today';

export type PlanDaySummary = DaySummary & { planDay: PlanDay };

async function readPlanDay(
  database: Queryable,
  id: string,
  today: LocalDate,
): Promise<PlanDaySummary | null> {
  const [planDay] = await findPlanDays(database, eq(planDays.id, id));
  if (!planDay) return null;
  const [summary] = await readDaySummaries(database, {
    startDate: planDay.date,
    endDate: planDay.date,
    today,
  });
  return summary ? { ...summary, planDay } : null;
}

/** The day with its status and sessions; null when no cached plan has it. */
export function usePlanDay(id: string) {
  const today = useToday();
  return useLocalQuery({
    key: ['planDay', id, today],
    tables: [...TRAINING_TABLES, entitlements],
    read: (database) => readPlanDay(database, id, today),
  });
}
