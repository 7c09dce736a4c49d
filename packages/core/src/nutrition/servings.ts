import { getFood, type Ingredient, type NutrientsPer100g, type Recipe } from '@aplomb/catalog';

import { clamp, sumBy, type Range } from '../basics';
import { calculateIntake, ENTRY_GRAMS_RANGE, type Intake } from './nutrients';

export const SERVINGS_STEP = 0.25;
const MIN_SERVINGS = 0.5;
const MAX_SERVINGS = 4;

/** A recipe seen as a food whose portion is one serving. */
export interface RecipeComposition extends NutrientsPer100g {
  portionG: number;
}

const compositionCache = new WeakMap<Recipe, RecipeComposition>();

function calculateComposition({ ingredients, servings }: Recipe): RecipeComposition {
  const totalGrams = sumBy(ingredients, ({ grams }) => grams);
  const calculateWeightedMean = (field: keyof NutrientsPer100g) =>
    sumBy(ingredients, ({ foodId, grams }) => getFood(foodId)[field] * grams) / totalGrams;
  return {
    portionG: totalGrams / servings,
    kcalPer100g: calculateWeightedMean('kcalPer100g'),
    proteinPer100g: calculateWeightedMean('proteinPer100g'),
    carbsPer100g: calculateWeightedMean('carbsPer100g'),
    fatPer100g: calculateWeightedMean('fatPer100g'),
  };
}

export function getRecipeComposition(recipe: Recipe): RecipeComposition {
  const composition = compositionCache.get(recipe) ?? calculateComposition(recipe);
  compositionCache.set(recipe, composition);
  return composition;
}

export function calculateRecipeIntake(recipe: Recipe, servings: number): Intake {
  const composition = getRecipeComposition(recipe);
  return calculateIntake(composition, composition.portionG * servings);
}

export function scaleIngredients(recipe: Recipe, servings: number): Ingredient[] {
  return recipe.ingredients.map(({ foodId, grams }) => ({
    foodId,
    grams: (grams * servings) / recipe.servings,
  }));
}

/** The servings that one meal may have. The maximum keeps its food entry within ENTRY_GRAMS_RANGE. */
export function getServingsRange(recipe: Recipe): Range {
  const stepCount = Math.floor(ENTRY_GRAMS_RANGE.max / getRecipeComposition(recipe).portionG / SERVINGS_STEP);
  return { min: MIN_SERVINGS, max: Math.min(MAX_SERVINGS, stepCount * SERVINGS_STEP) };
}

/** The allowed servings whose energy is nearest to kcal. */
export function fitServings(recipe: Recipe, kcal: number): number {
  const stepCount = Math.round(kcal / calculateRecipeIntake(recipe, 1).kcal / SERVINGS_STEP);
  return clamp(stepCount * SERVINGS_STEP, getServingsRange(recipe));
}
