import { calculateSessionXp, sumBy } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/stat-row';
import { useFormat } from '@/i18n/use-format';

import { getSetCounts, type StoredSession } from './session-store';
import { getDurationMinutes } from './session-summaries';

export function SessionStats({ session }: { session: StoredSession }): ReactNode {
  const { t } = useTranslation('session');
  const { formatNumber, formatClock } = useFormat();
  const setCounts = getSetCounts(session);
  const repCount = sumBy(session.sets, (set) => set.reps ?? 0);
  const holdSeconds = sumBy(session.sets, (set) => set.seconds ?? 0);

  return (
    <StatRow
      stats={[
        { label: t('stats.sets'), value: `${setCounts.completedSetCount}/${setCounts.plannedSetCount}` },
        { label: t('stats.minutes'), value: formatNumber(getDurationMinutes(session.log)) },
        repCount === 0 && holdSeconds > 0
          ? { label: t('stats.held'), value: formatClock(holdSeconds) }
          : { label: t('stats.reps'), value: formatNumber(repCount) },
        { label: t('stats.xp'), value: `+${formatNumber(calculateSessionXp(setCounts))}`, tone: 'accent' },
      ]}
    />
  );
}
