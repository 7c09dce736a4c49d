import { calculateRecipeIntake, type LocalDate } from '@aplomb/core';
import { asc, desc, eq } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { readRows } from '@/db/reads';
import { deriveRowId } from '@/db/row-ids';
import { foodEntries, type FoodEntry } from '@/db/schema/nutrition';
import type { RowInput } from '@/db/synced-tables';
import { deleteRows, writeRows } from '@/db/writes';

import type { Meal } from './meals';

export type FoodEntryInput = RowInput<typeof foodEntries>;

const RECENT_ENTRY_SCAN_COUNT = 150;
const RECENT_FOOD_COUNT = 20;

export function readFoodEntries(database: Queryable, date: LocalDate): Promise<FoodEntry[]> {
  return readRows(database, foodEntries, {
    where: eq(foodEntries.date, date),
    orderBy: [asc(foodEntries.updatedAt), asc(foodEntries.id)],
  });
}

/** The latest entry of each food that the user added, newest first. Planned meals are left out. */
export async function readRecentEntries(database: Queryable): Promise<FoodEntry[]> {
  const entries = await readRows(database, foodEntries, {
    orderBy: [desc(foodEntries.date)],
    limit: RECENT_ENTRY_SCAN_COUNT,
  });
  const getSourceId = (entry: FoodEntry) => entry.foodId ?? entry.recipeId ?? entry.customFoodId;
  return entries
    .filter((entry) => entry.mealPlanItemId === null)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .filter(
      (entry, index, sorted) =>
        sorted.findIndex((other) => getSourceId(other) === getSourceId(entry)) === index,
    )
    .slice(0, RECENT_FOOD_COUNT);
}

/** The id derives from the meal, so a double tap or a second phone logs it once. */
export function createMealEntry({ id, date, mealType, recipe, servings }: Meal): FoodEntryInput {
  return {
    id: deriveRowId('foodEntries', id),
    date,
    mealType,
    recipeId: recipe.id,
    mealPlanItemId: id,
    servings,
    ...calculateRecipeIntake(recipe, servings),
  };
}

export function saveFoodEntries(database: Queryable, entries: readonly FoodEntryInput[]): Promise<void> {
  return writeRows(database, foodEntries, entries);
}

export function deleteFoodEntries(database: Queryable, entries: readonly { id: string }[]): Promise<void> {
  return deleteRows(
    database,
    foodEntries,
    entries.map(({ id }) => id),
  );
}
