import { WEEKDAYS_FROM_MONDAY } from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/i18n/use-format';
import { updateAnswers, useOnboardingDraft } from '../draft-store';
import { goToNextStep, StepFrame } from '../step-frame';
import { toggleItem } from '../toggle-item';

export function WeekdaysStep(): ReactNode {
  const { t } = useTranslation('onboarding');
  const { formatWeekday } = useFormat();
  const { weekdays, sessionsPerWeek } = useOnboardingDraft();
  const [wasBlocked, setWasBlocked] = useState(false);
  const missingDayCount = sessionsPerWeek - weekdays.length;

  function getWeekdayName(weekday: number): string {
    const name = formatWeekday(weekday, 'weekday');
    return name.charAt(0).toUpperCase() + name.slice(1);
  }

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
      <View>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <OptionRow
            key={weekday}
            role="checkbox"
            title={getWeekdayName(weekday)}
            isSelected={weekdays.includes(weekday)}
            onPress={() => updateAnswers({ weekdays: toggleItem(weekdays, weekday) })}
          />
        ))}
      </View>
    </StepFrame>
  );
}
