import { calculateLeanMass, type HorizonRanges } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormat } from '@/i18n/use-format';

import type { CurrentProjection } from './current-projection';
import { useRangeFormat } from './use-range-format';

/** Weight, body fat and lean mass at horizon, each with its starting value. */
export function RangeRows({
  projection,
  horizon,
}: {
  projection: CurrentProjection;
  horizon: HorizonRanges;
}): ReactNode {
  const { t } = useTranslation('projection');
  const { formatWeight } = useFormat();
  const { formatWeightRange, formatPercentRange } = useRangeFormat();
  const { weightKg } = projection.input;
  const { startBodyFatLow, startBodyFatHigh } = projection.estimate;
  const rows = [
    {
      label: t('ranges.weight'),
      start: formatWeight(weightKg),
      estimate: formatWeightRange(horizon.weightKgLow, horizon.weightKgHigh),
    },
    {
      label: t('ranges.bodyFat'),
      start: formatPercentRange(startBodyFatLow, startBodyFatHigh),
      estimate: formatPercentRange(horizon.bodyFatLow, horizon.bodyFatHigh),
    },
    {
      label: t('ranges.leanMass'),
      start: formatWeightRange(
        calculateLeanMass(weightKg, startBodyFatHigh),
        calculateLeanMass(weightKg, startBodyFatLow),
      ),
      estimate: formatWeightRange(horizon.leanMassKgLow, horizon.leanMassKgHigh),
    },
  ];

  return (
    <View>
      {rows.map(({ label, start, estimate }) => (
        <View key={label} accessible className="flex-row items-center gap-3 border-b border-rule py-2">
          <View className="flex-1">
            <Text variant="rowTitle">{label}</Text>
            <Text variant="secondary">{t('ranges.from', { value: start })}</Text>
          </View>
          <Text variant="stat">{estimate}</Text>
        </View>
      ))}
    </View>
  );
}
