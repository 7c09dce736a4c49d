import type { LocalDate } from '@aplomb/core';

import { readActivePlan, readPlanDays } from '@/db/plans';
import { planDays, plans } from '@/db/schema/plans';

import { useLocalQuery } from './use-local-query';

export function useActivePlan() {
  return useLocalQuery({ key: ['activePlan'], tables: [plans], read: readActivePlan });
}

/** The days of every plan from startDate to endDate inclusive. */
export function usePlanDays(startDate: LocalDate, endDate: LocalDate) {
  return useLocalQuery({
    key: ['planDays', startDate, endDate],
    tables: [planDays],
    read: (database) => readPlanDays(database, startDate, endDate),
  });
}
