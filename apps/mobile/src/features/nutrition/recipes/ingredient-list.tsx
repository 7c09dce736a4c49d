import { getFood, getFoodText, type Food, type PortionName, type Recipe } from '@aplomb/catalog';
import { scaleIngredients } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/i18n/use-format';

import { FoodGlyph } from '../illustrations/pictures';
import { useNutritionFormat } from '../use-nutrition-format';

const KITCHEN_MEASURES: readonly PortionName[] = ['piece', 'slice', 'clove', 'can', 'tablespoon', 'teaspoon'];

/** grams as a count of halves of the food's portion, or 0 when cooks do not count that portion. */
function countPortions(food: Food, grams: number): number {
  return KITCHEN_MEASURES.includes(food.portionName) ? Math.round((2 * grams) / food.portionG) / 2 : 0;
}

export function IngredientList({ recipe, servings }: { recipe: Recipe; servings: number }): ReactNode {
  const { t } = useTranslation('nutrition');
  const { locale } = useFormat();
  const { formatBulkWeight, formatPortions } = useNutritionFormat();
  return (
    <View>
      {scaleIngredients(recipe, servings).map(({ foodId, grams }) => {
        const food = getFood(foodId);
        const portionCount = countPortions(food, grams);
        return (
          <ListRow
            key={foodId}
            left={<FoodGlyph food={food} size={36} />}
            title={getFoodText(food, locale).name}
            hint={
              portionCount > 0
                ? t('about', { amount: formatPortions(portionCount, food.portionName) })
                : undefined
            }
            value={formatBulkWeight(grams)}
            className="py-1.5"
          />
        );
      })}
    </View>
  );
}
