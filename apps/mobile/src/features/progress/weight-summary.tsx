import { assessWeightTrend, type WeightProjection } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/i18n/use-format';

import type { BodyProgress } from './body-progress';

const STATUS_TONES = {
  baseline: 'muted',
  reached: 'accent',
  onTrack: 'accent',
  ahead: 'accent',
  behind: 'warning',
  above: 'warning',
  below: 'warning',
} as const;

interface WeightSummaryProps {
  progress: BodyProgress;
  projection: WeightProjection;
}

export function WeightSummary({ progress, projection }: WeightSummaryProps): ReactNode {
  const { t } = useTranslation('progress');
  const { formatWeight, formatWeightChange } = useFormat();
  const { profile, dayOne, current, latestCheckIn } = progress;
  // The weight from which a projection starts is inside its range by construction.
  const trend =
    current.date > projection.start.date
      ? assessWeightTrend(projection, current, profile.targetWeightKg)
      : null;
  const status = trend?.status ?? 'baseline';
  const range = trend && { min: formatWeight(trend.rangeKg.min), max: formatWeight(trend.rangeKg.max) };

  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline">{t('weight.title')}</Text>
        <Tag label={t(`weight.status.${status}.label`)} tone={STATUS_TONES[status]} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="hero">{formatWeight(current.weightKg)}</Text>
        {latestCheckIn && (
          <View>
            <Text variant="rowTitle">{formatWeightChange(current.weightKg - dayOne.weightKg)}</Text>
            <Text variant="hint">{t('weight.sinceDayOne')}</Text>
          </View>
        )}
      </View>
      <Text variant="secondary">{t(`weight.status.${status}.message`, { ...range })}</Text>
    </View>
  );
}
