import type { Recipe } from '@aplomb/catalog';

import { countDaysBetween, sumBy, type LocalDate } from '../basics';
import { KCAL_TOLERANCE, MIN_PROTEIN_RATIO, type PlannedMeal } from './meals';
import { KCAL_PER_GRAM, type Nutrients } from './nutrients';

/**
 * The meal planner minimizes the sum of these costs. Their magnitudes set its priorities: the calorie
 * bound, no monotony, the protein bound, keeping what is already planned, and last the preferences.
 */
const COSTS = {
  kcalBound: { fixed: 1000, perRatio: 10_000 },
  monotony: 100,
  proteinBound: { fixed: 20, perRatio: 400 },
  replacedRecipe: 5,
  changedServings: 0.5,
  kcalErrorPerRatio: 20,
  missingProteinPerRatio: 10,
  macroErrorPerEnergyRatio: 6,
  mealSizeErrorPerRatio: 8,
  repeatedRecipe: 0.5,
  newIngredient: 0.35,
  quarterServing: 0.15,
  maxJitter: 0.7,
};

const MAX_WEEKLY_USE_COUNT = 3;

function calculateBoundCost(excessRatio: number, { fixed, perRatio }: { fixed: number; perRatio: number }) {
  return excessRatio > 0 ? fixed + perRatio * excessRatio : 0;
}

export function calculateDayCost(total: Nutrients, target: Nutrients): number {
  const kcalError = Math.abs(total.kcal - target.kcal) / target.kcal;
  const proteinRatio = total.proteinG / target.proteinG;
  const macroErrorKcal =
    Math.abs(total.proteinG - target.proteinG) * KCAL_PER_GRAM.proteinG +
    Math.abs(total.carbsG - target.carbsG) * KCAL_PER_GRAM.carbsG +
    Math.abs(total.fatG - target.fatG) * KCAL_PER_GRAM.fatG;
  return (
    calculateBoundCost(kcalError - KCAL_TOLERANCE, COSTS.kcalBound) +
    calculateBoundCost(MIN_PROTEIN_RATIO - proteinRatio, COSTS.proteinBound) +
    COSTS.kcalErrorPerRatio * kcalError +
    COSTS.missingProteinPerRatio * Math.max(0, 1 - proteinRatio) +
    (COSTS.macroErrorPerEnergyRatio * macroErrorKcal) / target.kcal
  );
}

/** A value in [0, 1) that depends only on key (FNV-1a), so that two phones generate the same plan. */
function hashToUnitInterval(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0) / 2 ** 32;
}

export interface RecipeContext {
  date: LocalDate;
  /** The meal that the slot holds now. */
  currentMeal: PlannedMeal | undefined;
  /** The week's meals on other dates. */
  otherMeals: readonly PlannedMeal[];
  otherFoodIds: ReadonlySet<string>;
}

export function calculateRecipeCost(
  recipe: Recipe,
  { date, currentMeal, otherMeals, otherFoodIds }: RecipeContext,
): number {
  if (recipe.id === currentMeal?.recipe.id) return 0;

  const repeats = otherMeals.filter((meal) => meal.recipe.id === recipe.id);
  const isMonotonous =
    repeats.length >= MAX_WEEKLY_USE_COUNT ||
    repeats.some((meal) => Math.abs(countDaysBetween(meal.date, date)) === 1);
  return (
    (currentMeal ? COSTS.replacedRecipe : 0) +
    (isMonotonous ? COSTS.monotony : 0) +
    COSTS.repeatedRecipe * repeats.length +
    sumBy(recipe.ingredients, ({ foodId }) => (otherFoodIds.has(foodId) ? 0 : COSTS.newIngredient)) +
    COSTS.maxJitter * hashToUnitInterval(`${date}:${recipe.id}`)
  );
}

/** sizeError is the meal's distance from its ideal energy, as a ratio of the day's target. */
export function calculateServingsCost(
  servings: number,
  sizeError: number,
  currentMeal: PlannedMeal | undefined,
): number {
  return (
    COSTS.mealSizeErrorPerRatio * sizeError +
    (Number.isInteger(servings * 2) ? 0 : COSTS.quarterServing) +
    (currentMeal && currentMeal.servings !== servings ? COSTS.changedServings : 0)
  );
}
