import { getExercise, getProgression, getProgressionName, type Exercise } from '@aplomb/catalog';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/chip';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Section } from '@/components/ui/section';
import { useCurrentSteps } from '@/features/plan/use-current-steps';
import { useFormat } from '@/i18n/use-format';
import { DifficultyMeter } from './difficulty-meter';
import { ExerciseRow } from './exercise-row';

export function ProgressionSection({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation('exercises');
  const { locale } = useFormat();
  const currentStepId = useCurrentSteps().data?.[exercise.progressionId];
  const { id, exerciseIds } = getProgression(exercise.progressionId);
  return (
    <Section title={t('progression', { name: getProgressionName(id, locale) })} className="gap-1">
      {exerciseIds.map((stepId, index) => (
        <ExerciseRow
          key={stepId}
          exerciseId={stepId}
          hint={t(stepId === currentStepId ? 'currentStepNumber' : 'stepNumber', { number: index + 1 })}
          right={
            stepId === currentStepId ? (
              <Tag label={t('you')} tone="accent" />
            ) : (
              <DifficultyMeter difficulty={getExercise(stepId).difficulty} />
            )
          }
          onPress={() => router.setParams({ id: stepId })}
          className={mergeClasses(stepId === exercise.id && '-mx-5 bg-raised px-5')}
        />
      ))}
    </Section>
  );
}
