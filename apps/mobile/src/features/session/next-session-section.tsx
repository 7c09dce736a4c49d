import { addDays, DAYS_PER_WEEK } from '@aplomb/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import { useSessionName } from '@/features/plan/use-session-name';
import { useDaySummaries } from '@/features/training/use-day-summaries';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

export function NextSessionSection(): ReactNode {
  const { t } = useTranslation(['session', 'common']);
  const { formatDate } = useFormat();
  const getSessionName = useSessionName();
  const today = useToday();
  const days = useDaySummaries(today, addDays(today, DAYS_PER_WEEK)).data;
  const planDay = days?.find((day) => day.status === 'pending')?.planDay;
  if (!planDay?.template) return null;

  const { nameKey, estimatedMinutes, items } = planDay.template;
  return (
    <Section title={t('summary.nextSession')} className="gap-1">
      <ListRow
        title={getSessionName(nameKey)}
        hint={`${formatDate(planDay.date, 'medium')} · ${t('common:minutes', { count: estimatedMinutes })}`}
        left={items[0] && <ExercisePoster exerciseId={items[0].exerciseId} className="w-[72px]" />}
        onPress={() => router.replace(`/plan-days/${planDay.id}`)}
      />
    </Section>
  );
}
