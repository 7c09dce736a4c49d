import { getFoods } from '@aplomb/catalog';
import {
  createSearchIndex,
  fitsRestrictions,
  prepareCatalogSearch,
  searchFoods,
  searchRecipes,
} from '@aplomb/core';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomFood, FoodEntry } from '@/db/schema/nutrition';
import { usePreferences } from '@/hooks/use-preferences';
import { useFormat } from '@/i18n/use-format';

import {
  getDefaultAmount,
  useFoodDescriptions,
  type FoodAmount,
  type FoodDescription,
} from './use-food-descriptions';

const MAX_RECIPE_RESULT_COUNT = 5;
const INDEXING_DELAY_MS = 350;

export interface FoodChoice {
  food: FoodDescription;
  amount: FoodAmount;
}

/** A string is a section title. */
export type FoodListItem = string | FoodChoice;

export interface UserFoods {
  recentEntries: readonly FoodEntry[];
  customFoods: readonly CustomFood[];
}

function createSection(title: string, choices: readonly FoodChoice[]): FoodListItem[] {
  return choices.length > 0 ? [title, ...choices] : [];
}

function chooseDefaultAmount(food: FoodDescription): FoodChoice {
  return { food, amount: getDefaultAmount(food) };
}

/** Search results for query, or the recent, custom and common foods when it is blank. */
export function useFoodList(query: string, { recentEntries, customFoods }: UserFoods): FoodListItem[] {
  const { t } = useTranslation('nutrition');
  const { locale } = useFormat();
  const { dietaryRestrictions } = usePreferences();
  const { describeFood, describeRecipe, describeCustomFood, describeReference } = useFoodDescriptions();
  const activeFoods = useMemo(() => customFoods.filter(({ deletedAt }) => deletedAt === null), [customFoods]);
  const customIndex = useMemo(
    () => createSearchIndex(activeFoods.map((item) => ({ item, name: item.name }))),
    [activeFoods],
  );

  useEffect(() => {
    // Indexing waits for the screen's opening animation.
    const timer = setTimeout(() => prepareCatalogSearch(locale), INDEXING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [locale]);

  if (query.trim() === '') {
    const recentChoices = recentEntries.flatMap((entry) => {
      const food = describeReference(entry, activeFoods);
      return food ? [{ food, amount: { grams: entry.grams, servings: entry.servings } }] : [];
    });
    const commonFoods = getFoods().filter(
      ({ id, isStaple }) => isStaple && !recentEntries.some(({ foodId }) => foodId === id),
    );
    return [
      ...createSection(t('addFood.recent'), recentChoices),
      ...createSection(t('addFood.custom'), activeFoods.map(describeCustomFood).map(chooseDefaultAmount)),
      ...createSection(t('addFood.common'), commonFoods.map(describeFood).map(chooseDefaultAmount)),
    ];
  }

  const recipes = searchRecipes(query, locale)
    .filter((recipe) => fitsRestrictions(recipe, dietaryRestrictions))
    .slice(0, MAX_RECIPE_RESULT_COUNT);
  return [
    ...createSection(
      t('addFood.custom'),
      customIndex.search(query).map(describeCustomFood).map(chooseDefaultAmount),
    ),
    ...createSection(
      t('addFood.results'),
      searchFoods(query, locale).map(describeFood).map(chooseDefaultAmount),
    ),
    ...createSection(t('addFood.recipes'), recipes.map(describeRecipe).map(chooseDefaultAmount)),
  ];
}
