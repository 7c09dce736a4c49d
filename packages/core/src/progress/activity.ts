import { addDays, listDates, sumBy, type LocalDate } from '../basics';

export type ActivityMetric = 'steps' | 'activeKcal';

export interface ActivityDay extends Record<ActivityMetric, number> {
  date: LocalDate;
}

export interface DailyTotal {
  date: LocalDate;
  value: number;
}

export interface ActivitySummary {
  /** One entry per date, oldest first. value is null on a day without data. */
  days: { date: LocalDate; value: number | null }[];
  average: number | null;
}

/** Joins the totals of both metrics by date, oldest first, and drops the days without data. */
export function mergeDailyTotals(totals: Record<ActivityMetric, readonly DailyTotal[]>): ActivityDay[] {
  const getValue = (metric: ActivityMetric, date: LocalDate) =>
    Math.round(totals[metric].find((total) => total.date === date)?.value ?? 0);
  const dates = new Set([...totals.steps, ...totals.activeKcal].map(({ date }) => date));
  return [...dates]
    .sort()
    .map((date) => ({ date, steps: getValue('steps', date), activeKcal: getValue('activeKcal', date) }))
    .filter(({ steps, activeKcal }) => steps > 0 || activeKcal > 0);
}

/** The dayCount days up to today. The average skips days without data, and today, which is incomplete. */
export function summarizeActivity(
  activityDays: readonly ActivityDay[],
  { metric, today, dayCount }: { metric: ActivityMetric; today: LocalDate; dayCount: number },
): ActivitySummary {
  // A health store reports 0 for a metric that no device recorded.
  const valueByDate = new Map(
    activityDays.filter((day) => day[metric] > 0).map((day) => [day.date, day[metric]]),
  );
  const dates = listDates(addDays(today, 1 - dayCount), dayCount);
  const completeValues = dates.slice(0, -1).flatMap((date) => valueByDate.get(date) ?? []);
  return {
    days: dates.map((date) => ({ date, value: valueByDate.get(date) ?? null })),
    average:
      completeValues.length > 0
        ? Math.round(sumBy(completeValues, (value) => value) / completeValues.length)
        : null,
  };
}
