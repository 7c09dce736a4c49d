import { MEAL_TYPES } from '@aplomb/catalog';
import { describe, expect, it } from 'vitest';

import { DIETARY_RESTRICTIONS, fitsRestrictions, listAllowedRecipes } from './restrictions';
import { createRecipe } from './test-builders';

function createRecipeOf(foodId: string) {
  return createRecipe({ ingredients: [{ foodId, grams: 10 }] });
}

describe('fitsRestrictions', () => {
  it.each([
    ['vegetarian', 'chicken-breast'],
    ['vegetarian', 'fish-sauce'],
    ['vegetarian', 'parmesan'],
    ['vegan', 'honey'],
    ['vegan', 'egg-white'],
    ['vegan', 'lactose-free-milk'],
    ['noPork', 'ham'],
    ['noPork', 'gummy-sweets'],
    ['noFish', 'prawns-cooked'],
    ['glutenFree', 'soy-sauce'],
    ['lactoseFree', 'feta'],
    ['nutFree', 'peanut-butter'],
  ] as const)('%s excludes %s', (restriction, foodId) => {
    expect(fitsRestrictions(createRecipeOf(foodId), [restriction])).toBe(false);
  });

  it.each([
    ['vegetarian', 'egg'],
    ['noPork', 'sliced-turkey'],
    ['glutenFree', 'buckwheat-flour'],
    ['lactoseFree', 'lactose-free-milk'],
  ] as const)('%s allows %s', (restriction, foodId) => {
    expect(fitsRestrictions(createRecipeOf(foodId), [restriction])).toBe(true);
  });
});

describe('listAllowedRecipes', () => {
  it.each(MEAL_TYPES)('leaves at least four %s recipes under all restrictions at once', (mealType) => {
    expect(listAllowedRecipes(DIETARY_RESTRICTIONS, mealType).length).toBeGreaterThanOrEqual(4);
  });
});
