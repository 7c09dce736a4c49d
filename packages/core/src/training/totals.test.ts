import { describe, expect, it } from 'vitest';

import { createDaySession, createRestDay, createScheduledDay } from './test-builders';
import { calculateTrainingTotals } from './totals';

const TODAY = '2027-01-15';
const doneMonday = createScheduledDay('2027-01-11', createDaySession());
const doneWednesday = createScheduledDay('2027-01-13', createDaySession());

describe('calculateTrainingTotals', () => {
  it('continues the streak over a rest day', () => {
    const days = [doneMonday, createRestDay('2027-01-12'), doneWednesday];
    expect(calculateTrainingTotals(days, TODAY)).toEqual({
      totalXp: 340,
      streak: 2,
      bestStreak: 2,
      sessionCount: 2,
    });
  });

  it('keeps the streak while the session of today is pending', () => {
    expect(calculateTrainingTotals([doneWednesday, createScheduledDay(TODAY)], TODAY).streak).toBe(1);
  });

  it('ends the streak on a missed day and keeps the best streak', () => {
    const days = [doneMonday, doneWednesday, createScheduledDay('2027-01-14')];
    expect(calculateTrainingTotals(days, TODAY)).toMatchObject({ streak: 0, bestStreak: 2 });
  });

  it('ends the streak on a partial day, which earns set XP only', () => {
    const days = [doneWednesday, createScheduledDay(TODAY, createDaySession({ completedSetCount: 3 }))];
    expect(calculateTrainingTotals(days, TODAY)).toMatchObject({ streak: 0, totalXp: 200 });
  });

  it('counts the XP of an extra session without adding to the streak', () => {
    const days = [doneWednesday, createRestDay('2027-01-14', createDaySession({ isExtra: true }))];
    expect(calculateTrainingTotals(days, TODAY)).toMatchObject({ streak: 1, totalXp: 340 });
  });

  it('counts no XP for a session in progress', () => {
    const days = [createScheduledDay(TODAY, createDaySession({ endedAt: null }))];
    expect(calculateTrainingTotals(days, TODAY).totalXp).toBe(0);
  });

  it('continues from initial totals', () => {
    const initialTotals = { totalXp: 1000, streak: 4, bestStreak: 4, sessionCount: 6 };
    expect(calculateTrainingTotals([doneWednesday], TODAY, initialTotals)).toEqual({
      totalXp: 1170,
      streak: 5,
      bestStreak: 5,
      sessionCount: 7,
    });
  });
});
