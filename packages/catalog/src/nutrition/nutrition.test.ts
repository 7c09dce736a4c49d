import { describe, expect, it } from 'vitest';

import { findFood, getFood, getFoods, getFoodText } from './foods';
import { getRecipes, getRecipeText } from './recipes';

const LOCALES = ['en', 'fr'] as const;

function listDuplicates<Value>(values: Value[]): Value[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('foods', () => {
  const foods = getFoods();

  it('has at least 500', () => {
    expect(foods.length).toBeGreaterThanOrEqual(500);
  });

  it.each(['id', 'ciqualCode'] as const)('has a unique %s for each', (field) => {
    expect(listDuplicates(foods.map((food) => food[field]))).toEqual([]);
  });

  it.each(LOCALES)('has a unique %s name for each', (locale) => {
    expect(listDuplicates(foods.map((food) => getFoodText(food, locale).name))).toEqual([]);
  });

  it('has portions of at most 500 g', () => {
    expect(foods.filter((food) => food.portionG > 500)).toEqual([]);
  });

  it.each([
    ['pork', 'meat'],
    ['lactose', 'dairy'],
    ['rennet', 'dairy'],
  ] as const)('tags every food that contains %s with %s', (tag, impliedTag) => {
    expect(foods.filter(({ contains }) => contains.includes(tag) && !contains.includes(impliedTag))).toEqual(
      [],
    );
  });

  it.each([
    ['soy-sauce', 'gluten'],
    ['rolled-oats', 'gluten'],
    ['seitan', 'gluten'],
    ['smoked-tofu', 'gluten'],
    ['caesar-dressing', 'fish'],
    ['tapenade', 'fish'],
    ['gummy-sweets', 'gelatin'],
    ['pesto', 'nuts'],
    ['parmesan', 'rennet'],
    ['quiche-lorraine', 'pork'],
    ['salami', 'lactose'],
  ])('tags %s with its hidden %s', (foodId, tag) => {
    expect(getFood(foodId).contains).toContain(tag);
  });
});

describe('recipes', () => {
  const recipes = getRecipes();

  it('has at least 60', () => {
    expect(recipes.length).toBeGreaterThanOrEqual(60);
  });

  it('has a unique id for each', () => {
    expect(listDuplicates(recipes.map((recipe) => recipe.id))).toEqual([]);
  });

  it('uses only catalog foods', () => {
    const foodIds = recipes.flatMap((recipe) => recipe.ingredients.map(({ foodId }) => foodId));

    expect(foodIds.filter((foodId) => !findFood(foodId))).toEqual([]);
  });

  it('lists an ingredient once per recipe', () => {
    expect(
      recipes.flatMap((recipe) => listDuplicates(recipe.ingredients.map(({ foodId }) => foodId))),
    ).toEqual([]);
  });

  it('has the same number of steps in both languages', () => {
    const countSteps = (locale: 'en' | 'fr') =>
      recipes.map((recipe) => getRecipeText(recipe, locale).steps.length);

    expect(countSteps('fr')).toEqual(countSteps('en'));
  });
});
