import { getRecipeText } from '@aplomb/catalog';
import { calculateRecipeIntake } from '@aplomb/core';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { useFormat } from '@/i18n/use-format';

import type { Meal } from '../data/meals';
import { FoodRow } from '../food-row';
import { RecipePicture } from '../illustrations/pictures';
import { useNutritionFormat } from '../use-nutrition-format';

interface MealRowProps {
  meal: Meal;
  overline: string;
  /** Adds the swap button. */
  onSwap?: (meal: Meal) => void;
  action?: ReactNode;
}

export function MealRow({ meal, overline, onSwap, action }: MealRowProps): ReactNode {
  const { t } = useTranslation('nutrition');
  const { locale } = useFormat();
  const { formatKcal, formatPortions } = useNutritionFormat();
  const { recipe, servings, date, mealType } = meal;
  return (
    <FoodRow
      picture={<RecipePicture recipe={recipe} size={56} />}
      overline={overline}
      title={getRecipeText(recipe, locale).name}
      hint={`${formatPortions(servings, 'serving')} · ${formatKcal(calculateRecipeIntake(recipe, servings).kcal)}`}
      onPress={() =>
        router.push({ pathname: '/nutrition/recipes/[id]', params: { id: recipe.id, date, servings } })
      }
      actions={
        <>
          {onSwap && (
            <IconButton
              icon={ArrowLeftRight}
              variant="outline"
              label={t('swap.open', { meal: t(`mealTypes.${mealType}`) })}
              onPress={() => onSwap(meal)}
            />
          )}
          {action}
        </>
      }
    />
  );
}
