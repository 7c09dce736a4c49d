import { FOCUSES, type Focus } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AthleteStill } from '@/components/ui/athlete-still';
import { mergeClasses } from '@/components/ui/merge-classes';
import { SelectionMark } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { updateAnswers, useOnboardingDraft } from '../draft-store';
import { StepFrame } from '../step-frame';

function FocusCard({ focus, isSelected }: { focus: Focus; isSelected: boolean }): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const { fontScale } = useWindowDimensions();
  const name = t(`common:focus.${focus}`);
  const hint = t(`focusHints.${focus}`);
  return (
    <Touchable
      role="radio"
      label={name}
      accessibilityHint={hint}
      aria-checked={isSelected}
      onPress={() => updateAnswers({ focus })}
      className={mergeClasses(
        'min-h-20 grow flex-row items-center gap-3 rounded-[14px] border py-2 pl-4 pr-3',
        fontScale <= 1 && 'max-h-36',
        isSelected ? 'border-accent bg-accent/5' : 'border-rule bg-card',
      )}
    >
      <SelectionMark role="radio" isSelected={isSelected} />
      <View className="flex-1">
        <Text variant="heading" tone={isSelected ? 'accent' : 'foreground'}>
          {name}
        </Text>
        <Text variant="secondary">{hint}</Text>
      </View>
      <AthleteStill name={focus} className="w-[34%] self-stretch" />
    </Touchable>
  );
}

export function FocusStep(): ReactNode {
  const { t } = useTranslation('onboarding');
  const selectedFocus = useOnboardingDraft((draft) => draft.focus);
  return (
    <StepFrame step="focus" button={{ isDisabled: selectedFocus === null }}>
      <View role="radiogroup" aria-label={t('steps.focus.title')} className="grow gap-2">
        {FOCUSES.map((focus) => (
          <FocusCard key={focus} focus={focus} isSelected={focus === selectedFocus} />
        ))}
      </View>
    </StepFrame>
  );
}
