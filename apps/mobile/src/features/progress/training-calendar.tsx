import { addMonths, getMonthEnd, getMonthStart, type LocalDate } from '@aplomb/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { DayStatusMark } from '@/features/plan/day-status-mark';
import { useDaySummaries } from '@/features/training/use-day-summaries';
import { useActivePlan } from '@/hooks/use-plans';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { MonthGrid } from './month-grid';

const LEGEND_STATUSES = ['done', 'partial', 'missed', 'pending', 'rest'] as const;

function CalendarLegend({ hasExtraSession }: { hasExtraSession: boolean }): ReactNode {
  const { t } = useTranslation('progress');
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-2">
      {LEGEND_STATUSES.map((status) => (
        <View key={status} className="flex-row items-center gap-1">
          <DayStatusMark
            status={status}
            className={status === 'rest' ? 'size-4 rounded' : 'size-4 border-0 bg-transparent'}
          />
          <Text variant="hint">{t(`calendar.status.${status}`)}</Text>
        </View>
      ))}
      {hasExtraSession && (
        <View className="flex-row items-center gap-2 pl-1">
          <View className="size-1.5 rotate-45 bg-info" />
          <Text variant="hint">{t('calendar.extraSession')}</Text>
        </View>
      )}
    </View>
  );
}

export function TrainingCalendar({ dayOneDate }: { dayOneDate: LocalDate }): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormat();
  const today = useToday();
  const planEndDate = useActivePlan().data?.endDate ?? today;
  // An offset, so that the calendar follows the date into a new month.
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = addMonths(getMonthStart(today), monthOffset);
  const monthEnd = getMonthEnd(monthStart);
  const { data: days = [], isError, refetch } = useDaySummaries(monthStart, monthEnd);

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" role="heading" aria-live="polite" className="flex-1">
          {formatDate(monthStart, 'monthYear')}
        </Text>
        {monthOffset !== 0 && (
          <IconButton
            icon={RotateCcw}
            variant="outline"
            tone="accent"
            label={t('calendar.currentMonth')}
            onPress={() => setMonthOffset(0)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          variant="outline"
          label={t('calendar.previousMonth')}
          isDisabled={monthStart <= dayOneDate}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="outline"
          label={t('calendar.nextMonth')}
          isDisabled={monthOffset >= 0 && monthEnd >= planEndDate}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      {isError ? <ErrorState onRetry={() => refetch()} /> : <MonthGrid monthStart={monthStart} days={days} />}
      <CalendarLegend hasExtraSession={days.some(({ extraSessions }) => extraSessions.length > 0)} />
    </View>
  );
}
