import { calculateSessionXp, countSetsUntilDone } from '@aplomb/core';
import { useTranslation } from 'react-i18next';

import { getSetCounts, type StoredSession } from '@/features/training/session-store';

/** What finishing now would earn, and what it would mean for the day. */
export function useEarningsMessage(session: StoredSession): string {
  const { t } = useTranslation('session');
  const setCounts = getSetCounts(session);
  const { completedSetCount: count, plannedSetCount: total } = setCounts;
  if (count === 0) return t('finish.nothingLogged');

  const earned = t('finish.earns', { count, total, xp: calculateSessionXp(setCounts) });
  const missingSetCount = countSetsUntilDone(setCounts);
  if (missingSetCount === 0) return `${earned} ${t('finish.countsAsDone')}`;

  const partial = `${earned} ${t('finish.setsUntilDone', { count: missingSetCount })}`;
  return session.log.isExtra ? partial : `${partial} ${t('finish.endsStreak')}`;
}
