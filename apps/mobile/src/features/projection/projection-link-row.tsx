import { router } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';

import { useCurrentProjection } from './use-current-projection';
import { useRangeFormat } from './use-range-format';

export function ProjectionLinkRow(): ReactNode {
  const { t } = useTranslation('projection');
  const { formatWeightRange } = useRangeFormat();
  const projection = useCurrentProjection();
  const horizon = projection?.estimate.horizons.find(({ months }) => months === projection.months);
  const hint =
    horizon &&
    t('linkHint', {
      months: horizon.months,
      range: formatWeightRange(horizon.weightKgLow, horizon.weightKgHigh),
    });
  return (
    <ListRow icon={ChartSpline} title={t('title')} hint={hint} onPress={() => router.push('/projection')} />
  );
}
