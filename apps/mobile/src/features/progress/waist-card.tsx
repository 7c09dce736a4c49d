import { getDisplayUnit, toDisplayValue } from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartHeader } from '@/components/charts/chart-header';
import { LineChart } from '@/components/charts/line-chart';
import { Card } from '@/components/ui/card';
import type { CheckIn } from '@/db/schema/progress';
import { useFormat } from '@/i18n/use-format';

import type { ChartDates } from './chart-period';
import { useDateAxis } from './use-date-axis';

interface WaistCardProps extends ChartDates {
  /** Oldest first. */
  checkIns: readonly CheckIn[];
}

/** Renders nothing when no check-in has a waist measurement. */
export function WaistCard({ checkIns, startDate, endDate }: WaistCardProps): ReactNode {
  const { t } = useTranslation('progress');
  const { units, formatDate, formatLength, formatNumber, formatSigned, getUnitLabel } = useFormat();
  const { getX, xDomain, xTicks } = useDateAxis(startDate, endDate);
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const waists = checkIns.flatMap(({ date, waistCm }) => (waistCm === null ? [] : [{ date, waistCm }]));
  const selectedIndex = Math.min(touchedIndex, waists.length - 1);
  const [first, last, selected] = [waists[0], waists.at(-1), waists[selectedIndex]];
  if (!first || !last || !selected) return null;

  const unit = getDisplayUnit('length', units);
  const change = `${formatSigned(toDisplayValue(last.waistCm - first.waistCm, unit), 1)}\u00a0${getUnitLabel(unit)}`;
  const describeWaist = ({ date, waistCm }: typeof first) =>
    t('measurementOn', { value: formatLength(waistCm), date: formatDate(date, 'long') });

  return (
    <Card>
      <ChartHeader
        title={t('waist.title')}
        value={formatLength(last.waistCm)}
        caption={t('waist.caption', { count: waists.length, change, date: formatDate(first.date, 'short') })}
        detail={{ label: formatDate(selected.date, 'short'), value: formatLength(selected.waistCm) }}
      />
      <LineChart
        summary={t('waist.summary', {
          count: waists.length,
          first: describeWaist(first),
          last: describeWaist(last),
        })}
        points={waists.map(({ date, waistCm }) => ({ x: getX(date), value: toDisplayValue(waistCm, unit) }))}
        xDomain={xDomain}
        xTicks={xTicks}
        formatValue={(value) => formatNumber(value, 1)}
        selection={{ index: selectedIndex, description: describeWaist(selected), onSelect: setTouchedIndex }}
        color="info"
        height={130}
      />
    </Card>
  );
}
