import { getRecipe, type Recipe } from '@aplomb/catalog';

import type { PlannedMeal } from './meals';

export function createRecipe(overrides: Partial<Recipe>): Recipe {
  return { ...getRecipe('chicken-quinoa-bowl'), ...overrides };
}

export function createMeal(overrides: Partial<PlannedMeal> = {}): PlannedMeal {
  return {
    date: '2027-01-11',
    mealType: 'lunch',
    recipe: getRecipe('chicken-quinoa-bowl'),
    servings: 1,
    ...overrides,
  };
}
