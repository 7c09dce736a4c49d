import { describe, expect, it } from 'vitest';

import {
  assessWeightTrend,
  calculateTargetProgress,
  getProjectedRange,
  listProjectedRanges,
  type WeightProjection,
} from './weight-trend';

const MONTH_3 = '2027-04-05';

function createProjection(weightKgLow: number, weightKgHigh: number): WeightProjection {
  return {
    start: { date: '2027-01-04', weightKg: 80 },
    horizons: [{ months: 3, weightKgLow, weightKgHigh }],
  };
}

const LOSS = createProjection(75, 77);
const GAIN = createProjection(81, 82.6);
const MAINTENANCE = createProjection(79.2, 80.8);

describe('getProjectedRange', () => {
  it.each([
    { date: '2026-12-01', expected: { min: 79.2, max: 80.8 } },
    { date: '2027-01-04', expected: { min: 79.2, max: 80.8 } },
    { date: '2027-02-01', expected: { min: 77.9, max: 79.6 } },
    { date: MONTH_3, expected: { min: 75, max: 77 } },
    { date: '2029-01-01', expected: { min: 75, max: 77 } },
  ])('is $expected on $date', ({ date, expected }) => {
    expect(getProjectedRange(LOSS, date)).toEqual(expected);
  });
});

describe('listProjectedRanges', () => {
  it('starts at the projection and has a vertex at each horizon', () => {
    const dates = listProjectedRanges(LOSS, '2026-12-01', '2027-05-01').map(({ date }) => date);

    expect(dates).toEqual(['2027-01-04', MONTH_3, '2027-05-01']);
  });

  it('is empty before the projection starts', () => {
    expect(listProjectedRanges(LOSS, '2026-11-01', '2026-12-01')).toEqual([]);
  });
});

describe('assessWeightTrend', () => {
  it.each([
    { name: 'loss', projection: LOSS, targetKg: 70, weightKg: 77, expected: 'onTrack' },
    { name: 'loss', projection: LOSS, targetKg: 70, weightKg: 74, expected: 'ahead' },
    { name: 'loss', projection: LOSS, targetKg: 70, weightKg: 78, expected: 'behind' },
    { name: 'loss', projection: LOSS, targetKg: 70, weightKg: 70.4, expected: 'reached' },
    { name: 'loss', projection: LOSS, targetKg: 70, weightKg: 69, expected: 'reached' },
    { name: 'gain', projection: GAIN, targetKg: 88, weightKg: 84, expected: 'ahead' },
    { name: 'gain', projection: GAIN, targetKg: 88, weightKg: 80, expected: 'behind' },
    { name: 'maintenance', projection: MAINTENANCE, targetKg: 80, weightKg: 80, expected: 'onTrack' },
    { name: 'maintenance', projection: MAINTENANCE, targetKg: 80, weightKg: 82, expected: 'above' },
    { name: 'maintenance', projection: MAINTENANCE, targetKg: 80, weightKg: 78, expected: 'below' },
  ])('is $expected at $weightKg kg in a $name projection', ({ projection, targetKg, weightKg, expected }) => {
    expect(assessWeightTrend(projection, { date: MONTH_3, weightKg }, targetKg).status).toBe(expected);
  });
});

describe('calculateTargetProgress', () => {
  it.each([
    { name: 'half of a loss', projectionStartKg: 90, currentKg: 85, targetKg: 80, expected: 0.5 },
    {
      name: 'a loss that spans two plans',
      projectionStartKg: 86,
      currentKg: 85,
      targetKg: 80,
      expected: 0.5,
    },
    { name: 'a loss past the target', projectionStartKg: 90, currentKg: 78, targetKg: 80, expected: 1 },
    { name: 'a gain after a loss', projectionStartKg: 75, currentKg: 76, targetKg: 80, expected: 0.2 },
    { name: 'a gain during a loss', projectionStartKg: 90, currentKg: 92, targetKg: 80, expected: 0 },
    { name: 'a drift from a held weight', projectionStartKg: 90, currentKg: 92, targetKg: 90, expected: 0 },
  ])('is $expected for $name', ({ expected, projectionStartKg, currentKg, targetKg }) => {
    expect(calculateTargetProgress({ dayOneKg: 90, projectionStartKg, currentKg, targetKg })).toBe(expected);
  });
});
