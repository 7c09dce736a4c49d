import { MEAL_TYPES } from '@aplomb/catalog';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listDates,
  planMeals,
  type DietaryRestriction,
  type LocalDate,
  type PlannedMeal,
} from '@aplomb/core';

import type { Queryable } from '@/db/database';
import { mealPlanItems } from '@/db/schema/nutrition';
import { writeGeneratedRows } from '@/db/writes';

import { readRestrictions, readWeekMeals, toMealRow, type Meal } from './meals';
import { readTarget, updateTarget, type TargetChange } from './targets';

/**
 * What happens to the uneaten meals from today on. fill leaves them and plans only the empty slots;
 * adjust rescales them and keeps their recipes where it can; replace chooses them afresh.
 */
type PlanningMode = 'fill' | 'adjust' | 'replace';

function isSameMeal(first: PlannedMeal, second: PlannedMeal): boolean {
  return (
    first.date === second.date &&
    first.mealType === second.mealType &&
    first.recipe.id === second.recipe.id &&
    first.servings === second.servings
  );
}

/** Plans this week from today on, and next week. */
async function planWeeks(database: Queryable, today: LocalDate, mode: PlanningMode): Promise<void> {
  const target = await readTarget(database, today);
  if (!target) return;
  const restrictions = await readRestrictions(database);
  const isFixed = (meal: Meal) => mode === 'fill' || meal.isEaten || meal.date < today;

  for (const weekStart of [getWeekStart(today), addDays(getWeekStart(today), DAYS_PER_WEEK)]) {
    const storedMeals = await readWeekMeals(database, weekStart);
    const fixedMeals = storedMeals.filter(isFixed);
    const days = listDates(weekStart, DAYS_PER_WEEK)
      .filter(
        (date) => date >= today && fixedMeals.filter((meal) => meal.date === date).length < MEAL_TYPES.length,
      )
      .map((date) => ({ date, target }));
    if (days.length === 0) continue;

    const currentMeals = mode === 'adjust' ? storedMeals.filter((meal) => !isFixed(meal)) : [];
    const changedMeals = planMeals({ days, restrictions, fixedMeals, currentMeals }).filter(
      (meal) => !storedMeals.some((storedMeal) => isSameMeal(meal, storedMeal)),
    );
    await writeGeneratedRows(database, mealPlanItems, changedMeals.map(toMealRow));
  }
}

/**
 * Recomputes the target from the profile, the plan and the latest check-in, and brings the meal plan in line.
 * Returns null when there is no profile or no plan. It writes paid rows, so the user must be entitled.
 */
export function refreshNutritionTarget(database: Queryable, today: LocalDate): Promise<TargetChange | null> {
  return database.transaction(async (transaction) => {
    const change = await updateTarget(transaction, today);
    await planWeeks(transaction, today, change?.hasChanged ? 'adjust' : 'fill');
    return change;
  });
}

/** Call after the preferences are saved. A lifted restriction brings its recipes back into the plan. */
export function applyRestrictionChange(
  database: Queryable,
  { today, previousRestrictions }: { today: LocalDate; previousRestrictions: readonly DietaryRestriction[] },
): Promise<void> {
  return database.transaction(async (transaction) => {
    const restrictions = await readRestrictions(transaction);
    const isAnyLifted = previousRestrictions.some((restriction) => !restrictions.includes(restriction));
    await planWeeks(transaction, today, isAnyLifted ? 'replace' : 'adjust');
  });
}
