import { addDays, countDaysBetween, getYear, type LocalDate } from '@aplomb/core';

import { useFormat } from '@/i18n/use-format';

const TICK_FRACTIONS = [0, 0.5, 1];
const MAX_DAY_LABEL_SPAN_DAYS = 330;

/** The horizontal axis of a LineChart whose x is the number of days since startDate. */
export function useDateAxis(startDate: LocalDate, endDate: LocalDate) {
  const { formatDate } = useFormat();
  const spanDays = countDaysBetween(startDate, endDate);

  function formatTick(date: LocalDate): string {
    if (spanDays <= MAX_DAY_LABEL_SPAN_DAYS) return formatDate(date, 'short');
    return `${formatDate(date, 'month')} ${getYear(date)}`;
  }

  return {
    getX: (date: LocalDate) => countDaysBetween(startDate, date),
    xDomain: [0, spanDays] as const,
    xTicks: TICK_FRACTIONS.map((fraction) => Math.round(fraction * spanDays)).map((x) => ({
      x,
      label: formatTick(addDays(startDate, x)),
    })),
  };
}
