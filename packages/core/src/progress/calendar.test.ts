import { describe, expect, it } from 'vitest';

import { addMonths, getMonthEnd, listMonthWeeks } from './calendar';

describe('calendar', () => {
  it('clamps the day when it adds months', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  it('ends February on the 29th in a leap year', () => {
    expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
  });

  it.each([
    { date: '2027-02-15', mondays: ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22'] },
    {
      date: '2027-08-01',
      mondays: ['2027-07-26', '2027-08-02', '2027-08-09', '2027-08-16', '2027-08-23', '2027-08-30'],
    },
  ])('covers the month of $date with Monday-first weeks', ({ date, mondays }) => {
    expect(listMonthWeeks(date).map(([monday]) => monday)).toEqual(mondays);
  });

  it.each(['2027-03-28', '2027-10-31'])('lists the daylight-saving date %s once', (date) => {
    expect(
      listMonthWeeks(date)
        .flat()
        .filter((cellDate) => cellDate === date),
    ).toHaveLength(1);
  });
});
