import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { EmptyState, QueryState } from '@/components/ui/states';
import { activityDays } from '@/db/schema/progress';
import { useAccess } from '@/features/paywall/use-access';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-today';

import { ActivityChart } from './activity-chart';
import { ActivityConnection } from './activity-connection';
import { readRecentActivityDays } from './activity-days';

const PERIOD_DAY_COUNTS = [7, 30] as const;
const METRICS = ['steps', 'activeKcal'] as const;

export function ActivitySection(): ReactNode {
  const { t } = useTranslation('activity');
  const { isEntitled } = useAccess();
  const today = useToday();
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAY_COUNTS[0]);
  const query = useLocalQuery({
    key: ['recentActivityDays', today],
    tables: [activityDays],
    read: (database) => readRecentActivityDays(database, today),
  });

  return (
    <Section title={t('title')}>
      <QueryState query={query} skeletonHeights={[180]}>
        {(days) => (
          <>
            {isEntitled && <ActivityConnection hasStoredDays={days.length > 0} />}
            {!isEntitled && days.length === 0 && (
              <EmptyState
                icon={Footprints}
                title={t('states.expired.title')}
                message={t('states.expired.message')}
              />
            )}
            {days.length > 0 && (
              <>
                <SegmentedControl
                  label={t('period')}
                  options={PERIOD_DAY_COUNTS.map((value) => ({
                    value,
                    label: t('days', { dayCount: value }),
                  }))}
                  value={dayCount}
                  onChange={setDayCount}
                />
                {METRICS.map((metric) => (
                  <ActivityChart
                    key={`${metric}:${dayCount}`}
                    activityDays={days}
                    metric={metric}
                    dayCount={dayCount}
                  />
                ))}
              </>
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
}
