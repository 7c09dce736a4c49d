import { addDays, DAYS_PER_WEEK } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { ExerciseRow } from '@/features/exercises/exercise-row';
import { useFormatTarget } from '@/features/exercises/use-format-target';
import { usePlanDays } from '@/hooks/use-plans';

import { listNewItems, type PlanWeek } from './plan-weeks';

/** The exercises that week has and the week before it does not. */
export function NewExercises({ week }: { week: PlanWeek }): ReactNode {
  const { t } = useTranslation('plan');
  const formatTarget = useFormatTarget();
  const { data: days = [] } = usePlanDays(addDays(week.startDate, -DAYS_PER_WEEK), week.endDate);
  const items = listNewItems(days.slice(DAYS_PER_WEEK), days.slice(0, DAYS_PER_WEEK));
  if (items.length === 0) return null;
  return (
    <Section title={t('newExercises', { number: week.number })} className="gap-0">
      {items.map((item) => (
        <ExerciseRow key={item.exerciseId} exerciseId={item.exerciseId} hint={formatTarget(item)} />
      ))}
    </Section>
  );
}
