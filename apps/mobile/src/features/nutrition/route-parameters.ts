import { MEAL_TYPES, type MealType } from '@aplomb/catalog';
import { addDays, type LocalDate } from '@aplomb/core';
import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { useClock } from '@/hooks/use-clock';
import { useToday } from '@/hooks/use-today';

function isCalendarDate(text: string): boolean {
  return !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}

// A link can carry anything, so an invalid parameter counts as absent.
function createParameterSchema<Output>(schema: v.GenericSchema<string, Output>) {
  return v.fallback(v.optional(schema), undefined);
}

const textSchema = createParameterSchema(v.string());
const amountSchema = createParameterSchema(v.pipe(v.string(), v.toNumber(), v.gtValue(0), v.finite()));
const parametersSchema = v.object({
  id: textSchema,
  name: textSchema,
  foodId: textSchema,
  recipeId: textSchema,
  customFoodId: textSchema,
  servings: amountSchema,
  grams: amountSchema,
  date: createParameterSchema(v.pipe(v.string(), v.check(isCalendarDate))),
  mealType: createParameterSchema(v.picklist(MEAL_TYPES)),
});

export function useRouteParameters(): v.InferOutput<typeof parametersSchema> {
  return v.parse(parametersSchema, useLocalSearchParams());
}

/** Where a new entry goes. */
export interface DiarySlot {
  date: LocalDate;
  mealType: MealType;
}

function guessMealType(nowMs: number): MealType {
  const hour = new Date(nowMs).getHours();
  if (hour < 11) return 'breakfast';
  if (hour < 15) return 'lunch';
  return hour < 18 ? 'snack' : 'dinner';
}

/** The slot in the route, by default today and the meal that suits the hour. It is never in the future. */
export function useDiarySlot(): DiarySlot {
  const { date, mealType } = useRouteParameters();
  const today = useToday();
  const currentMealType = useClock(guessMealType);
  return { date: date !== undefined && date < today ? date : today, mealType: mealType ?? currentMealType };
}
