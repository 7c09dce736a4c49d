import { describe, expect, it } from 'vitest';

import { calculateSlotKcal, listMealAlternatives } from './meal-swaps';
import { createMeal } from './test-builders';

// Two servings are 1101 kcal.
const MEAL = createMeal({ servings: 2 });

describe('listMealAlternatives', () => {
  const alternatives = listMealAlternatives(MEAL, 1101, []);

  it('lists recipes of the same meal type', () => {
    expect(new Set(alternatives.map(({ recipe }) => recipe.mealType))).toEqual(new Set(['lunch']));
  });

  it('leaves out the current recipe', () => {
    expect(alternatives.map(({ recipe }) => recipe.id)).not.toContain('chicken-quinoa-bowl');
  });

  it('scales each recipe to within an eighth of a serving of the slot', () => {
    expect(alternatives.filter(({ kcalDifference }) => Math.abs(kcalDifference) > 75)).toEqual([]);
  });

  it('gives the difference in calories', () => {
    expect(
      new Set(alternatives.map(({ nutrients, kcalDifference }) => nutrients.kcal - kcalDifference)),
    ).toEqual(new Set([1101]));
  });

  it('respects the restrictions', () => {
    const recipeIds = listMealAlternatives(MEAL, 1101, ['vegan']).map(({ recipe }) => recipe.id);

    expect(recipeIds).toContain('tofu-buddha-bowl');
    expect(recipeIds).not.toContain('egg-lentil-feta-salad');
  });
});

describe('calculateSlotKcal', () => {
  it('is the target less the other meals', () => {
    const dinner = createMeal({ mealType: 'dinner', servings: 2 });
    const target = { kcal: 2000, proteinG: 150, carbsG: 200, fatG: 60 };

    expect(calculateSlotKcal(MEAL, [MEAL, dinner], target)).toBe(899);
  });
});
