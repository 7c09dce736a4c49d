import { MEAL_TYPES, type MealType, type Recipe } from '@aplomb/catalog';

import { isInRange, sumBy, type LocalDate } from '../basics';
import {
  calculateDayCost,
  calculateRecipeCost,
  calculateServingsCost,
  type RecipeContext,
} from './meal-costs';
import { calculateShortfall, sumMeals, type PlannedMeal } from './meals';
import { sumNutrients, type Nutrients } from './nutrients';
import { fitsRestrictions, listAllowedRecipes, type DietaryRestriction } from './restrictions';
import { calculateRecipeIntake, fitServings, getServingsRange, SERVINGS_STEP } from './servings';

export interface MealPlanRequest {
  /** The dates to plan, all in one calendar week. */
  days: readonly { date: LocalDate; target: Nutrients }[];
  restrictions: readonly DietaryRestriction[];
  /** The week's meals that must not change, such as eaten ones. */
  fixedMeals?: readonly PlannedMeal[];
  /** Meals to rescale. One is replaced only to meet a restriction or a bound. */
  currentMeals?: readonly PlannedMeal[];
}

interface MealOption {
  meal: PlannedMeal;
  nutrients: Nutrients;
  cost: number;
}

interface Slot {
  currentMeal: PlannedMeal | undefined;
  options: MealOption[];
}

const ENERGY_SHARES: Record<MealType, number> = { breakfast: 0.25, lunch: 0.32, snack: 0.11, dinner: 0.32 };
const SERVINGS_OFFSETS = [0, -1, 1, -2, 2].map((stepCount) => stepCount * SERVINGS_STEP);

/** Each recipe at the servings around idealKcal. */
function listOptions(
  recipes: readonly Recipe[],
  idealKcal: number,
  targetKcal: number,
  context: RecipeContext,
): MealOption[] {
  return recipes.flatMap((recipe) => {
    const recipeCost = calculateRecipeCost(recipe, context);
    const idealServings = fitServings(recipe, idealKcal);
    const servingsRange = getServingsRange(recipe);
    return SERVINGS_OFFSETS.map((offset) => idealServings + offset)
      .filter((servings) => isInRange(servings, servingsRange))
      .map((servings) => {
        const nutrients = sumNutrients([calculateRecipeIntake(recipe, servings)]);
        const sizeError = Math.abs(nutrients.kcal - idealKcal) / targetKcal;
        return {
          meal: { date: context.date, mealType: recipe.mealType, recipe, servings },
          nutrients,
          cost: recipeCost + calculateServingsCost(servings, sizeError, context.currentMeal),
        };
      });
  });
}

/** Returns initialOption unless another option is strictly cheaper. */
function findCheapest(
  options: readonly MealOption[],
  calculateCost: (option: MealOption) => number,
  initialOption = options[0],
): MealOption {
  if (!initialOption) throw new Error('A meal slot has no recipe that fits the restrictions');
  let cheapestOption = initialOption;
  let lowestCost = calculateCost(initialOption);
  for (const option of options) {
    const cost = calculateCost(option);
    if (cost < lowestCost) {
      cheapestOption = option;
      lowestCost = cost;
    }
  }
  return cheapestOption;
}

function addNutrients(first: Nutrients, second: Nutrients): Nutrients {
  return {
    kcal: first.kcal + second.kcal,
    proteinG: first.proteinG + second.proteinG,
    carbsG: first.carbsG + second.carbsG,
    fatG: first.fatG + second.fatG,
  };
}

