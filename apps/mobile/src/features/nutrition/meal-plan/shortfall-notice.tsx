import { MEAL_TYPES } from '@aplomb/catalog';
import { calculateShortfall, sumMeals, type Nutrients, type PlannedMeal } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

import { useNutritionFormat } from '../use-nutrition-format';

/** Renders only when a full day of meals misses its target. */
export function ShortfallNotice({
  meals,
  target,
}: {
  meals: readonly PlannedMeal[];
  target: Nutrients | null;
}): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatKcal, formatGrams } = useNutritionFormat();
  if (!target || meals.length < MEAL_TYPES.length) return null;

  const { kcalDifference, missingProteinG } = calculateShortfall(sumMeals(meals), target);
  const sentences: string[] = [];
  if (kcalDifference !== 0) {
    sentences.push(
      t(kcalDifference < 0 ? 'mealPlan.kcalUnder' : 'mealPlan.kcalOver', {
        kcal: formatKcal(Math.abs(kcalDifference)),
      }),
    );
  }
  if (missingProteinG > 0)
    sentences.push(t('mealPlan.proteinUnder', { protein: formatGrams(missingProteinG) }));
  if (sentences.length === 0) return null;
  return <Notice tone="warning" message={[...sentences, t('mealPlan.shortfallAdvice')].join(' ')} />;
}
