import { describe, expect, it } from 'vitest';

import { getDayStatus } from './day-status';
import { createDaySession, createRestDay, createScheduledDay } from './test-builders';

const TODAY = '2027-01-12';
const YESTERDAY = '2027-01-11';

describe('getDayStatus', () => {
  it('is pending today', () => {
    expect(getDayStatus(createScheduledDay(TODAY), TODAY)).toBe('pending');
  });

  it('is missed after midnight', () => {
    expect(getDayStatus(createScheduledDay(YESTERDAY), TODAY)).toBe('missed');
  });

  it('is done at half of the planned sets', () => {
    const day = createScheduledDay(TODAY, createDaySession({ completedSetCount: 6 }));
    expect(getDayStatus(day, TODAY)).toBe('done');
  });

  it('is partial under half of the planned sets', () => {
    const day = createScheduledDay(TODAY, createDaySession({ completedSetCount: 5 }));
    expect(getDayStatus(day, TODAY)).toBe('partial');
  });

  it('is done when a partial day is redone', () => {
    const day = createScheduledDay(TODAY, createDaySession({ completedSetCount: 2 }), createDaySession());
    expect(getDayStatus(day, TODAY)).toBe('done');
  });

  it('stays pending while its session runs past midnight', () => {
    const day = createScheduledDay(YESTERDAY, createDaySession({ endedAt: null }));
    expect(getDayStatus(day, TODAY)).toBe('pending');
  });

  it('ignores a session that closed without a set', () => {
    const day = createScheduledDay(TODAY, createDaySession({ completedSetCount: 0 }));
    expect(getDayStatus(day, TODAY)).toBe('pending');
  });

  it('ignores an extra session', () => {
    const day = createRestDay(TODAY, createDaySession({ isExtra: true }));
    expect(getDayStatus(day, TODAY)).toBe('rest');
  });
});
