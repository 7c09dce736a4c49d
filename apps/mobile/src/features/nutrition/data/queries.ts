import { sumNutrients, type LocalDate } from '@aplomb/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { readRow } from '@/db/reads';
import { profiles } from '@/db/schema/account';
import { customFoods, foodEntries, nutritionTargets, shoppingItems } from '@/db/schema/nutrition';
import { plans } from '@/db/schema/plans';
import { checkIns } from '@/db/schema/progress';
import { useAccount } from '@/features/auth/use-account';
import { createLocalQueryOptions, useLocalQuery } from '@/hooks/use-local-query';

import { readCustomFoods } from './custom-foods';
import { readDiaryDay } from './diary';
import { readFoodEntries, readRecentEntries } from './food-entries';
import { MEAL_TABLES } from './meals';
import { readShoppingList } from './shopping-list';
import { readTarget, readTargetInput } from './targets';

export function useTargetInput(today: LocalDate) {
  return useLocalQuery({
    key: ['nutritionTargetInput', today],
    tables: [profiles, plans, checkIns],
    read: (database) => readTargetInput(database, today),
  });
}

export function useDayIntake(date: LocalDate) {
  return useLocalQuery({
    key: ['dayIntake', date],
    tables: [foodEntries, nutritionTargets],
    read: async (database) => ({
      total: sumNutrients(await readFoodEntries(database, date)),
      target: await readTarget(database, date),
    }),
  });
}

/** Keeps the previous day's data while date loads, so that switching days shows no skeleton. */
export function useDiaryDay(date: LocalDate) {
  const options = createLocalQueryOptions(useAccount(), {
    key: ['diaryDay', date],
    tables: [...MEAL_TABLES, nutritionTargets, customFoods],
    read: (database) => readDiaryDay(database, date),
  });
  return useQuery({ ...options, placeholderData: keepPreviousData });
}

export function useShoppingList(weekStart: LocalDate) {
  return useLocalQuery({
    key: ['shoppingList', weekStart],
    tables: [...MEAL_TABLES, shoppingItems],
    read: (database) => readShoppingList(database, weekStart),
  });
}

export function useUserFoods() {
  return useLocalQuery({
    key: ['userFoods'],
    tables: [foodEntries, customFoods],
    read: async (database) => ({
      recentEntries: await readRecentEntries(database),
      customFoods: await readCustomFoods(database),
    }),
  });
}

/** What the entry form needs. entry is null without entryId. */
export function useEntryContext(entryId: string | undefined) {
  return useLocalQuery({
    key: ['foodEntryContext', entryId],
    tables: [foodEntries, customFoods],
    read: async (database) => ({
      entry: entryId === undefined ? null : await readRow(database, foodEntries, entryId),
      customFoods: await readCustomFoods(database),
    }),
  });
}
