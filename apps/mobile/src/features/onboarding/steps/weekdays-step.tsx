import { WEEKDAYS_FROM_MONDAY } from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Notice } from '@/components/ui/notice';
import { SelectionMark } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/i18n/use-format';
import { updateAnswers, useOnboardingDraft } from '../draft-store';
import { goToNextStep, StepFrame } from '../step-frame';
import { toggleItem } from '../toggle-item';

function WeekdayTile({ weekday }: { weekday: number }): ReactNode {
  const name = useFormat().formatWeekday(weekday, 'weekday');
  const weekdays = useOnboardingDraft((draft) => draft.weekdays);
  const isSelected = weekdays.includes(weekday);
  return (
    <Touchable
      role="checkbox"
      label={name}
      aria-checked={isSelected}
      onPress={() => updateAnswers({ weekdays: toggleItem(weekdays, weekday) })}
      className={mergeClasses(
        'min-h-16 w-[48.5%] flex-row items-center gap-2.5 rounded-xl border px-3',
        isSelected ? 'border-accent bg-accent/5' : 'border-rule bg-card',
      )}
    >
      <SelectionMark role="checkbox" isSelected={isSelected} />
      <Text
        variant="heading"
        tone={isSelected ? 'accent' : 'foreground'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1 pt-0.5"
      >
        {name}
      </Text>
    </Touchable>
  );
}

export function WeekdaysStep(): ReactNode {
  const { t } = useTranslation('onboarding');
  const { weekdays, sessionsPerWeek } = useOnboardingDraft();
  const [wasBlocked, setWasBlocked] = useState(false);
  const missingDayCount = sessionsPerWeek - weekdays.length;

  return (
    <StepFrame
      step="weekdays"
      button={{ onPress: () => (missingDayCount > 0 ? setWasBlocked(true) : goToNextStep()) }}
      notice={
        wasBlocked && missingDayCount > 0 ? (
          <Notice
            tone="danger"
            message={t('weekdays.tooFew', { count: missingDayCount, sessionCount: sessionsPerWeek })}
          />
        ) : (
          <Text
            variant="overline"
            tone={missingDayCount > 0 ? 'muted' : 'accent'}
            aria-live="polite"
            className="text-center"
          >
            {t('weekdays.count', { count: weekdays.length, sessionCount: sessionsPerWeek })}
          </Text>
        )
      }
    >
      <View className="flex-row flex-wrap justify-between gap-y-2.5">
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <WeekdayTile key={weekday} weekday={weekday} />
        ))}
      </View>
    </StepFrame>
  );
}
