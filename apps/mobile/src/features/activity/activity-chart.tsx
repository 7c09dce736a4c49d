import {
  DAYS_PER_WEEK,
  summarizeActivity,
  type ActivityDay,
  type ActivityMetric,
  type LocalDate,
} from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/bar-chart';
import { ChartHeader } from '@/components/charts/chart-header';
import { ChartLegend } from '@/components/charts/chart-legend';
import { Card } from '@/components/ui/card';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

const DAYS_PER_DATE_LABEL = 14;
const METRIC_COLORS = { steps: 'accent', activeKcal: 'info' } as const;

interface ActivityChartProps {
  activityDays: readonly ActivityDay[];
  metric: ActivityMetric;
  dayCount: number;
}

export function ActivityChart({ activityDays, metric, dayCount }: ActivityChartProps): ReactNode {
  const { t } = useTranslation('activity');
  const { formatNumber, formatDate } = useFormat();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { days, average } = summarizeActivity(activityDays, { metric, today, dayCount });
  const selectedDay = days[selectedIndex ?? dayCount - 1];

  function formatAmount(value: number | null): string {
    return value === null ? t('noData') : t(`${metric}.amount`, { count: value, value: formatNumber(value) });
  }

  function getBarLabel(date: LocalDate, index: number): string | undefined {
    if (dayCount === DAYS_PER_WEEK) return formatDate(date, 'weekdayNarrow');
    return (dayCount - 1 - index) % DAYS_PER_DATE_LABEL === 0 ? formatDate(date, 'short') : undefined;
  }

  const detail = selectedDay && {
    label: selectedDay.date === today ? t('today') : formatDate(selectedDay.date, 'medium'),
    value: formatAmount(selectedDay.value),
  };

  return (
    <Card>
      <ChartHeader
        title={t(`${metric}.title`)}
        value={average === null ? '–' : formatNumber(average)}
        caption={t(`${metric}.average`)}
        detail={detail}
      />
      <BarChart
        summary={t('summary', { title: t(`${metric}.title`), dayCount, average: formatAmount(average) })}
        bars={days.map(({ date, value }, index) => ({ value, label: getBarLabel(date, index) }))}
        target={average ?? undefined}
        formatValue={(value) => formatNumber(value)}
        selection={{
          index: selectedIndex,
          description: detail && `${detail.label}, ${detail.value}`,
          onSelect: setSelectedIndex,
        }}
        color={METRIC_COLORS[metric]}
        height={140}
      />
      {average !== null && <ChartLegend items={[{ mark: 'target', label: t('averageLine') }]} />}
    </Card>
  );
}
