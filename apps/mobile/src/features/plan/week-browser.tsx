import { countDaysBetween, DAYS_PER_WEEK } from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/db/schema/plans';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { AdaptationNotice } from './adaptation-notice';
import { NewExercises } from './new-exercises';
import { getCurrentWeekIndex, getPlanWeek } from './plan-weeks';
import { WeekDays } from './week-days';
import { WeekStrip } from './week-strip';

/** The week list of an unlocked plan. It follows the current week until the user selects another. */
export function WeekBrowser({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormat();
  const today = useToday();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const currentIndex = getCurrentWeekIndex(plan, today);
  const selectedIndex = chosenIndex ?? currentIndex;
  const week = getPlanWeek(plan, selectedIndex);

  const elapsedDayCount = Math.max(countDaysBetween(plan.startDate, today), 0);
  const progressLabel =
    today < plan.startDate
      ? t('startsOn', { date: formatDate(plan.startDate, 'medium') })
      : t('weekOf', { number: currentIndex + 1, count: plan.weeks });

  return (
    <>
      <View className="-mt-3">
        <View className="min-h-11 flex-row items-center justify-between gap-3">
          <Text variant="overline" tone="accent" className="shrink">
            {progressLabel}
          </Text>
          {selectedIndex !== currentIndex && (
            <Button
              variant="link"
              label={t('thisWeek')}
              onPress={() => setChosenIndex(null)}
              className="px-0"
            />
          )}
        </View>
        <ProgressBar
          label={progressLabel}
          fraction={Math.min(elapsedDayCount / (plan.weeks * DAYS_PER_WEEK), 1)}
          className="mb-4"
        />
        <WeekStrip plan={plan} selectedIndex={selectedIndex} onSelect={setChosenIndex} />
      </View>
      <WeekDays week={week} />
      {selectedIndex === currentIndex && <AdaptationNotice />}
      {selectedIndex > 0 && <NewExercises week={week} />}
      {selectedIndex > currentIndex && <Text variant="hint">{t('forecast')}</Text>}
    </>
  );
}
