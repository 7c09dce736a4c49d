import { describe, expect, it } from 'vitest';

import { calculateIntake, sumNutrients } from './nutrients';

const CHICKEN = { kcalPer100g: 165, proteinPer100g: 31, carbsPer100g: 0, fatPer100g: 3.6 };

describe('calculateIntake', () => {
  it('acceptance check 9: 150 g of a food at 165 kcal per 100 g is 248 kcal', () => {
    expect(calculateIntake(CHICKEN, 150)).toEqual({
      grams: 150,
      kcal: 248,
      proteinG: 46.5,
      carbsG: 0,
      fatG: 5.4,
    });
  });

  it('rounds an exact half up despite floating-point error', () => {
    expect(calculateIntake({ ...CHICKEN, kcalPer100g: 64.6 }, 250).kcal).toBe(162);
  });
});

describe('sumNutrients', () => {
  it('adds the values as the rows display them', () => {
    const row = calculateIntake(CHICKEN, 150);

    expect(sumNutrients([row, row])).toEqual({ kcal: 496, proteinG: 94, carbsG: 0, fatG: 10 });
  });
});
