import { readProfile } from '@/db/account';
import { profiles } from '@/db/schema/account';
import { checkIns } from '@/db/schema/progress';
import { useLocalQuery } from '@/hooks/use-local-query';

import { readLatestCheckIn } from './check-in-queries';

/** The weight of the latest check-in, or the start weight until the first one. Null without a profile. */
export function useCurrentWeightKg() {
  return useLocalQuery({
    key: ['currentWeightKg'],
    tables: [checkIns, profiles],
    read: async (database) =>
      (await readLatestCheckIn(database))?.weightKg ?? (await readProfile(database))?.startWeightKg ?? null,
  });
}
