import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-today';

import { TRAINING_TABLES } from './training-days';
import { readTrainingStats } from './training-stats';

export function useTrainingStats() {
  const today = useToday();
  return useLocalQuery({
    key: ['trainingStats', today],
    tables: TRAINING_TABLES,
    read: (database) => readTrainingStats(database, today),
  });
}
