import { getExerciseText, getProgressionName } from '@aplomb/catalog';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import { ExerciseRow } from '@/features/exercises/exercise-row';
import type { PersonalRecord } from '@/features/training/personal-records';
import { useFormat } from '@/i18n/use-format';

import type { ProgressionStep } from './progression-steps';

export function ProgressionRow({ step }: { step: ProgressionStep }): ReactNode {
  const { t } = useTranslation('progress');
  const { locale } = useFormat();
  const { progressionId, exerciseId, stepNumber, stepCount } = step;
  const progressionName = getProgressionName(progressionId, locale);
  const exerciseName = getExerciseText(exerciseId, locale).name;

  return (
    <Touchable
      label={`${progressionName}, ${t('strength.step', { stepNumber, stepCount })}, ${exerciseName}`}
      onPress={() => router.push(`/exercises/${exerciseId}`)}
      className="flex-row items-center gap-3 border-b border-rule py-2.5"
    >
      <ExercisePoster exerciseId={exerciseId} className="w-[72px] rounded-lg" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row justify-between gap-2">
          <Text variant="hint" className="shrink">
            {progressionName}
          </Text>
          <Text variant="data" tone="accent">{`${stepNumber}/${stepCount}`}</Text>
        </View>
        <Text variant="rowTitle">{exerciseName}</Text>
        <View className="flex-row gap-0.5 pt-1">
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              className={mergeClasses(
                'h-1 flex-1 rounded-full',
                index < stepNumber ? 'bg-accent' : 'bg-rule',
              )}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

export function RecordRow({ record }: { record: PersonalRecord }): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormat();
  return (
    <ExerciseRow
      exerciseId={record.exerciseId}
      hint={formatDate(record.date, 'long')}
      value={t(`strength.${record.measure}`, { count: record.value })}
    />
  );
}
