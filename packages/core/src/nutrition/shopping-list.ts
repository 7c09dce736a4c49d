import { getFood, type Food } from '@aplomb/catalog';

import { roundTo } from '../basics';
import type { PlannedMeal } from './meals';
import { scaleIngredients } from './servings';

export interface ShoppingListItem {
  food: Food;
  grams: number;
  checked: boolean;
}

/** The state of an item's checkbox, with the quantity that it showed when the user last toggled it. */
export interface ShoppingCheck {
  foodId: string;
  grams: number;
  checked: boolean;
}

const ROUNDING_STEP_G = 10;

function roundUpGrams(grams: number): number {
  // The inner rounding keeps floating-point error from adding a step to an exact multiple.
  return Math.ceil(roundTo(grams, 6) / ROUNDING_STEP_G) * ROUNDING_STEP_G;
}

/** Sums each food over meals, then rounds up once. A check holds until the quantity exceeds the checked one. */
export function buildShoppingList(
  meals: readonly PlannedMeal[],
  checks: readonly ShoppingCheck[] = [],
): ShoppingListItem[] {
  const gramsByFoodId = new Map<string, number>();
  for (const { foodId, grams } of meals.flatMap(({ recipe, servings }) =>
    scaleIngredients(recipe, servings),
  )) {
    gramsByFoodId.set(foodId, (gramsByFoodId.get(foodId) ?? 0) + grams);
  }
  const checkedGramsByFoodId = new Map(
    checks.filter(({ checked }) => checked).map(({ foodId, grams }) => [foodId, grams]),
  );

  return [...gramsByFoodId].map(([foodId, exactGrams]) => {
    const grams = roundUpGrams(exactGrams);
    return { food: getFood(foodId), grams, checked: grams <= (checkedGramsByFoodId.get(foodId) ?? 0) };
  });
}
