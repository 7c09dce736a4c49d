import { checkIns } from '@/db/schema/progress';
import { useLocalQuery } from '@/hooks/use-local-query';

import { readLatestCheckIn } from './check-in-queries';

export function useLatestCheckIn() {
  return useLocalQuery({
    key: ['latestCheckIn'],
    tables: [checkIns],
    read: (database) => readLatestCheckIn(database),
  });
}
