import { addDays, addMonths, type LocalDate } from '@aplomb/core';

export const CHART_PERIODS = ['quarter', 'year', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const PERIOD_MONTH_COUNTS = { quarter: 3, year: 12 };
const FORECAST_DAY_COUNT = 21;

export interface ChartDates {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The period up to latestDate and three weeks ahead. It spans at least three months, also on day one. */
export function getChartDates(period: ChartPeriod, dayOneDate: LocalDate, latestDate: LocalDate): ChartDates {
  const periodStart = period === 'all' ? dayOneDate : addMonths(latestDate, -PERIOD_MONTH_COUNTS[period]);
  const startDate = periodStart > dayOneDate ? periodStart : dayOneDate;
  const forecastEnd = addDays(latestDate, FORECAST_DAY_COUNT);
  const shortestEnd = addMonths(startDate, PERIOD_MONTH_COUNTS.quarter);
  return { startDate, endDate: forecastEnd > shortestEnd ? forecastEnd : shortestEnd };
}
