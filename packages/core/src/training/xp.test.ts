import { describe, expect, it } from 'vitest';

import { calculateLevel, calculateLevelProgress, calculateSessionXp, countSetsUntilDone } from './xp';

describe('calculateSessionXp', () => {
  it.each([
    { completedSetCount: 12, plannedSetCount: 12, expectedXp: 170 },
    { completedSetCount: 6, plannedSetCount: 12, expectedXp: 110 },
    { completedSetCount: 5, plannedSetCount: 12, expectedXp: 50 },
    { completedSetCount: 7, plannedSetCount: 15, expectedXp: 70 },
    { completedSetCount: 0, plannedSetCount: 12, expectedXp: 0 },
    { completedSetCount: 0, plannedSetCount: 0, expectedXp: 0 },
  ])(
    'gives $expectedXp XP for $completedSetCount of $plannedSetCount sets',
    ({ expectedXp, ...setCounts }) => {
      expect(calculateSessionXp(setCounts)).toBe(expectedXp);
    },
  );
});

describe('countSetsUntilDone', () => {
  it('rounds half of an odd set count up', () => {
    expect(countSetsUntilDone({ completedSetCount: 5, plannedSetCount: 15 })).toBe(3);
  });
});

describe('calculateLevel', () => {
  it.each([
    [0, 0],
    [99, 0],
    [100, 1],
    [399, 1],
    [400, 2],
    [10_000, 10],
  ])('maps %i XP to level %i', (totalXp, expectedLevel) => {
    expect(calculateLevel(totalXp)).toBe(expectedLevel);
  });
});

describe('calculateLevelProgress', () => {
  it('measures progress between two level thresholds', () => {
    expect(calculateLevelProgress(250)).toEqual({ level: 1, nextLevelXp: 400, fraction: 0.5 });
  });
});
