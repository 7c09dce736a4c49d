import { describe, expect, it } from 'vitest';

import { getCheckInDueDate, isImplausibleWeightChange } from './check-ins';

describe('getCheckInDueDate', () => {
  it('is 7 days after the last check-in', () => {
    expect(getCheckInDueDate('2027-01-04', '2027-03-25')).toBe('2027-04-01');
  });

  it('is 7 days after day one until the first check-in', () => {
    expect(getCheckInDueDate('2027-01-04', null)).toBe('2027-01-11');
  });
});

describe('isImplausibleWeightChange', () => {
  const previous = { date: '2027-01-04', weightKg: 80 };

  it.each([
    { date: '2027-01-11', weightKg: 84, expected: false },
    { date: '2027-01-11', weightKg: 84.1, expected: true },
    { date: '2027-01-11', weightKg: 75.9, expected: true },
    { date: '2027-01-05', weightKg: 81.5, expected: false },
    { date: '2027-02-01', weightKg: 74, expected: false },
  ])('is $expected for $weightKg kg on $date after 80 kg on 2027-01-04', ({ expected, ...next }) => {
    expect(isImplausibleWeightChange(previous, next)).toBe(expected);
  });
});
