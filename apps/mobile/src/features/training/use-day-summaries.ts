import type { LocalDate } from '@aplomb/core';

import { entitlements } from '@/db/schema/entitlement';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-today';

import { readDaySummaries } from './day-summaries';
import { TRAINING_TABLES } from './training-days';

export function useDaySummaries(startDate: LocalDate, endDate: LocalDate) {
  const today = useToday();
  return useLocalQuery({
    key: ['daySummaries', startDate, endDate, today],
    tables: [...TRAINING_TABLES, entitlements],
    read: (database) => readDaySummaries(database, { startDate, endDate, today }),
  });
}
