import { useLocalQuery } from '@/hooks/use-local-query';

import { readExerciseResults } from './exercise-results';
import { SESSION_TABLES } from './session-summaries';

export function useExerciseResults(exerciseId: string, sessionCount: number) {
  return useLocalQuery({
    key: ['exerciseResults', exerciseId, sessionCount],
    tables: SESSION_TABLES,
    read: (database) => readExerciseResults(database, exerciseId, sessionCount),
  });
}
