import { DAYS_PER_WEEK, listDates, type LocalDate } from '@aplomb/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/i18n/use-format';

interface DayStripProps {
  weekStart: LocalDate;
  today: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DayStrip({ weekStart, today, value, onChange }: DayStripProps): ReactNode {
  const { formatDate } = useFormat();
  return (
    <View role="radiogroup" className="flex-row">
      {listDates(weekStart, DAYS_PER_WEEK).map((date) => {
        const isSelected = date === value;
        const dayTone = date < today ? 'muted' : 'foreground';
        return (
          <Touchable
            key={date}
            role="radio"
            label={formatDate(date, 'full')}
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            className={mergeClasses(
              'flex-1 items-center rounded-lg border py-1.5',
              isSelected ? 'border-accent bg-accent/10' : 'border-transparent',
            )}
          >
            <Text
              variant="overline"
              tone={isSelected ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.3}
              className="tracking-[0px]"
            >
              {formatDate(date, 'weekdayNarrow')}
            </Text>
            <Text variant="heading" tone={isSelected ? 'accent' : dayTone} maxFontSizeMultiplier={1.3}>
              {Number(date.slice(-2))}
            </Text>
            <View className={mergeClasses('size-1 rounded-full', date === today && 'bg-accent')} />
          </Touchable>
        );
      })}
    </View>
  );
}
