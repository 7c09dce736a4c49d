import type { MealType, Recipe } from '@aplomb/catalog';

import type { LocalDate } from '../basics';
import { sumNutrients, type Nutrients } from './nutrients';
import { calculateRecipeIntake } from './servings';

export interface PlannedMeal {
  date: LocalDate;
  mealType: MealType;
  recipe: Recipe;
  servings: number;
}

export const KCAL_TOLERANCE = 0.05;
export const MIN_PROTEIN_RATIO = 0.9;

/** How a day's planned meals miss its target. A field is 0 when the plan is within its bound. */
export interface MealPlanShortfall {
  /** Negative when the meals provide too little. */
  kcalDifference: number;
  missingProteinG: number;
}

export function sumMeals(meals: readonly PlannedMeal[]): Nutrients {
  return sumNutrients(meals.map(({ recipe, servings }) => calculateRecipeIntake(recipe, servings)));
}

export function calculateShortfall(total: Nutrients, target: Nutrients): MealPlanShortfall {
  const kcalDifference = total.kcal - target.kcal;
  return {
    kcalDifference: Math.abs(kcalDifference) > target.kcal * KCAL_TOLERANCE ? kcalDifference : 0,
    missingProteinG:
      total.proteinG < target.proteinG * MIN_PROTEIN_RATIO ? target.proteinG - total.proteinG : 0,
  };
}
