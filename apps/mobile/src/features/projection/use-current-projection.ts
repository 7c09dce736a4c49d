import { profiles } from '@/db/schema/account';
import { photos, projections } from '@/db/schema/photos';
import { plans } from '@/db/schema/plans';
import { checkIns } from '@/db/schema/progress';
import { useLocalQuery } from '@/hooks/use-local-query';

import { readCurrentProjection, type CurrentProjection } from './current-projection';

export function useCurrentProjectionQuery() {
  return useLocalQuery({
    key: ['currentProjection'],
    tables: [profiles, plans, checkIns, photos, projections],
    read: readCurrentProjection,
  });
}

/** Never uses the network. Null while it loads, and before onboarding. */
export function useCurrentProjection(): CurrentProjection | null {
  return useCurrentProjectionQuery().data ?? null;
}
