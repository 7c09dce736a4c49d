import { addDays, type LocalDate } from '@aplomb/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/i18n/use-format';

import { useDayName } from '../use-day-name';

interface DaySwitcherProps {
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DaySwitcher({ date, today, onChange }: DaySwitcherProps): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatDate } = useFormat();
  const dayName = useDayName(date);
  const isToday = date === today;
  const title = (
    <Text variant="heading" role="heading" aria-live="polite">
      {dayName}
    </Text>
  );
  return (
    <View className="-mx-2.5 flex-row items-center">
      <IconButton icon={ChevronLeft} label={t('days.previous')} onPress={() => onChange(addDays(date, -1))} />
      {isToday ? (
        <View className="flex-1 items-center">
          {title}
          <Text variant="hint">{formatDate(date, 'full')}</Text>
        </View>
      ) : (
        <Touchable
          label={`${dayName}, ${t('days.backToToday')}`}
          onPress={() => onChange(today)}
          className="flex-1 items-center"
        >
          {title}
          <Text variant="hint" tone="accent">
            {t('days.backToToday')}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={ChevronRight}
        label={t('days.next')}
        isDisabled={isToday}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}
