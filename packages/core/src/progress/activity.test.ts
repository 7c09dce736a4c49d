import { describe, expect, it } from 'vitest';

import { mergeDailyTotals, summarizeActivity } from './activity';

describe('mergeDailyTotals', () => {
  it('keeps a day that has only one metric', () => {
    const days = mergeDailyTotals({ steps: [], activeKcal: [{ date: '2027-01-11', value: 99.6 }] });

    expect(days).toEqual([{ date: '2027-01-11', steps: 0, activeKcal: 100 }]);
  });

  it('drops a day without data', () => {
    expect(mergeDailyTotals({ steps: [{ date: '2027-01-11', value: 0 }], activeKcal: [] })).toEqual([]);
  });
});

describe('summarizeActivity', () => {
  const activityDays = [
    { date: '2027-01-04', steps: 20_000, activeKcal: 0 },
    { date: '2027-01-05', steps: 6000, activeKcal: 0 },
    { date: '2027-01-08', steps: 9000, activeKcal: 0 },
    { date: '2027-01-11', steps: 300, activeKcal: 0 },
  ];
  const period = { today: '2027-01-11', dayCount: 7 };

  it('lists every day of the period, with null for a missing day', () => {
    const { days } = summarizeActivity(activityDays, { ...period, metric: 'steps' });

    expect(days.map(({ value }) => value)).toEqual([6000, null, null, 9000, null, null, 300]);
  });

  it('averages the complete days that have data', () => {
    expect(summarizeActivity(activityDays, { ...period, metric: 'steps' }).average).toBe(7500);
  });

  it('has no average for a metric that was never recorded', () => {
    expect(summarizeActivity(activityDays, { ...period, metric: 'activeKcal' }).average).toBeNull();
  });
});
