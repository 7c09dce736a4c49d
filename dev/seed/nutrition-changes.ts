import { randomUUID } from 'node:crypto';

import {
  addDays,
  calculateNutritionTarget,
  calculateRecipeIntake,
  getWeekStart,
  listDates,
  planMeals,
  type DatedWeight,
  type LocalDate,
  type PlannedMeal,
} from '@aplomb/core';
import { deriveRowId } from '@aplomb/mobile/src/db/row-ids';

import { createRowVersion, toTimestamp, type Change } from './changes';
import { getNoise } from './noise';
import type { Persona } from './personas';

const DIARY_DAY_COUNT = 14;
const SKIPPED_SNACK_PROBABILITY = 0.4;
const MEAL_HOURS = { breakfast: 8, lunch: 12, snack: 16, dinner: 20 };

export function createTargetChanges(persona: Persona, weights: readonly DatedWeight[]): Change[] {
  return weights.map(({ date, weightKg }) => ({
    table: 'nutritionTargets',
    row: {
      ...createRowVersion(deriveRowId('nutritionTargets', date), toTimestamp(date, 0)),
      ...calculateNutritionTarget({ ...persona, weightKg }),
      date,
    },
  }));
}

function createMealChanges({ date, mealType, recipe, servings }: PlannedMeal): Change[] {
  const mealPlanItemId = deriveRowId('mealPlanItems', date, mealType);
  const updatedAt = toTimestamp(date, MEAL_HOURS[mealType]);
  const meal = { date, mealType, recipeId: recipe.id, servings };
  const planChange: Change = {
    table: 'mealPlanItems',
    row: { ...createRowVersion(mealPlanItemId, updatedAt), ...meal },
  };
  if (mealType === 'snack' && getNoise(`snack:${date}`) < SKIPPED_SNACK_PROBABILITY) return [planChange];

  const entryChange: Change = {
    table: 'foodEntries',
    row: {
      ...createRowVersion(randomUUID(), updatedAt),
      ...meal,
      ...calculateRecipeIntake(recipe, servings),
      mealPlanItemId,
      foodId: null,
      customFoodId: null,
    },
  };
  return [planChange, entryChange];
}

/** The planned and eaten meals of the two weeks before endDate. weights is oldest first. */
export function createDiaryChanges(
  persona: Persona,
  weights: readonly DatedWeight[],
  endDate: LocalDate,
): Change[] {
  const days = listDates(addDays(endDate, -DIARY_DAY_COUNT), DIARY_DAY_COUNT).flatMap((date) => {
    const weight = weights.filter((candidate) => candidate.date <= date).at(-1);
    return weight
      ? [{ date, target: calculateNutritionTarget({ ...persona, weightKg: weight.weightKg }) }]
      : [];
  });
  return [...new Set(days.map(({ date }) => getWeekStart(date)))]
    .flatMap((weekStart) =>
      planMeals({ days: days.filter(({ date }) => getWeekStart(date) === weekStart), restrictions: [] }),
    )
    .flatMap(createMealChanges);
}
