import { addDays, type LocalDate, type Nutrients } from '@aplomb/core';

import type { Queryable } from '@/db/database';
import type { CustomFood, FoodEntry } from '@/db/schema/nutrition';

import { readCustomFoods } from './custom-foods';
import { readFoodEntries } from './food-entries';
import { readMeals, type Meal } from './meals';
import { readTarget } from './targets';

export interface DiaryDay {
  date: LocalDate;
  target: Nutrients | null;
  entries: FoodEntry[];
  previousDayEntries: FoodEntry[];
  meals: Meal[];
  customFoods: CustomFood[];
}

export async function readDiaryDay(database: Queryable, date: LocalDate): Promise<DiaryDay> {
  return {
    date,
    target: await readTarget(database, date),
    entries: await readFoodEntries(database, date),
    previousDayEntries: await readFoodEntries(database, addDays(date, -1)),
    meals: await readMeals(database, date, date),
    customFoods: await readCustomFoods(database),
  };
}
