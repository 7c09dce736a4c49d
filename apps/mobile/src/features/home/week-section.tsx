import { DAYS_PER_WEEK, getWeekStart, listDates, type LocalDate } from '@aplomb/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DayStatusMark } from '@/features/plan/day-status-mark';
import { listDayLinks } from '@/features/progress/day-links';
import type { DaySummary } from '@/features/training/day-summaries';
import { useFormat } from '@/i18n/use-format';

export function WeekSection({ days, today }: { days: readonly DaySummary[]; today: LocalDate }): ReactNode {
  const { t } = useTranslation(['home', 'plan']);
  const { formatDate } = useFormat();
  const week = listDates(getWeekStart(today), DAYS_PER_WEEK).map((date) => {
    const summary = days.find((day) => day.date === date);
    return { date, status: summary?.status ?? 'rest', href: summary && listDayLinks(summary)[0]?.href };
  });
  const doneCount = week.filter(({ status }) => status === 'done').length;
  const plannedCount = week.filter(({ status }) => status !== 'rest').length;

  return (
    <Section
      title={t('plan:thisWeek')}
      right={
        plannedCount > 0 && (
          <Text variant="data" tone={doneCount === plannedCount ? 'accent' : 'muted'}>
            {t('week.count', { doneCount, plannedCount })}
          </Text>
        )
      }
    >
      <View className="-mx-0.5 flex-row justify-between">
        {week.map(({ date, status, href }) => (
          <Touchable
            key={date}
            label={`${formatDate(date, 'full')}, ${t(`plan:status.${status}`)}`}
            isDisabled={!href}
            onPress={() => href && router.push(href)}
            className="min-w-11 items-center gap-1.5 opacity-100"
          >
            <Text variant="overline" tone={date === today ? 'accent' : 'muted'} className="tracking-normal">
              {formatDate(date, 'weekdayNarrow')}
            </Text>
            <DayStatusMark status={status} isToday={date === today} className="size-10" />
          </Touchable>
        ))}
      </View>
      {week.some(({ status }) => status === 'missed') && <Text variant="hint">{t('week.missed')}</Text>}
    </Section>
  );
}
