import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-today';

import { ACHIEVEMENT_TABLES } from './achievement-history';
import { readAchievements, readNewAchievements } from './achievement-reads';

export function useAchievements() {
  const today = useToday();
  return useLocalQuery({
    key: ['achievements', today],
    tables: ACHIEVEMENT_TABLES,
    read: (database) => readAchievements(database, today),
  });
}

export function useNewAchievements(sessionLogId: string) {
  const today = useToday();
  return useLocalQuery({
    key: ['newAchievements', sessionLogId, today],
    tables: ACHIEVEMENT_TABLES,
    read: (database) => readNewAchievements(database, sessionLogId, today),
  });
}
