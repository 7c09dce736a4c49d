import { findExercise, getExerciseText, getMuscleName, type Exercise } from '@aplomb/catalog';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/ui/chip';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ExerciseHistory } from '@/features/history/exercise-history';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useFormat } from '@/i18n/use-format';
import { DifficultyMeter } from './difficulty-meter';
import { ExerciseDemo } from './exercise-demo';
import { getMainEquipment } from './exercise-search';
import { ProgressionSection } from './progression-section';

function ExerciseDetails({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation(['exercises', 'common']);
  const { locale } = useFormat();
  const { name, cues, mistake } = getExerciseText(exercise.id, locale);
  const overline = [
    t(`common:pattern.${exercise.pattern}`),
    ...getMainEquipment(exercise).map((equipment) => t(`common:equipment.${equipment}`)),
  ].join(' · ');
  return (
    <Screen
      header={
        <Header
          overline={overline}
          title={name}
          right={<DifficultyMeter difficulty={exercise.difficulty} />}
        />
      }
    >
      <ExerciseDemo exerciseId={exercise.id} className="aspect-[4/3] w-full" />
      <Section title={t(exercise.isPerSide ? 'cuesPerSide' : 'cues')} className="gap-2">
        {cues.map((cue, index) => (
          <View key={cue} className="flex-row items-baseline gap-3">
            <Text variant="heading" tone="accent" aria-hidden className="min-w-3">
              {index + 1}
            </Text>
            <Text className="flex-1">{cue}</Text>
          </View>
        ))}
      </Section>
      <Notice tone="warning" title={t('mistake')} message={mistake} />
      <Section title={t('muscles')}>
        <View className="flex-row flex-wrap gap-2">
          {exercise.primaryMuscles.map((muscle) => (
            <Tag key={muscle} label={getMuscleName(muscle, locale)} tone="accent" />
          ))}
          {exercise.secondaryMuscles.map((muscle) => (
            <Tag key={muscle} label={getMuscleName(muscle, locale)} />
          ))}
        </View>
      </Section>
      <ExerciseHistory exerciseId={exercise.id} />
      <ProgressionSection exercise={exercise} />
    </Screen>
  );
}

export function ExerciseScreen(): ReactNode {
  const exercise = findExercise(useLocalSearchParams<{ id: string }>().id);
  return exercise ? <ExerciseDetails key={exercise.id} exercise={exercise} /> : <NotFoundScreen />;
}
