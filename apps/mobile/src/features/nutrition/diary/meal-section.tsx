import type { MealType } from '@aplomb/catalog';
import { sumNutrients, type LocalDate } from '@aplomb/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { FoodEntry } from '@/db/schema/nutrition';
import { useAccess } from '@/features/paywall/use-access';

import type { DiaryDay } from '../data/diary';
import { createMealEntry, type FoodEntryInput } from '../data/food-entries';
import type { Meal } from '../data/meals';
import { FoodRow } from '../food-row';
import { FoodPicture } from '../foods/food-picture';
import { useFoodDescriptions } from '../foods/use-food-descriptions';
import { MacroLine } from '../macro-line';
import { MealRow } from '../meal-plan/meal-row';
import { useEntryActions } from '../use-entry-actions';
import { useNutritionFormat } from '../use-nutrition-format';

function copyEntries(entries: readonly FoodEntry[], date: LocalDate): FoodEntryInput[] {
  return entries.map((entry) => ({ ...entry, id: randomUUID(), date, mealPlanItemId: null }));
}

function EntryRow({ entry, day }: { entry: FoodEntry; day: DiaryDay }): ReactNode {
  const { requireAccess } = useAccess();
  const { formatKcal } = useNutritionFormat();
  const { describeEntry, formatAmount } = useFoodDescriptions();
  const food = describeEntry(entry, day.customFoods);
  return (
    <FoodRow
      picture={<FoodPicture food={food} size={52} />}
      title={food.name}
      hint={formatAmount(food, entry)}
      detail={<MacroLine nutrients={entry} />}
      value={formatKcal(entry.kcal)}
      onPress={() =>
        requireAccess(() => router.push({ pathname: '/nutrition/entry', params: { id: entry.id } }))
      }
    />
  );
}

interface MealSectionProps {
  day: DiaryDay;
  mealType: MealType;
  isToday: boolean;
  onAddFood: () => void;
  onSwap: (meal: Meal) => void;
}

export function MealSection({ day, mealType, isToday, onAddFood, onSwap }: MealSectionProps): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatKcal } = useNutritionFormat();
  const { isEntitled } = useAccess();
  const { addEntries, isPending } = useEntryActions();
  const mealName = t(`mealTypes.${mealType}`);
  const loggedMessage = t('diary.logged', { meal: mealName });
  const entries = day.entries.filter((entry) => entry.mealType === mealType);
  const plannedMeal = day.meals.find((meal) => meal.mealType === mealType && !meal.isEaten);
  const previousEntries = day.previousDayEntries.filter((entry) => entry.mealType === mealType);
  const canRepeat = isEntitled && entries.length === 0 && previousEntries.length > 0;
  const repeatLabel = t(isToday ? 'diary.repeatYesterday' : 'diary.repeatDayBefore', {
    kcal: formatKcal(sumNutrients(previousEntries).kcal),
  });

  return (
    <View>
      <View className="flex-row items-center gap-2 border-b border-rule">
        <Text variant="heading" role="heading" className="flex-1">
          {mealName}
        </Text>
        {entries.length > 0 && (
          <Text variant="data" tone="accent">
            {formatKcal(sumNutrients(entries).kcal)}
          </Text>
        )}
        <IconButton icon={Plus} label={t('diary.addTo', { meal: mealName })} onPress={onAddFood} />
      </View>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} day={day} />
      ))}
      {plannedMeal && (
        <MealRow
          meal={plannedMeal}
          overline={t('diary.planned')}
          onSwap={isToday ? onSwap : undefined}
          action={
            <IconButton
              icon={Check}
              tone="accent"
              variant="outline"
              label={t('diary.markEaten', { meal: mealName })}
              onPress={() => addEntries([createMealEntry(plannedMeal)], loggedMessage)}
              className="border-accent/40 bg-accent/10"
            />
          }
        />
      )}
      {canRepeat && (
        <Touchable
          label={`${mealName}, ${repeatLabel}`}
          isDisabled={isPending}
          onPress={() => addEntries(copyEntries(previousEntries, day.date), loggedMessage)}
          className="flex-row items-center gap-2"
        >
          <Icon icon={Repeat} size={15} tone="muted" />
          <Text variant="secondary" className="shrink underline">
            {repeatLabel}
          </Text>
        </Touchable>
      )}
      {entries.length === 0 && !plannedMeal && !canRepeat && (
        <Text variant="secondary" className="pt-3">
          {t('diary.nothingLogged')}
        </Text>
      )}
    </View>
  );
}
