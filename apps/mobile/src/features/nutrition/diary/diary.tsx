import { MEAL_TYPES, type MealType } from '@aplomb/catalog';
import { sumNutrients, type LocalDate } from '@aplomb/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { QueryState } from '@/components/ui/states';
import { useAccess } from '@/features/paywall/use-access';
import { useToday } from '@/hooks/use-today';

import { useDiaryDay } from '../data/queries';
import { ShortfallNotice } from '../meal-plan/shortfall-notice';
import { useSwapSheet } from '../meal-plan/swap-sheet';
import { SectionScrollView } from '../section-scroll-view';
import { DaySwitcher } from './day-switcher';
import { DayTotals } from './day-totals';
import { MealSection } from './meal-section';

export function Diary(): ReactNode {
  const { t } = useTranslation('nutrition');
  const { requireAccess } = useAccess();
  const today = useToday();
  // Null follows today across midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const date = pastDate ?? today;
  const query = useDiaryDay(date);
  const { openSwapSheet, swapSheet } = useSwapSheet(query.data);

  function openAddFood(mealType?: MealType) {
    requireAccess(() =>
      router.push({ pathname: '/nutrition/add', params: { date: pastDate ?? undefined, mealType } }),
    );
  }

  return (
    <SectionScrollView>
      <Card className="gap-4 pt-2">
        <DaySwitcher
          date={date}
          today={today}
          onChange={(newDate) => setPastDate(newDate < today ? newDate : null)}
        />
        <QueryState query={query} skeletonHeights={[140, 54]}>
          {({ entries, target }) => <DayTotals total={sumNutrients(entries)} target={target} />}
        </QueryState>
        <Button label={t('diary.addFood')} icon={Plus} variant="contrast" onPress={() => openAddFood()} />
      </Card>
      {query.data?.date === today && <ShortfallNotice meals={query.data.meals} target={query.data.target} />}
      {MEAL_TYPES.map(
        (mealType) =>
          query.data && (
            <MealSection
              key={mealType}
              day={query.data}
              mealType={mealType}
              isToday={query.data.date === today}
              onAddFood={() => openAddFood(mealType)}
              onSwap={openSwapSheet}
            />
          ),
      )}
      {swapSheet}
    </SectionScrollView>
  );
}
