import { profiles } from '@/db/schema/account';
import { plans } from '@/db/schema/plans';
import { checkIns } from '@/db/schema/progress';
import { useLocalQuery } from '@/hooks/use-local-query';

import { readBodyProgress } from './body-progress';

export function useBodyProgress() {
  return useLocalQuery({
    key: ['bodyProgress'],
    tables: [profiles, plans, checkIns],
    read: readBodyProgress,
  });
}
