import { HORIZON_MONTHS } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { updateAnswers, useOnboardingDraft } from '../draft-store';
import { StepFrame } from '../step-frame';
import { NumberOption } from './number-option';

export function HorizonStep(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const horizonMonths = useOnboardingDraft((draft) => draft.horizonMonths);
  return (
    <StepFrame step="horizon">
      <View role="radiogroup" aria-label={t('steps.horizon.title')}>
        {HORIZON_MONTHS.map((months) => (
          <NumberOption
            key={months}
            number={months}
            title={t('common:months', { count: months })}
            hint={t(`horizonHints.${months}`)}
            isSelected={months === horizonMonths}
            onPress={() => updateAnswers({ horizonMonths: months })}
          />
        ))}
      </View>
    </StepFrame>
  );
}
