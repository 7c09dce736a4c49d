import type { Recipe } from '@aplomb/catalog';

import { sumMeals, type PlannedMeal } from './meals';
import { KCAL_PER_GRAM, type Nutrients } from './nutrients';
import { listAllowedRecipes, type DietaryRestriction } from './restrictions';
import { fitServings } from './servings';

export interface MealAlternative {
  recipe: Recipe;
  servings: number;
  nutrients: Nutrients;
  kcalDifference: number;
  proteinDifferenceG: number;
}

function calculateDistanceKcal({ kcalDifference, proteinDifferenceG }: MealAlternative): number {
  return Math.abs(kcalDifference) + Math.abs(proteinDifferenceG) * KCAL_PER_GRAM.proteinG;
}

/** The energy that the day's other meals leave for meal's slot. */
export function calculateSlotKcal(
  meal: PlannedMeal,
  dayMeals: readonly PlannedMeal[],
  target: Nutrients,
): number {
  return target.kcal - sumMeals(dayMeals.filter(({ mealType }) => mealType !== meal.mealType)).kcal;
}

/** The other recipes for meal's slot, scaled to slotKcal, nearest to meal in calories and protein first. */
export function listMealAlternatives(
  meal: PlannedMeal,
  slotKcal: number,
  restrictions: readonly DietaryRestriction[],
): MealAlternative[] {
  const current = sumMeals([meal]);
  return listAllowedRecipes(restrictions, meal.mealType)
    .filter((recipe) => recipe.id !== meal.recipe.id)
    .map((recipe) => {
      const servings = fitServings(recipe, slotKcal);
      const nutrients = sumMeals([{ ...meal, recipe, servings }]);
      return {
        recipe,
        servings,
        nutrients,
        kcalDifference: nutrients.kcal - current.kcal,
        proteinDifferenceG: nutrients.proteinG - current.proteinG,
      };
    })
    .sort((first, second) => calculateDistanceKcal(first) - calculateDistanceKcal(second));
}
