import type { ReactNode } from 'react';
import { goToStep, updateAnswers } from '../draft-store';
import { FitnessFields } from '../profile-fields';
import { goToNextStep, StepFrame } from '../step-frame';
import { useDraftProfileForm } from '../use-draft-profile-form';

export function LevelStep(): ReactNode {
  const form = useDraftProfileForm();
  const submit = form.handleSubmit(
    (profile) => {
      updateAnswers({ profile });
      goToNextStep();
    },
    (errors) => {
      if (!errors.maxPushUps && !errors.maxPullUps && !errors.maxSquats) goToStep('profile');
    },
  );
  return (
    <StepFrame step="level" isForm button={{ onPress: () => submit() }}>
      <FitnessFields form={form} />
    </StepFrame>
  );
}
