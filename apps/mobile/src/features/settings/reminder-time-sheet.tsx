import { addMinutes, type LocalTime } from '@aplomb/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { useFormatLocalTime } from './use-format-local-time';

const SUGGESTED_TIMES = ['07:00', '12:00', '18:00', '20:00'];
const STEPS = [
  { unit: 'hour', minuteCount: 60 },
  { unit: 'minutes', minuteCount: 5 },
] as const;

interface ReminderTimeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  initialTime: LocalTime;
  onSave: (time: LocalTime) => void;
}

function TimeForm({ initialTime, onSave, onClose }: Omit<ReminderTimeSheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const formatLocalTime = useFormatLocalTime();
  const [time, setTime] = useState(initialTime);

  function saveTime(): void {
    onSave(time);
    onClose();
  }

  return (
    <>
      <Text variant="secondary">{t('reminderTime.message')}</Text>
      <Text variant="hero" tone="accent" aria-live="polite" className="text-center">
        {formatLocalTime(time)}
      </Text>
      <View className="flex-row gap-2">
        {STEPS.map(({ unit, minuteCount }) => (
          <View key={unit} className="flex-1 flex-row items-center rounded-full border border-rule">
            <IconButton
              icon={Minus}
              label={t(`reminderTime.${unit}.earlier`)}
              onPress={() => setTime(addMinutes(time, -minuteCount))}
            />
            <Text variant="overline" className="flex-1 text-center tracking-[0.5px]">
              {t(`reminderTime.${unit}.label`)}
            </Text>
            <IconButton
              icon={Plus}
              label={t(`reminderTime.${unit}.later`)}
              onPress={() => setTime(addMinutes(time, minuteCount))}
            />
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('reminderTime.suggestions')} className="flex-row flex-wrap gap-2">
        {SUGGESTED_TIMES.map((suggestedTime) => (
          <Chip
            key={suggestedTime}
            role="radio"
            label={formatLocalTime(suggestedTime)}
            isSelected={suggestedTime === time}
            onPress={() => setTime(suggestedTime)}
            className="grow px-1.5"
          />
        ))}
      </View>
      <Button label={t('common:actions.save')} onPress={saveTime} />
    </>
  );
}

export function ReminderTimeSheet({ isOpen, ...formProps }: ReminderTimeSheetProps): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('reminderTime.title')}>
      <TimeForm {...formProps} />
    </Sheet>
  );
}
