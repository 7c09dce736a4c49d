import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { FOCUSES, HORIZON_MONTHS, SEXES } from '../basics';
import { assessTarget } from './assess-target';
import { estimateBodyFat } from './body-fat';
import { calculateProjection } from './formula';
import { createInput } from './test-inputs';
import { parseProjectionEstimate } from './validation';
import vectors from './vectors.json';

function projectYear(overrides) {
  return calculateProjection(createInput(overrides)).horizons[3];
}

describe.each(vectors)('shared vector: $name', ({ input, estimate, outlooks }) => {
  it('gives the same ranges as the server', () => {
    expect(calculateProjection(input)).toEqual(estimate);
  });

  it('gives the same target outlooks as the server', () => {
    expect(HORIZON_MONTHS.map((months) => assessTarget(input, months).outlook)).toEqual(outlooks);
  });
});

describe('calculateProjection', () => {
  it('estimates 23.9% body fat for a man of 30, 180 cm and 80 kg', () => {
    expect(estimateBodyFat(createInput())).toBeCloseTo(23.9, 1);
  });

  it('loses 4.7 kg in 13 weeks at a 400 kcal deficit', () => {
    expect(calculateProjection(createInput()).horizons[0].weightKgLow).toBe(75.3);
  });

  it('caps a gain at 0.25% a week', () => {
    expect(projectYear({ focus: 'mass', targetWeightKg: 100 }).weightKgHigh).toBe(90.4);
  });

  it('stops at the target', () => {
    expect(projectYear({ targetWeightKg: 72 }).weightKgLow).toBe(72);
  });

  it('stops at BMI 18.5 when the target is lower', () => {
    expect(projectYear({ weightKg: 65, targetWeightKg: 50 }).weightKgLow).toBe(60);
  });

  it('holds weight on a maintenance focus', () => {
    expect(projectYear({ focus: 'skills' })).toMatchObject({ weightKgLow: 79.2, weightKgHigh: 80.8 });
  });

  it('keeps more lean mass with more sessions', () => {
    expect(projectYear({ sessionsPerWeek: 6 }).leanMassKgLow).toBeGreaterThan(
      projectYear({ sessionsPerWeek: 2 }).leanMassKgLow,
    );
  });

  it('passes validation for every valid profile', () => {
    const createNumber = (min, max) =>
      fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
    const inputs = fc.record({
      sex: fc.constantFrom(...SEXES),
      age: fc.integer({ min: 16, max: 80 }),
      heightCm: createNumber(120, 230),
      weightKg: createNumber(30, 250),
      targetWeightKg: createNumber(30, 250),
      focus: fc.constantFrom(...FOCUSES),
      sessionsPerWeek: fc.integer({ min: 2, max: 6 }),
      waistCm: fc.option(createNumber(40, 250), { freq: 2 }),
    });

    fc.assert(
      fc.property(inputs, (input) => parseProjectionEstimate(calculateProjection(input), input) !== null),
      { seed: 7, numRuns: 5000 },
    );
  });
});
