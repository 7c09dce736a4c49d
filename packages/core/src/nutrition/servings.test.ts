import { getRecipes } from '@aplomb/catalog';
import { describe, expect, it } from 'vitest';

import { calculateRecipeIntake, fitServings, getServingsRange, scaleIngredients } from './servings';
import { createRecipe } from './test-builders';

// 300 g of rice at 350 kcal and 83.4 g of oil at 899 kcal per 100 g make 1800 kcal.
const RECIPE = createRecipe({
  servings: 4,
  ingredients: [
    { foodId: 'white-rice-dry', grams: 300 },
    { foodId: 'olive-oil', grams: 83.4 },
  ],
});

describe('servings', () => {
  it('counts one serving of a 4-serving, 1800 kcal recipe as 450 kcal', () => {
    expect(calculateRecipeIntake(RECIPE, 1).kcal).toBe(450);
  });

  it('scales the ingredients to the servings', () => {
    expect(scaleIngredients(RECIPE, 1.5)[0]).toEqual({ foodId: 'white-rice-dry', grams: 112.5 });
  });

  it.each([
    [560, 1.25],
    [50, 0.5],
    [9000, 4],
  ])('fits %i kcal with %d servings', (kcal, expectedServings) => {
    expect(fitServings(RECIPE, kcal)).toBe(expectedServings);
  });

  it('keeps the largest meal of every recipe within the 2000 g of a food entry', () => {
    const grams = getRecipes().map(
      (recipe) => calculateRecipeIntake(recipe, getServingsRange(recipe).max).grams,
    );

    expect(Math.max(...grams)).toBeLessThanOrEqual(2000);
  });
});
