import { describe, expect, it } from 'vitest';

import type { ProjectionEstimate, ProjectionInput } from '../projection';
import { estimateFigureBodyFat } from './figure';

const input: ProjectionInput = {
  sex: 'm',
  age: 30,
  heightCm: 180,
  weightKg: 80,
  targetWeightKg: 74,
  focus: 'definition',
  sessionsPerWeek: 4,
};
const estimate: ProjectionEstimate = {
  startBodyFatLow: 21,
  startBodyFatHigh: 27,
  horizons: [
    {
      months: 3,
      weightKgLow: 75,
      weightKgHigh: 77,
      bodyFatLow: 17,
      bodyFatHigh: 23,
      leanMassKgLow: 58,
      leanMassKgHigh: 63,
    },
  ],
};

describe('estimateFigureBodyFat', () => {
  it('is the middle of the starting range at the start weight', () => {
    expect(estimateFigureBodyFat({ input, estimate }, 80)).toBe(24);
  });

  it('is the middle of the horizon that contains the weight', () => {
    expect(estimateFigureBodyFat({ input, estimate }, 76)).toBe(20);
  });

  it('rises with a weight above every horizon', () => {
    expect(estimateFigureBodyFat({ input, estimate }, 90)).toBeGreaterThan(24);
  });
});
