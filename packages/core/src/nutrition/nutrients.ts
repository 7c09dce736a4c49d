import type { NutrientsPer100g } from '@aplomb/catalog';

import { roundTo, sumBy, type Range } from '../basics';

export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

/** The amount and nutrients of a food entry. */
export interface Intake extends Nutrients {
  grams: number;
}

export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
export type Macro = (typeof MACROS)[number];

export const KCAL_PER_GRAM: Record<Macro, number> = { proteinG: 4, carbsG: 4, fatG: 9 };

export const ENTRY_GRAMS_RANGE: Range = { min: 1, max: 2000 };

export function calculateIntake(food: NutrientsPer100g, grams: number): Intake {
  return {
    grams: roundTo(grams, 2),
    // The inner rounding removes floating-point error that would turn x.5 into x.4999.
    kcal: Math.round(roundTo((grams * food.kcalPer100g) / 100, 6)),
    proteinG: roundTo((grams * food.proteinPer100g) / 100, 2),
    carbsG: roundTo((grams * food.carbsPer100g) / 100, 2),
    fatG: roundTo((grams * food.fatPer100g) / 100, 2),
  };
}

/** Adds the values as they are displayed, in whole units, so that a total equals the sum of its rows. */
export function sumNutrients(rows: readonly Nutrients[]): Nutrients {
  return {
    kcal: sumBy(rows, (row) => Math.round(row.kcal)),
    proteinG: sumBy(rows, (row) => Math.round(row.proteinG)),
    carbsG: sumBy(rows, (row) => Math.round(row.carbsG)),
    fatG: sumBy(rows, (row) => Math.round(row.fatG)),
  };
}
