import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { QueryState } from '@/components/ui/states';
import type { CurrentProjection } from '@/features/projection/current-projection';

import type { BodyProgress } from './body-progress';
import { CHART_PERIODS } from './chart-period';
import type { Measurements } from './use-measurements';
import { WeightChart } from './weight-chart';
import { WeightSummary } from './weight-summary';

interface WeightCardProps {
  progress: BodyProgress;
  projection: CurrentProjection;
  measurements: Measurements;
}

export function WeightCard({ progress, projection, measurements }: WeightCardProps): ReactNode {
  const { t } = useTranslation('progress');
  const { period, setPeriod, hasLongerHistory, dates, query } = measurements;
  const { dayOne, profile } = progress;
  const weightProjection = {
    start: { date: projection.startDate, weightKg: projection.input.weightKg },
    horizons: projection.estimate.horizons,
  };

  return (
    <Card variant="featured">
      <WeightSummary progress={progress} projection={weightProjection} />
      <QueryState query={query} skeletonHeights={[238]}>
        {(checkIns) => (
          <WeightChart
            key={period}
            weights={dates.startDate === dayOne.date ? [dayOne, ...checkIns] : checkIns}
            projection={weightProjection}
            targetKg={profile.targetWeightKg}
            {...dates}
          />
        )}
      </QueryState>
      {hasLongerHistory && (
        <SegmentedControl
          label={t('period.label')}
          options={CHART_PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
    </Card>
  );
}
