import { findRecipe, MEAL_TYPES } from '@aplomb/catalog';
import {
  addDays,
  DAYS_PER_WEEK,
  fitsRestrictions,
  type DietaryRestriction,
  type LocalDate,
  type PlannedMeal,
} from '@aplomb/core';
import { between } from 'drizzle-orm';

import { readPreferences } from '@/db/account';
import type { Queryable } from '@/db/database';
import { readRows } from '@/db/reads';
import { deriveRowId } from '@/db/row-ids';
import { preferences } from '@/db/schema/account';
import { foodEntries, mealPlanItems } from '@/db/schema/nutrition';
import { writeRows } from '@/db/writes';

export interface Meal extends PlannedMeal {
  id: string;
  isEaten: boolean;
}

export const MEAL_TABLES = [mealPlanItems, foodEntries, preferences];

function getMealId({ date, mealType }: Pick<PlannedMeal, 'date' | 'mealType'>): string {
  return deriveRowId('mealPlanItems', date, mealType);
}

export function toMealRow(meal: PlannedMeal) {
  const { date, mealType, recipe, servings } = meal;
  return { id: getMealId(meal), date, mealType, recipeId: recipe.id, servings };
}

export async function readRestrictions(database: Queryable): Promise<DietaryRestriction[]> {
  return (await readPreferences(database))?.dietaryRestrictions ?? [];
}

/** In order of date and meal type. Leaves out uneaten meals that the user's restrictions exclude. */
export async function readMeals(
  database: Queryable,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<Meal[]> {
  const items = await readRows(database, mealPlanItems, {
    where: between(mealPlanItems.date, startDate, endDate),
  });
  const entries = await readRows(database, foodEntries, {
    where: between(foodEntries.date, startDate, endDate),
  });
  const restrictions = await readRestrictions(database);
  const eatenIds = new Set(entries.map((entry) => entry.mealPlanItemId));

  return items
    .flatMap(({ id, date, mealType, recipeId, servings }) => {
      const recipe = findRecipe(recipeId);
      return recipe ? [{ id, date, mealType, recipe, servings, isEaten: eatenIds.has(id) }] : [];
    })
    .filter((meal) => meal.isEaten || fitsRestrictions(meal.recipe, restrictions))
    .sort(
      (first, second) =>
        Date.parse(first.date) - Date.parse(second.date) ||
        MEAL_TYPES.indexOf(first.mealType) - MEAL_TYPES.indexOf(second.mealType),
    );
}

export function readWeekMeals(database: Queryable, weekStart: LocalDate): Promise<Meal[]> {
  return readMeals(database, weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
}

/** Stores the user's own choice for a slot. */
export function saveMeal(database: Queryable, meal: PlannedMeal): Promise<void> {
  return writeRows(database, mealPlanItems, [toMealRow(meal)]);
}
