import { listProjectedRanges, toDisplayValue, type DatedWeight, type WeightProjection } from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartLegend } from '@/components/charts/chart-legend';
import { LineChart } from '@/components/charts/line-chart';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/i18n/use-format';

import type { ChartDates } from './chart-period';
import { useDateAxis } from './use-date-axis';

interface WeightChartProps extends ChartDates {
  /** Oldest first. */
  weights: readonly DatedWeight[];
  projection: WeightProjection;
  targetKg: number;
}

export function WeightChart({
  weights,
  projection,
  targetKg,
  startDate,
  endDate,
}: WeightChartProps): ReactNode {
  const { t } = useTranslation('progress');
  const { units, formatDate, formatNumber, formatWeight } = useFormat();
  const { getX, xDomain, xTicks } = useDateAxis(startDate, endDate);
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const selectedIndex = Math.min(touchedIndex, weights.length - 1);
  const ranges = listProjectedRanges(projection, startDate, endDate);
  const toUnits = (weightKg: number) => toDisplayValue(weightKg, units);
  const describeWeight = (weight: DatedWeight | undefined) =>
    weight &&
    t('measurementOn', { value: formatWeight(weight.weightKg), date: formatDate(weight.date, 'long') });
  const selectedWeight = weights[selectedIndex];

  return (
    <View className="gap-2">
      {selectedWeight && (
        <View aria-hidden className="flex-row justify-between gap-3 border-t border-rule pt-3">
          <Text variant="data" tone="muted">
            {formatDate(selectedWeight.date, 'long')}
          </Text>
          <Text variant="data">{formatWeight(selectedWeight.weightKg)}</Text>
        </View>
      )}
      <LineChart
        summary={t('weight.summary', {
          count: weights.length,
          first: describeWeight(weights[0]),
          last: describeWeight(weights.at(-1)),
          target: formatWeight(targetKg),
        })}
        points={weights.map(({ date, weightKg }) => ({ x: getX(date), value: toUnits(weightKg) }))}
        band={ranges.map(({ date, min, max }) => ({ x: getX(date), min: toUnits(min), max: toUnits(max) }))}
        target={toUnits(targetKg)}
        xDomain={xDomain}
        xTicks={xTicks}
        formatValue={(value) => formatNumber(value, 1)}
        selection={{
          index: selectedIndex,
          description: describeWeight(selectedWeight),
          onSelect: setTouchedIndex,
        }}
        height={176}
      />
      <ChartLegend
        items={[
          { mark: 'band', label: t('weight.projectedRange') },
          { mark: 'target', label: t('weight.target', { weight: formatWeight(targetKg) }) },
        ]}
      />
    </View>
  );
}
