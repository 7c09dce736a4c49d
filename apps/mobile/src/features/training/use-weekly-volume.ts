import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-today';

import { SESSION_TABLES } from './session-summaries';
import { readWeeklyVolume } from './weekly-volume';

export function useWeeklyVolume(weekCount: number) {
  const today = useToday();
  return useLocalQuery({
    key: ['weeklyVolume', weekCount, today],
    tables: SESSION_TABLES,
    read: (database) => readWeeklyVolume(database, weekCount, today),
  });
}
