import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/bar-chart';
import { ChartHeader } from '@/components/charts/chart-header';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { WeeklyVolume } from '@/features/training/weekly-volume';
import { useFormat } from '@/i18n/use-format';

const METRICS = ['setCount', 'sessionCount'] as const;
const WEEKS_PER_LABEL = 4;

/** weeks is oldest first and ends with the current week. */
export function VolumeCard({ weeks }: { weeks: readonly WeeklyVolume[] }): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDate, formatNumber } = useFormat();
  const [metric, setMetric] = useState<(typeof METRICS)[number]>('setCount');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedWeek = selectedIndex === null ? undefined : weeks[selectedIndex];
  const currentCount = weeks.at(-1)?.[metric] ?? 0;
  const detail = selectedWeek && {
    label: t('volume.weekOf', { date: formatDate(selectedWeek.weekStart, 'short') }),
    value: t(`volume.${metric}.amount`, { count: selectedWeek[metric] }),
  };

  return (
    <Card>
      <ChartHeader
        title={t(`volume.${metric}.title`)}
        value={formatNumber(currentCount)}
        caption={t('volume.thisWeek')}
        detail={detail}
      />
      <BarChart
        summary={t('volume.summary', {
          title: t(`volume.${metric}.title`),
          weekCount: weeks.length,
          values: weeks.map((week) => week[metric]).join(', '),
        })}
        bars={weeks.map((week, index) => ({
          value: week[metric] > 0 ? week[metric] : null,
          label:
            (weeks.length - 1 - index) % WEEKS_PER_LABEL === 0
              ? formatDate(week.weekStart, 'short')
              : undefined,
        }))}
        formatValue={(value) => formatNumber(value)}
        selection={{
          index: selectedIndex,
          description: detail && `${detail.label}, ${detail.value}`,
          onSelect: setSelectedIndex,
        }}
        height={140}
      />
      <SegmentedControl
        label={t('volume.metric')}
        options={METRICS.map((value) => ({ value, label: t(`volume.${value}.label`) }))}
        value={metric}
        onChange={setMetric}
      />
    </Card>
  );
}
