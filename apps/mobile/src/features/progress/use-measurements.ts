import { useState } from 'react';

import { checkIns } from '@/db/schema/progress';
import { useLocalQuery } from '@/hooks/use-local-query';

import { readCheckInsSince, type BodyProgress } from './body-progress';
import { getChartDates, type ChartPeriod } from './chart-period';

/** The check-ins of the period that the weight and waist charts share. */
export function useMeasurements({ dayOne, current, quarterCheckIns }: BodyProgress) {
  const [period, setPeriod] = useState<ChartPeriod>('quarter');
  const dates = getChartDates(period, dayOne.date, current.date);
  const { data, isError, refetch } = useLocalQuery({
    key: ['checkInsSince', dates.startDate],
    tables: [checkIns],
    read: (database) => readCheckInsSince(database, dates.startDate),
    enabled: period !== 'quarter',
  });
  const query = { data: period === 'quarter' ? quarterCheckIns : data, isError, refetch };
  const hasLongerHistory = getChartDates('quarter', dayOne.date, current.date).startDate > dayOne.date;
  return { period, setPeriod, hasLongerHistory, dates, query };
}

export type Measurements = ReturnType<typeof useMeasurements>;
