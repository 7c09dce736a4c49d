import type { DayStatus, LocalDate } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DayStatusMark } from '@/features/plan/day-status-mark';
import { useFormat } from '@/i18n/use-format';

const CELL_CLASSES = 'h-[52px] flex-1 p-0.5';

interface CalendarDayProps {
  date: LocalDate;
  /** Undefined outside every plan. */
  status: DayStatus | undefined;
  isToday: boolean;
  hasExtraSession: boolean;
  onPress?: () => void;
}

export function CalendarDay({
  date,
  status,
  isToday,
  hasExtraSession,
  onPress,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormat();
  const label = [
    formatDate(date, 'full'),
    isToday && t('calendar.today'),
    status && t(`calendar.status.${status}`),
    hasExtraSession && t('calendar.extraSession'),
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <View className="flex-1">
      {status && (
        <DayStatusMark
          status={status}
          isToday={isToday}
          className={mergeClasses('size-full pt-4', status === 'rest' && !isToday && 'border-outline/30')}
        />
      )}
      <Text
        variant="data"
        tone={isToday ? 'accent' : onPress ? 'foreground' : 'muted'}
        maxFontSizeMultiplier={1.3}
        className="absolute inset-x-0 top-1 text-center"
      >
        {Number(date.slice(-2))}
      </Text>
      {hasExtraSession && <View className="absolute right-1 top-1 size-1.5 rotate-45 bg-info" />}
    </View>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} className={CELL_CLASSES}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} className={CELL_CLASSES}>
      {content}
    </View>
  );
}
