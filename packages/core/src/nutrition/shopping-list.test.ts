import { describe, expect, it } from 'vitest';

import { buildShoppingList } from './shopping-list';
import { createMeal, createRecipe } from './test-builders';

const RICE_MEAL = createMeal({
  recipe: createRecipe({ servings: 4, ingredients: [{ foodId: 'white-rice-dry', grams: 300 }] }),
});
const THREE_MEALS = [RICE_MEAL, RICE_MEAL, RICE_MEAL];

describe('buildShoppingList', () => {
  it('sums three servings of 75 g and rounds up once, to 230 g', () => {
    expect(buildShoppingList(THREE_MEALS)).toMatchObject([
      { food: { id: 'white-rice-dry' }, grams: 230, checked: false },
    ]);
  });

  it('leaves an exact multiple of 10 g as it is', () => {
    expect(buildShoppingList([RICE_MEAL, RICE_MEAL])[0]?.grams).toBe(150);
  });

  it.each([
    ['stays checked when its quantity is unchanged', 230, true],
    ['stays checked when its quantity shrinks', 300, true],
    ['is unchecked when its quantity grows', 150, false],
  ])('a checked item %s', (_, checkedGrams, expected) => {
    const checks = [{ foodId: 'white-rice-dry', grams: checkedGrams, checked: true }];

    expect(buildShoppingList(THREE_MEALS, checks)[0]?.checked).toBe(expected);
  });
});
