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

function getFoodIndex(locale: Locale): SearchIndex<Food> {
  return (foodIndexes[locale] ??= createSearchIndex(
    getFoods().map((food) => ({
      item: food,
      ...getFoodText(food, locale),
      isStaple: food.isStaple,
      isPrepared: food.group === 'dish' || food.group === 'fastFood',
    })),
  ));
}

function getRecipeIndex(locale: Locale): SearchIndex<Recipe> {
  return (recipeIndexes[locale] ??= createSearchIndex(
    getRecipes().map((recipe) => ({
      item: recipe,
      name: getRecipeText(recipe, locale).name,
      synonyms: recipe.ingredients.map(({ foodId }) => getFoodText(getFood(foodId), locale).name),
    })),
  ));
}

/** Builds the indexes ahead of the first keystroke. */
export function prepareCatalogSearch(locale: Locale): void {
  getFoodIndex(locale);
  getRecipeIndex(locale);
}

export function searchFoods(query: string, locale: Locale): Food[] {
  return getFoodIndex(locale).search(query);
}

/** Matches a recipe's name and the names of its ingredients. */
export function searchRecipes(query: string, locale: Locale): Recipe[] {
  return getRecipeIndex(locale).search(query);
}