/** Coordinate descent: gives one slot at a time its best option, until no slot changes. */
function chooseMeals(
  optionsBySlot: readonly MealOption[][],
  fixedTotal: Nutrients,
  target: Nutrients,
): PlannedMeal[] {
  const slots = optionsBySlot.map((options) => ({
    options,
    choice: findCheapest(options, ({ cost }) => cost),
  }));
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const slot of slots) {
      const otherTotal = sumNutrients([
        fixedTotal,
        ...slots.filter((other) => other !== slot).map(({ choice }) => choice.nutrients),
      ]);
      const choice = findCheapest(
        slot.options,
        ({ cost, nutrients }) => cost + calculateDayCost(addNutrients(otherTotal, nutrients), target),
        slot.choice,
      );
      hasChanged ||= choice !== slot.choice;
      slot.choice = choice;
    }
  }
  return slots.map(({ choice }) => choice.meal);
}

/** 0 within both bounds. Missing the calorie bound ranks worse than missing the protein bound. */
function rankShortfall(dayMeals: readonly PlannedMeal[], target: Nutrients): number {
  const { kcalDifference, missingProteinG } = calculateShortfall(sumMeals(dayMeals), target);
  return (kcalDifference === 0 ? 0 : 2) + (missingProteinG === 0 ? 0 : 1);
}

/** Keeps the current recipes, which the user may have chosen or shopped for, unless other ones meet a missed bound. */
function planDay(
  slots: readonly Slot[],
  fixedMeals: readonly PlannedMeal[],
  target: Nutrients,
): PlannedMeal[] {
  const fixedTotal = sumMeals(fixedMeals);
  const replannedMeals = chooseMeals(
    slots.map(({ options }) => options),
    fixedTotal,
    target,
  );
  if (slots.every(({ currentMeal }) => !currentMeal)) return replannedMeals;

  const rescalingOptions = slots.map(({ currentMeal, options }) =>
    currentMeal ? options.filter(({ meal }) => meal.recipe.id === currentMeal.recipe.id) : options,
  );
  const rescaledMeals = chooseMeals(rescalingOptions, fixedTotal, target);
  const isReplanningBetter =
    rankShortfall([...fixedMeals, ...replannedMeals], target) <
    rankShortfall([...fixedMeals, ...rescaledMeals], target);
  return isReplanningBetter ? replannedMeals : rescaledMeals;
}

/** Returns a meal for every slot of `days` that has no fixed meal. The same request gives the same plan. */
export function planMeals({
  days,
  restrictions,
  fixedMeals = [],
  currentMeals = [],
}: MealPlanRequest): PlannedMeal[] {
  const allowedRecipes = listAllowedRecipes(restrictions);
  let adjustableMeals = currentMeals.filter(({ recipe }) => fitsRestrictions(recipe, restrictions));

  return days.flatMap(({ date, target }) => {
    const fixedDayMeals = fixedMeals.filter((meal) => meal.date === date);
    const fixedTotal = sumMeals(fixedDayMeals);
    const openMealTypes = MEAL_TYPES.filter(
      (mealType) => !fixedDayMeals.some((meal) => meal.mealType === mealType),
    );
    const openShare = sumBy(openMealTypes, (mealType) => ENERGY_SHARES[mealType]);
    const otherMeals = [...fixedMeals, ...adjustableMeals].filter((meal) => meal.date !== date);
    const otherFoodIds = new Set(
      otherMeals.flatMap(({ recipe }) => recipe.ingredients.map(({ foodId }) => foodId)),
    );

    const slots = openMealTypes.map((mealType) => {
      const recipes = allowedRecipes.filter((recipe) => recipe.mealType === mealType);
      const idealKcal = ((target.kcal - fixedTotal.kcal) * ENERGY_SHARES[mealType]) / openShare;
      const currentMeal = adjustableMeals.find((meal) => meal.date === date && meal.mealType === mealType);
      const context = { date, currentMeal, otherMeals, otherFoodIds };
      return { currentMeal, options: listOptions(recipes, idealKcal, target.kcal, context) };
    });
    const dayMeals = planDay(slots, fixedDayMeals, target);
    adjustableMeals = [...adjustableMeals.filter((meal) => meal.date !== date), ...dayMeals];
    return dayMeals;
  });
}
