import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { toLocalDate } from '../basics';
import { getDayStatus, type TrainingDay } from '../training/day-status';
import { calculateTrainingTotals, EMPTY_TRAINING_TOTALS } from '../training/totals';

// In Paris, 2027-10-31 lasts 25 hours: from 22:00 UTC the day before to 23:00 UTC.
const AT_00_30 = new Date('2027-10-30T22:30:00Z');
const AT_23_30 = new Date('2027-10-31T22:30:00Z');
const AT_23_55 = new Date('2027-10-31T22:55:00Z');
const PENDING_DAY: TrainingDay = { date: '2027-10-31', isScheduled: true, sessions: [] };

describe('a training day on which daylight saving ends', () => {
  beforeEach(() => {
    vi.stubEnv('TZ', 'Europe/Paris');
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it.each([AT_00_30, AT_23_30])('is pending at %s', (now) => {
    expect(getDayStatus(PENDING_DAY, toLocalDate(now))).toBe('pending');
  });

  it('is missed after local midnight', () => {
    expect(getDayStatus(PENDING_DAY, toLocalDate(new Date('2027-10-31T23:00:00Z')))).toBe('missed');
  });

  it('extends the streak when it is finished at 23:55', () => {
    const session = {
      isExtra: false,
      endedAt: AT_23_55.toISOString(),
      completedSetCount: 12,
      plannedSetCount: 12,
    };
    const earlierTotals = { ...EMPTY_TRAINING_TOTALS, streak: 4, bestStreak: 4 };

    const totals = calculateTrainingTotals(
      [{ ...PENDING_DAY, sessions: [session] }],
      toLocalDate(AT_23_55),
      earlierTotals,
    );

    expect(totals.streak).toBe(5);
  });
});
