import { getExerciseText } from '@aplomb/catalog';
import type { LocalDate } from '@aplomb/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SessionTemplate } from '@/db/schema/plans';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import type { DaySummary } from '@/features/training/day-summaries';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { DayStatusMark } from './day-status-mark';
import { useSessionName } from './use-session-name';

function useDayLabel(date: LocalDate, details: readonly (string | false)[]): string {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormat();
  const isToday = date === useToday();
  return [isToday && t('today'), formatDate(date, 'full'), ...details].filter(Boolean).join(', ');
}

function WeekdayText({ date }: { date: LocalDate }): ReactNode {
  const { formatDate } = useFormat();
  const isToday = date === useToday();
  return (
    <Text variant="overline" tone={isToday ? 'accent' : 'muted'} className="tracking-[0.5px]">
      {formatDate(date, 'weekdayShort').replace('.', '')}
    </Text>
  );
}

export function RestDayRow({ day }: { day: DaySummary }): ReactNode {
  const { t } = useTranslation('plan');
  const hasExtraSession = day.extraSessions.length > 0;
  const label = useDayLabel(day.date, [t('status.rest'), hasExtraSession && t('extraSession')]);
  return (
    <View accessible aria-label={label} className="min-h-10 flex-row items-center gap-3 border-b border-rule">
      <View className="min-w-9 items-center">
        <WeekdayText date={day.date} />
      </View>
      <Text variant="secondary" className="flex-1">
        {t('status.rest')}
      </Text>
      {hasExtraSession && <Tag label={t('extraSession')} tone="accent" />}
    </View>
  );
}

interface TrainingDayRowProps {
  day: DaySummary;
  planDayId: string;
  template: SessionTemplate;
  /** Selects the pictured exercise, so that sessions that open alike look different. */
  sessionIndex: number;
  /** Lists the exercises instead of showing the status. */
  isPreview: boolean;
}

export function TrainingDayRow({
  day,
  planDayId,
  template,
  sessionIndex,
  isPreview,
}: TrainingDayRowProps): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const { locale } = useFormat();
  const name = useSessionName()(template.nameKey);
  const isToday = day.date === useToday();
  const { items } = template;
  const picturedItem = items[sessionIndex % items.length];
  const minutes = t('common:minutes', { count: template.estimatedMinutes });
  const exerciseCount = t('exerciseCount', { count: items.length });
  const status = t(`status.${day.status}`);
  const exerciseNames = items.map((item) => getExerciseText(item.exerciseId, locale).name).join(' · ');
  const label = useDayLabel(day.date, [name, minutes, isPreview ? exerciseNames : status]);

  return (
    <Touchable
      label={label}
      onPress={() => router.push(`/plan-days/${planDayId}`)}
      className="gap-2 border-b border-rule py-2.5"
    >
      <View className="flex-row items-center gap-3">
        <View className="min-w-9 items-center">
          <WeekdayText date={day.date} />
          <Text variant="heading" tone={isToday ? 'accent' : 'foreground'}>
            {Number(day.date.slice(-2))}
          </Text>
        </View>
        {picturedItem && <ExercisePoster exerciseId={picturedItem.exerciseId} className="w-16" />}
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary">{`${minutes} · ${day.status === 'pending' ? exerciseCount : status}`}</Text>
        </View>
        {!isPreview && <DayStatusMark status={day.status} isToday={isToday} />}
      </View>
      {isPreview && (
        <Text variant="hint" className="pl-12">
          {exerciseNames}
        </Text>
      )}
    </Touchable>
  );
}
