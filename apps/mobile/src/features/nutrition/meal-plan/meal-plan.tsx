import { getWeekStart, sumMeals, type LocalDate } from '@aplomb/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';

import type { DiaryDay } from '../data/diary';
import { useDiaryDay } from '../data/queries';
import { DietRow } from '../diet-row';
import { NutrientStats } from '../nutrient-stats';
import { SectionScrollView } from '../section-scroll-view';
import { useNutritionFormat } from '../use-nutrition-format';
import { resolveWeekStart, WeekSelector, type WeekChoice } from '../week-selector';
import { DayStrip } from './day-strip';
import { MealRow } from './meal-row';
import { ShortfallNotice } from './shortfall-notice';
import { useSwapSheet } from './swap-sheet';

function PlannedDay({ day, today }: { day: DiaryDay; today: LocalDate }): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatEnergyAndProtein } = useNutritionFormat();
  const { openSwapSheet, swapSheet } = useSwapSheet(day);
  const { date, meals, target } = day;

  if (meals.length === 0)
    return (
      <EmptyState icon={Utensils} title={t('mealPlan.empty.title')} message={t('mealPlan.empty.message')} />
    );
  return (
    <>
      <View className="border-t border-rule">
        {meals.map((meal) => {
          const mealName = t(`mealTypes.${meal.mealType}`);
          return (
            <MealRow
              key={meal.mealType}
              meal={meal}
              overline={meal.isEaten ? `${mealName} · ${t('mealPlan.eaten')}` : mealName}
              onSwap={meal.isEaten || date < today ? undefined : openSwapSheet}
              action={
                meal.isEaten && (
                  <View className="w-11 items-center">
                    <Icon icon={CircleCheck} size={24} tone="accent" />
                  </View>
                )
              }
            />
          );
        })}
      </View>
      <ShortfallNotice meals={meals} target={target} />
      <Section title={t('mealPlan.dayTotal')}>
        <NutrientStats nutrients={sumMeals(meals)} />
        {target && (
          <Text variant="secondary">
            {t('mealPlan.target', { nutrients: formatEnergyAndProtein(target) })}
          </Text>
        )}
      </Section>
      {swapSheet}
    </>
  );
}

export function MealPlan(): ReactNode {
  const today = useToday();
  const [week, setWeek] = useState<WeekChoice>('current');
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const weekStart = resolveWeekStart(week, today);
  const defaultDate = week === 'current' ? today : weekStart;
  const date = chosenDate !== null && getWeekStart(chosenDate) === weekStart ? chosenDate : defaultDate;
  const query = useDiaryDay(date);

  return (
    <SectionScrollView>
      <View className="gap-3">
        <WeekSelector value={week} onChange={setWeek} />
        <DayStrip weekStart={weekStart} today={today} value={date} onChange={setChosenDate} />
      </View>
      <QueryState query={query} skeletonHeights={[72, 72, 72, 72]}>
        {(day) => <PlannedDay day={day} today={today} />}
      </QueryState>
      <DietRow />
    </SectionScrollView>
  );
}
