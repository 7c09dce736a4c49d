import { getChartDates } from './chart-period';

describe('getChartDates', () => {
  it('spans three months from day one before the first check-in', () => {
    expect(getChartDates('quarter', '2027-01-04', '2027-01-04')).toEqual({
      startDate: '2027-01-04',
      endDate: '2027-04-04',
    });
  });

  it.each([
    { period: 'quarter', startDate: '2028-10-01' },
    { period: 'year', startDate: '2028-01-01' },
    { period: 'all', startDate: '2027-01-04' },
  ] as const)('starts the period $period on $startDate', ({ period, startDate }) => {
    expect(getChartDates(period, '2027-01-04', '2029-01-01')).toEqual({ startDate, endDate: '2029-01-22' });
  });
});
