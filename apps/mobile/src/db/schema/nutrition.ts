import { MEAL_TYPES } from '@aplomb/catalog';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-valibot';

import { localDateSchema, syncColumns } from '../columns';

export const nutritionTargets = sqliteTable(
  'nutritionTargets',
  {
    ...syncColumns,
    date: text().notNull(),
    kcal: integer().notNull(),
    proteinG: integer().notNull(),
    carbsG: integer().notNull(),
    fatG: integer().notNull(),
  },
  (table) => [index('nutritionTargetsByDate').on(table.date)],
);
export const nutritionTargetSchema = createSelectSchema(nutritionTargets, { date: localDateSchema });

export const foodEntries = sqliteTable(
  'foodEntries',
  {
    ...syncColumns,
    date: text().notNull(),
    mealType: text({ enum: MEAL_TYPES }).notNull(),
    foodId: text(),
    recipeId: text(),
    customFoodId: text(),
    mealPlanItemId: text(),
    servings: real(),
    grams: real().notNull(),
    kcal: real().notNull(),
    proteinG: real().notNull(),
    carbsG: real().notNull(),
    fatG: real().notNull(),
  },
  (table) => [index('foodEntriesByDate').on(table.date)],
);
export const foodEntrySchema = createSelectSchema(foodEntries, { date: localDateSchema });
export type FoodEntry = typeof foodEntries.$inferSelect;

export const customFoods = sqliteTable('customFoods', {
  ...syncColumns,
  name: text().notNull(),
  kcalPer100g: real().notNull(),
  proteinPer100g: real().notNull(),
  carbsPer100g: real().notNull(),
  fatPer100g: real().notNull(),
  portionName: text(),
  portionG: real(),
});
export const customFoodSchema = createSelectSchema(customFoods);
export type CustomFood = typeof customFoods.$inferSelect;

export const mealPlanItems = sqliteTable(
  'mealPlanItems',
  {
    ...syncColumns,
    date: text().notNull(),
    mealType: text({ enum: MEAL_TYPES }).notNull(),
    recipeId: text().notNull(),
    servings: real().notNull(),
  },
  (table) => [index('mealPlanItemsByDate').on(table.date)],
);
export const mealPlanItemSchema = createSelectSchema(mealPlanItems, { date: localDateSchema });

export const shoppingItems = sqliteTable(
  'shoppingItems',
  {
    ...syncColumns,
    weekStart: text().notNull(),
    foodId: text().notNull(),
    grams: real().notNull(),
    checked: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('shoppingItemsByWeek').on(table.weekStart)],
);
export const shoppingItemSchema = createSelectSchema(shoppingItems, { weekStart: localDateSchema });
