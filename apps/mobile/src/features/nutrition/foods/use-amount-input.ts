import { ENTRY_GRAMS_RANGE, isInRange, roundTo, type Range } from '@aplomb/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useFieldSchemas } from '@/i18n/use-field-schemas';
import { useFormat } from '@/i18n/use-format';

import { useNutritionFormat } from '../use-nutrition-format';
import { getPortionCount, type FoodAmount, type FoodDescription } from './use-food-descriptions';

export type AmountUnit = 'grams' | 'portions';

const PORTION_COUNT_RANGE: Range = { min: 0.1, max: 20 };

interface AmountInput {
  unit: AmountUnit;
  text: string;
  /** Null while text is invalid. */
  amount: FoodAmount | null;
  error: string | undefined;
  setText: (text: string) => void;
  /** Converts the amount to the new unit. */
  setUnit: (unit: AmountUnit) => void;
  setValue: (value: number) => void;
}

export function useAmountInput(food: FoodDescription, initialAmount: FoodAmount): AmountInput {
  const { t } = useTranslation('nutrition');
  const { formatInput, formatNumber } = useFormat();
  const { formatGrams } = useNutritionFormat();
  const { createNumberSchema } = useFieldSchemas();
  const initialCount = getPortionCount(food, initialAmount);
  const [chosenUnit, setChosenUnit] = useState<AmountUnit>(initialCount === null ? 'grams' : 'portions');
  const [text, setText] = useState(formatInput(initialCount ?? initialAmount.grams));
  const unit = food.portion ? chosenUnit : 'grams';
  const portionG = food.portion?.grams ?? 1;

  const gramsSchema = v.pipe(
    createNumberSchema({
      label: t('entry.grams'),
      range: ENTRY_GRAMS_RANGE,
      unitLabel: t('units.gramSymbol'),
    }),
    v.transform((grams): FoodAmount => ({ grams, servings: null })),
  );
  const portionsSchema = v.pipe(
    createNumberSchema({ label: t('entry.portions'), range: PORTION_COUNT_RANGE }),
    v.transform((servings): FoodAmount => ({ grams: servings * portionG, servings })),
    v.check(
      ({ grams }) => isInRange(grams, ENTRY_GRAMS_RANGE),
      ({ input }) =>
        t('entry.weightRange', {
          grams: t('units.grams', { amount: formatNumber(input.grams, 1) }),
          min: formatNumber(ENTRY_GRAMS_RANGE.min),
          max: formatGrams(ENTRY_GRAMS_RANGE.max),
        }),
    ),
  );
  const result = v.safeParse(unit === 'grams' ? gramsSchema : portionsSchema, text);
  const amount = result.success ? result.output : null;

  function setUnit(newUnit: AmountUnit) {
    if (newUnit === unit) return;
    const grams = amount?.grams ?? portionG;
    setChosenUnit(newUnit);
    setText(formatInput(newUnit === 'grams' ? roundTo(grams, 1) : grams / portionG));
  }

  return {
    unit,
    text,
    amount,
    error: result.issues?.[0].message,
    setText,
    setUnit,
    setValue: (value) => setText(formatInput(value)),
  };
}
