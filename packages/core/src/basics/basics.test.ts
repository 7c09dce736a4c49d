import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, countDaysBetween, getWeekday, getWeekStart } from './dates';
import { isInRange, parseDecimal } from './numbers';
import { WEIGHT_KG_RANGE } from './trainee';
import { toDisplayRange, toDisplayValue, toFeetAndInches, toStoredValue } from './units';

const SEED = { seed: 20270110 };

describe('parseDecimal', () => {
  it.each(['72.4', '72,4', ' 72,4 ', '72,40', '\u00a072.4'])('reads %j as 72.4', (text) => {
    expect(parseDecimal(text)).toBe(72.4);
  });

  it.each(['1 500', '1\u202f500'])('reads the grouped digits of %j', (text) => {
    expect(parseDecimal(text)).toBe(1500);
  });

  it.each(['', ' ', 'abc', '7 2', '1,2,3', '1e3', '0x10', 'Infinity', '72kg'])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  it('rejects a comma that could separate thousands or decimals', () => {
    expect(parseDecimal('1,500')).toBeNull();
  });
});

describe('units', () => {
  it('returns any weight typed in pounds unchanged', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 662, max: 5511 }),
        (tenths) => toDisplayValue(toStoredValue(tenths / 10, 'lb'), 'lb') === tenths / 10,
      ),
      SEED,
    );
  });

  it('displays bounds that are valid input', () => {
    const { min, max } = toDisplayRange(WEIGHT_KG_RANGE, 'lb');

    expect([min, max].map((bound) => isInRange(toStoredValue(bound, 'lb'), WEIGHT_KG_RANGE))).toEqual([
      true,
      true,
    ]);
  });

  it('carries twelve rounded inches into a foot', () => {
    expect(toFeetAndInches(182.85)).toEqual({ feet: 6, inches: 0 });
  });
});

describe('dates', () => {
  const dates = fc.integer({ min: 0, max: 5000 }).map((dayCount) => addDays('2020-01-01', dayCount));

  it('counts the days that were added', () => {
    fc.assert(
      fc.property(
        dates,
        fc.integer({ min: 1, max: 800 }),
        (date, dayCount) => countDaysBetween(date, addDays(date, dayCount)) === dayCount,
      ),
      SEED,
    );
  });

  it('starts every week on a Monday', () => {
    fc.assert(
      fc.property(dates, (date) => getWeekday(getWeekStart(date)) === 1),
      SEED,
    );
  });

  it('puts a Sunday at the end of its week', () => {
    expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
  });
});
