import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { updateAnswers, useOnboardingDraft } from '../draft-store';
import { StepFrame } from '../step-frame';
import { NumberOption } from './number-option';

const SESSION_COUNTS = [2, 3, 4, 5, 6] as const;

export function SessionsStep(): ReactNode {
  const { t } = useTranslation('onboarding');
  const sessionsPerWeek = useOnboardingDraft((draft) => draft.sessionsPerWeek);
  return (
    <StepFrame step="sessions">
      <View role="radiogroup" aria-label={t('steps.sessions.title')}>
        {SESSION_COUNTS.map((sessionCount) => (
          <NumberOption
            key={sessionCount}
            number={sessionCount}
            title={t('sessionsPerWeek', { sessionCount })}
            hint={t(`sessionHints.${sessionCount}`)}
            isSelected={sessionCount === sessionsPerWeek}
            onPress={() => updateAnswers({ sessionsPerWeek: sessionCount })}
          />
        ))}
      </View>
    </StepFrame>
  );
}
