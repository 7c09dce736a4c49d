import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { AGE_RANGE, FOCUSES, HEIGHT_CM_RANGE, SEXES, WEIGHT_KG_RANGE } from '../basics';
import { calculateNutritionTarget, explainNutritionTarget, type NutritionTargetInput } from './targets';

function createInput(overrides: Partial<NutritionTargetInput> = {}): NutritionTargetInput {
  return {
    sex: 'm',
    age: 30,
    heightCm: 180,
    weightKg: 80,
    sessionsPerWeek: 4,
    focus: 'definition',
    ...overrides,
  };
}

describe('calculateNutritionTarget', () => {
  it('acceptance check 8: a man of 80 kg, 180 cm and 30 with 4 definition sessions gets 2092 kcal', () => {
    expect(calculateNutritionTarget(createInput()).kcal).toBe(2092);
  });

  it('sets protein and fat by body weight and carbohydrates from the remainder', () => {
    expect(calculateNutritionTarget(createInput())).toMatchObject({
      proteinG: 160,
      fatG: 64,
      carbsG: 219,
    });
  });

  it.each([
    ['mass', 2792],
    ['skills', 2492],
    ['mobility', 2492],
  ] as const)('gives the %s focus %i kcal', (focus, expectedKcal) => {
    expect(calculateNutritionTarget(createInput({ focus })).kcal).toBe(expectedKcal);
  });

  it('uses the constant for women', () => {
    expect(calculateNutritionTarget(createInput({ sex: 'f', focus: 'skills' })).kcal).toBe(2260);
  });
});

describe('explainNutritionTarget', () => {
  it('lists each step of the calculation', () => {
    expect(explainNutritionTarget(createInput())).toMatchObject({
      basalKcal: 1780,
      activityFactor: 1.4,
      activityKcal: 712,
      adjustmentKcal: -400,
      deficitLimit: null,
      areMacrosScaled: false,
    });
  });

  it('stops the deficit at the basal rate', () => {
    const input = createInput({ sex: 'f', heightCm: 160, weightKg: 50, sessionsPerWeek: 2 });

    expect(explainNutritionTarget(input)).toMatchObject({
      deficitLimit: 'basalRate',
      target: { kcal: 1189 },
    });
  });

  it('applies no deficit under a BMI of 18.5', () => {
    expect(explainNutritionTarget(createInput({ weightKg: 58 }))).toMatchObject({
      deficitLimit: 'underweight',
      target: { kcal: 2184 },
    });
  });

  it('scales protein and fat down when they exceed the calorie target', () => {
    const input = createInput({ sex: 'f', age: 80, heightCm: 120, weightKg: 250 });

    expect(explainNutritionTarget(input)).toMatchObject({
      areMacrosScaled: true,
      target: { kcal: 3365, proteinG: 442, fatG: 177, carbsG: 1 },
    });
  });
});

describe('for every valid profile', () => {
  const inputArbitrary = fc.record({
    sex: fc.constantFrom(...SEXES),
    age: fc.integer(AGE_RANGE),
    heightCm: fc.integer(HEIGHT_CM_RANGE),
    weightKg: fc
      .integer({ min: WEIGHT_KG_RANGE.min * 10, max: WEIGHT_KG_RANGE.max * 10 })
      .map((hectograms) => hectograms / 10),
    sessionsPerWeek: fc.integer({ min: 2, max: 6 }),
    focus: fc.constantFrom(...FOCUSES),
  });

  function assertForAllInputs(predicate: (input: NutritionTargetInput) => boolean) {
    fc.assert(fc.property(inputArbitrary, predicate), { seed: 1, numRuns: 3000 });
  }

  it('returns non-negative integers', () => {
    assertForAllInputs((input) =>
      Object.values(calculateNutritionTarget(input)).every((value) => Number.isInteger(value) && value >= 0),
    );
  });

  it('never goes below the basal rate', () => {
    assertForAllInputs((input) => {
      const { basalKcal, target } = explainNutritionTarget(input);
      return target.kcal >= basalKcal;
    });
  });

  it('splits the calories into macros within rounding error', () => {
    assertForAllInputs((input) => {
      const { kcal, proteinG, carbsG, fatG } = calculateNutritionTarget(input);
      return Math.abs(4 * proteinG + 4 * carbsG + 9 * fatG - kcal) <= 7;
    });
  });

  it('lists steps that add up to the target', () => {
    assertForAllInputs((input) => {
      const { basalKcal, activityKcal, adjustmentKcal, target } = explainNutritionTarget(input);
      return basalKcal + activityKcal + adjustmentKcal === target.kcal;
    });
  });
});
