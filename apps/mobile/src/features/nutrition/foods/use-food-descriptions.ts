import {
  findFood,
  findRecipe,
  getFoodText,
  getRecipeText,
  type Food,
  type NutrientsPer100g,
  type Recipe,
} from '@aplomb/catalog';
import { calculateIntake, getRecipeComposition, type Intake } from '@aplomb/core';
import { useTranslation } from 'react-i18next';

import type { CustomFood, FoodEntry } from '@/db/schema/nutrition';
import { useFormat } from '@/i18n/use-format';

import { useNutritionFormat } from '../use-nutrition-format';

/** One of the ids is set. */
export interface FoodReference {
  foodId?: string | null;
  recipeId?: string | null;
  customFoodId?: string | null;
}

/** A catalog food, a recipe or a custom food, in the form that logging needs. */
export interface FoodDescription {
  reference: FoodReference;
  name: string;
  composition: NutrientsPer100g;
  portion: { grams: number; formatCount: (count: number) => string } | null;
  catalogItem: Food | Recipe | null;
}

/** servings is null when the amount was entered in grams. */
export type FoodAmount = Pick<FoodEntry, 'grams' | 'servings'>;

const DEFAULT_GRAMS = 100;

export function getDefaultAmount({ portion }: FoodDescription): FoodAmount {
  return portion ? { grams: portion.grams, servings: 1 } : { grams: DEFAULT_GRAMS, servings: null };
}

/** The portion count of amount, unless the food's portion has changed since and no longer gives its grams. */
export function getPortionCount(
  { portion }: FoodDescription,
  { grams, servings }: FoodAmount,
): number | null {
  return portion && servings !== null && Math.abs(portion.grams * servings - grams) < 0.01 ? servings : null;
}

export function createEntryFields(
  food: FoodDescription,
  amount: FoodAmount,
): FoodReference & FoodAmount & Intake {
  return {
    ...food.reference,
    servings: getPortionCount(food, amount),
    ...calculateIntake(food.composition, amount.grams),
  };
}

export function useFoodDescriptions() {
  const { t } = useTranslation('nutrition');
  const { locale } = useFormat();
  const { formatCount, formatGrams, formatPortions } = useNutritionFormat();

  function describeFood(food: Food): FoodDescription {
    return {
      reference: { foodId: food.id },
      name: getFoodText(food, locale).name,
      composition: food,
      portion: { grams: food.portionG, formatCount: (count) => formatPortions(count, food.portionName) },
      catalogItem: food,
    };
  }

  function describeRecipe(recipe: Recipe): FoodDescription {
    const composition = getRecipeComposition(recipe);
    return {
      reference: { recipeId: recipe.id },
      name: getRecipeText(recipe, locale).name,
      composition,
      portion: { grams: composition.portionG, formatCount: (count) => formatPortions(count, 'serving') },
      catalogItem: recipe,
    };
  }

  function describeCustomFood(food: CustomFood): FoodDescription {
    const formatCustomCount = (count: number) =>
      food.portionName
        ? t('entry.customPortion', { amount: formatCount(count), name: food.portionName })
        : formatPortions(count, 'serving');
    return {
      reference: { customFoodId: food.id },
      name: food.name,
      composition: food,
      portion: food.portionG === null ? null : { grams: food.portionG, formatCount: formatCustomCount },
      catalogItem: null,
    };
  }

  function describeReference(
    { foodId, recipeId, customFoodId }: FoodReference,
    customFoods: readonly CustomFood[],
  ): FoodDescription | null {
    const food = foodId ? findFood(foodId) : undefined;
    if (food) return describeFood(food);
    const recipe = recipeId ? findRecipe(recipeId) : undefined;
    if (recipe) return describeRecipe(recipe);
    const customFood = customFoods.find(({ id }) => id === customFoodId);
    return customFood ? describeCustomFood(customFood) : null;
  }

  /** An entry from a newer version of the app may refer to a food that this catalog lacks. */
  function describeEntry(entry: FoodEntry, customFoods: readonly CustomFood[]): FoodDescription {
    const scale = 100 / entry.grams;
    return (
      describeReference(entry, customFoods) ?? {
        reference: { foodId: entry.foodId, recipeId: entry.recipeId, customFoodId: entry.customFoodId },
        name: t('entry.unknownFood'),
        composition: {
          kcalPer100g: entry.kcal * scale,
          proteinPer100g: entry.proteinG * scale,
          carbsPer100g: entry.carbsG * scale,
          fatPer100g: entry.fatG * scale,
        },
        portion: null,
        catalogItem: null,
      }
    );
  }

  function formatAmount(food: FoodDescription, amount: FoodAmount): string {
    const portionCount = getPortionCount(food, amount);
    const weight = formatGrams(amount.grams);
    return food.portion && portionCount !== null
      ? `${food.portion.formatCount(portionCount)} · ${weight}`
      : weight;
  }

  return { describeFood, describeRecipe, describeCustomFood, describeReference, describeEntry, formatAmount };
}
