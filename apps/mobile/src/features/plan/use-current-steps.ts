import { planDays, plans } from '@/db/schema/plans';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-today';

import { readCurrentSteps } from './current-steps';

/** The exercise id that this week prescribes, keyed by progression id. */
export function useCurrentSteps() {
  const today = useToday();
  return useLocalQuery({
    key: ['currentSteps', today],
    tables: [plans, planDays],
    read: (database) => readCurrentSteps(database, today),
  });
}
