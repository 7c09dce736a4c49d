import { getRecipeText } from '@aplomb/catalog';
import {
  calculateSlotKcal,
  listMealAlternatives,
  sumMeals,
  type MealAlternative,
  type Nutrients,
} from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAccess } from '@/features/paywall/use-access';
import { usePreferences } from '@/hooks/use-preferences';
import { useFormat } from '@/i18n/use-format';

import { saveMeal, type Meal } from '../data/meals';
import { RecipePicture } from '../illustrations/pictures';
import { useNutritionFormat } from '../use-nutrition-format';
import { usePaidWrite } from '../use-paid-write';

const INITIAL_ALTERNATIVE_COUNT = 8;

interface Slot {
  meal: Meal;
  slotKcal: number;
}

function Alternatives({ meal, slotKcal, onSwapped }: Slot & { onSwapped: () => void }): ReactNode {
  const { t } = useTranslation(['nutrition', 'common']);
  const { locale, formatSigned } = useFormat();
  const { formatEnergyAndProtein, formatPortions } = useNutritionFormat();
  const { write } = usePaidWrite(saveMeal);
  const [isExpanded, setIsExpanded] = useState(false);
  const alternatives = listMealAlternatives(meal, slotKcal, usePreferences().dietaryRestrictions);
  const shownAlternatives = isExpanded ? alternatives : alternatives.slice(0, INITIAL_ALTERNATIVE_COUNT);
  const formatDifference = (difference: number) => (difference === 0 ? '±0' : formatSigned(difference));

  function swapMeal({ recipe, servings }: MealAlternative) {
    write({ ...meal, recipe, servings }, () => {
      onSwapped();
      showToast({
        message: t('swap.done', { name: getRecipeText(recipe, locale).name }),
        action: { label: t('common:actions.undo'), onPress: () => write(meal) },
      });
    });
  }

  return (
    <View>
      <Text variant="secondary" className="pb-1">
        {t('swap.current', {
          name: getRecipeText(meal.recipe, locale).name,
          nutrients: formatEnergyAndProtein(sumMeals([meal])),
        })}
      </Text>
      {shownAlternatives.map((alternative) => (
        <ListRow
          key={alternative.recipe.id}
          left={<RecipePicture recipe={alternative.recipe} size={52} />}
          title={getRecipeText(alternative.recipe, locale).name}
          hint={formatPortions(alternative.servings, 'serving')}
          value={[
            t('units.kcal', { amount: formatDifference(alternative.kcalDifference) }),
            t('swap.proteinDifference', { amount: formatDifference(alternative.proteinDifferenceG) }),
          ].join('\n')}
          right={false}
          onPress={() => swapMeal(alternative)}
        />
      ))}
      {shownAlternatives.length < alternatives.length && (
        <Button
          variant="link"
          label={t('swap.showAll', { total: alternatives.length })}
          onPress={() => setIsExpanded(true)}
          className="mt-2"
        />
      )}
    </View>
  );
}

/** day holds the meals of the date whose meal is swapped. Render swapSheet once. */
export function useSwapSheet(day: { meals: readonly Meal[]; target: Nutrients | null } | undefined): {
  openSwapSheet: (meal: Meal) => void;
  swapSheet: ReactNode;
} {
  const { t } = useTranslation('nutrition');
  const { requireAccess } = useAccess();
  // The slot outlives isOpen, so the content stays while the sheet closes.
  const [slot, setSlot] = useState<Slot | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function openSwapSheet(meal: Meal) {
    requireAccess(() => {
      setSlot({
        meal,
        slotKcal: day?.target ? calculateSlotKcal(meal, day.meals, day.target) : sumMeals([meal]).kcal,
      });
      setIsOpen(true);
    });
  }

  return {
    openSwapSheet,
    swapSheet: slot && (
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        overline={t(`mealTypes.${slot.meal.mealType}`)}
        title={t('swap.title')}
      >
        <Alternatives {...slot} onSwapped={closeSheet} />
      </Sheet>
    ),
  };
}
