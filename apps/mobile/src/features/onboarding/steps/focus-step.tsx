import { FOCUSES } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '@/components/ui/option-row';
import { updateAnswers, useOnboardingDraft } from '../draft-store';
import { StepFrame } from '../step-frame';

export function FocusStep(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const selectedFocus = useOnboardingDraft((draft) => draft.focus);
  return (
    <StepFrame step="focus" button={{ isDisabled: selectedFocus === null }}>
      <View role="radiogroup" aria-label={t('steps.focus.title')}>
        {FOCUSES.map((focus) => (
          <OptionRow
            key={focus}
            title={t(`common:focus.${focus}`)}
            hint={t(`focusHints.${focus}`)}
            isSelected={focus === selectedFocus}
            onPress={() => updateAnswers({ focus })}
          />
        ))}
      </View>
    </StepFrame>
  );
}
