import { getRecipes, type MealType, type Recipe } from '@aplomb/catalog';
import {
  fitsRestrictions,
  getRecipeComposition,
  KCAL_PER_GRAM,
  searchRecipes,
  type DietaryRestriction,
  type Locale,
} from '@aplomb/core';

export interface RecipeFilters {
  query: string;
  mealType: MealType | null;
  isQuick: boolean;
  isHighProtein: boolean;
}

export const NO_FILTERS: RecipeFilters = { query: '', mealType: null, isQuick: false, isHighProtein: false };

const QUICK_MINUTES_LIMIT = 20;
const HIGH_PROTEIN_ENERGY_RATIO = 0.3;

export function getTotalMinutes(recipe: Recipe): number {
  return recipe.preparationMinutes + recipe.cookingMinutes;
}

function hasHighProtein(recipe: Recipe): boolean {
  const { proteinPer100g, kcalPer100g } = getRecipeComposition(recipe);
  return (proteinPer100g * KCAL_PER_GRAM.proteinG) / kcalPer100g >= HIGH_PROTEIN_ENERGY_RATIO;
}

export function filterRecipes(
  { query, mealType, isQuick, isHighProtein }: RecipeFilters,
  restrictions: readonly DietaryRestriction[],
  locale: Locale,
): Recipe[] {
  return (query.trim() === '' ? getRecipes() : searchRecipes(query, locale)).filter(
    (recipe) =>
      fitsRestrictions(recipe, restrictions) &&
      (mealType === null || recipe.mealType === mealType) &&
      (!isQuick || getTotalMinutes(recipe) < QUICK_MINUTES_LIMIT) &&
      (!isHighProtein || hasHighProtein(recipe)),
  );
}
