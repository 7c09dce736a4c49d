import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsFocused } from 'expo-router';
import { Button } from '@/components/ui/button';
import { BackButton, goBack } from '@/components/ui/header';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAuth } from '@/features/auth/use-auth';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { goToStep, STEPS, useOnboardingDraft, type Step } from './draft-store';

export function goToNextStep(): void {
  const nextStep = STEPS[STEPS.indexOf(useOnboardingDraft.getState().step) + 1];
  if (nextStep) goToStep(nextStep);
}

function StepHeader({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { signOut } = useAuth();
  const isRegeneration = useOnboardingDraft((draft) => draft.isRegeneration);
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const goToPreviousStep = () => (previousStep ? goToStep(previousStep) : goBack());
  useHardwareBack(useIsFocused() && previousStep !== undefined, goToPreviousStep);
  const canGoBack = previousStep !== undefined || isRegeneration;

  return (
    <View className="min-h-16 flex-row items-center gap-3 px-5 pt-4">
      {canGoBack && <BackButton onPress={goToPreviousStep} />}
      <View
        accessible
        role="progressbar"
        aria-label={t('stepCount', { number: stepIndex + 1, total: STEPS.length })}
        className="flex-1 flex-row gap-1"
      >
        {STEPS.map((name, index) => (
          <View
            key={name}
            className={mergeClasses(
              'h-[3px] flex-1 rounded-full',
              index <= stepIndex ? 'bg-accent' : 'bg-rule',
            )}
          />
        ))}
      </View>
      {canGoBack ? (
        <Text variant="data" tone="muted" aria-hidden>{`${stepIndex + 1}/${STEPS.length}`}</Text>
      ) : (
        <Button label={t('signOut')} variant="link" onPress={signOut} className="-mr-3.5" />
      )}
    </View>
  );
}

interface StepFrameProps {
  step: Step;
  isForm?: boolean;
  /** Shown above the main button. */
  notice?: ReactNode;
  button?: { label?: string; onPress?: () => void; isDisabled?: boolean; isBusy?: boolean };
  children: ReactNode;
}

export function StepFrame({ step, isForm = false, notice, button, children }: StepFrameProps): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <Screen
      layout={isForm ? 'form' : 'scroll'}
      header={<StepHeader step={step} />}
      contentClassName="gap-5"
      footer={
        <View className="gap-2">
          {notice}
          <Button label={t('common:actions.continue')} onPress={goToNextStep} {...button} />
        </View>
      }
    >
      <View className="gap-1">
        <Text variant="display" role="heading">
          {t(`steps.${step}.title`)}
        </Text>
        <Text tone="muted">{t(`steps.${step}.hint`)}</Text>
      </View>
      {children}
    </Screen>
  );
}
