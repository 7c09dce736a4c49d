import {
  getFood,
  getFoods,
  getFoodText,
  getRecipes,
  getRecipeText,
  type Food,
  type Recipe,
} from '@aplomb/catalog';

import type { Locale } from '../basics';
import { createSearchIndex, type SearchIndex } from './search-index';

// An index is built on first use, to keep the work out of app launch.
const foodIndexes: Partial<Record<Locale, SearchIndex<Food>>> = {};
const recipeIndexes: Partial<Record<Locale, SearchIndex<Recipe>>> = {};

export function searchFoods(query: string, locale: Locale): Food[] {
  const index = (foodIndexes[locale] ??= createSearchIndex(
    getFoods().map((food) => ({ item: food, ...getFoodText(food, locale), isStaple: food.isStaple })),
  ));
  return index.search(query);
}

/** Matches a recipe's name and the names of its ingredients. */
export function searchRecipes(query: string, locale: Locale): Recipe[] {
  const index = (recipeIndexes[locale] ??= createSearchIndex(
    getRecipes().map((recipe) => ({
      item: recipe,
      name: getRecipeText(recipe, locale).name,
      synonyms: recipe.ingredients.map(({ foodId }) => getFoodText(getFood(foodId), locale).name),
    })),
  ));
  return index.search(query);
}
