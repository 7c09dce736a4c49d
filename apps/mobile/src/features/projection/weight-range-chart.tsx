import { toDisplayValue, type HorizonMonths, type HorizonRanges } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartLegend } from '@/components/charts/chart-legend';
import { LineChart } from '@/components/charts/line-chart';
import { Section } from '@/components/ui/section';
import { useFormat } from '@/i18n/use-format';

import type { CurrentProjection } from './current-projection';
import { useRangeFormat } from './use-range-format';

interface WeightRangeChartProps {
  projection: CurrentProjection;
  horizon: HorizonRanges;
  onSelect: (months: HorizonMonths) => void;
}

export function WeightRangeChart({ projection, horizon, onSelect }: WeightRangeChartProps): ReactNode {
  const { t } = useTranslation(['projection', 'common']);
  const { formatNumber, formatWeight, units } = useFormat();
  const { formatWeightRange } = useRangeFormat();
  const { input, estimate } = projection;
  const startWeight = toDisplayValue(input.weightKg, units);
  const band = [
    { x: 0, min: startWeight, max: startWeight },
    ...estimate.horizons.map(({ months, weightKgLow, weightKgHigh }) => ({
      x: months,
      min: toDisplayValue(weightKgLow, units),
      max: toDisplayValue(weightKgHigh, units),
    })),
  ];
  const formatMonths = (count: number) => (count === 0 ? t('start') : t('chart.month', { count }));

  return (
    <Section title={t('chart.title')}>
      <LineChart
        summary={t('chart.label', { start: formatWeight(input.weightKg) })}
        band={band}
        points={band.map(({ x, min, max }) => ({ x, value: (min + max) / 2 }))}
        target={toDisplayValue(input.targetWeightKg, units)}
        xDomain={[0, 12]}
        xTicks={band.map(({ x }) => ({ x, label: formatMonths(x) }))}
        formatValue={(value) => formatNumber(value)}
        selection={{
          index: band.findIndex(({ x }) => x === horizon.months),
          description: `${t('common:months', { count: horizon.months })}, ${formatWeightRange(horizon.weightKgLow, horizon.weightKgHigh)}`,
          // Index 0 is the start, which has no tab.
          onSelect: (index) => onSelect(estimate.horizons[index - 1]?.months ?? 3),
        }}
      />
      <ChartLegend
        items={[
          { mark: 'band', label: t('chart.range') },
          { mark: 'target', label: t('chart.target', { weight: formatWeight(input.targetWeightKg) }) },
        ]}
      />
    </Section>
  );
}
