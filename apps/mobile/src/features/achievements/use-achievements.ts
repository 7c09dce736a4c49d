import { evaluateAchievements, listNewAchievements } from '@aplomb/core';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-today';

import { ACHIEVEMENT_TABLES, omitSession, readAchievementHistory } from './achievement-history';

export function useAchievements() {
  const today = useToday();
  return useLocalQuery({
    key: ['achievements', today],
    tables: ACHIEVEMENT_TABLES,
    read: async (database) => evaluateAchievements(await readAchievementHistory(database, today), today),
  });
}

/** The achievements that would be locked without this session. */
export function useNewAchievements(sessionLogId: string) {
  const today = useToday();
  return useLocalQuery({
    key: ['newAchievements', sessionLogId, today],
    tables: ACHIEVEMENT_TABLES,
    read: async (database) => {
      const history = await readAchievementHistory(database, today);
      const before = evaluateAchievements(omitSession(history, sessionLogId), today);
      return listNewAchievements(before, evaluateAchievements(history, today));
    },
  });
}
