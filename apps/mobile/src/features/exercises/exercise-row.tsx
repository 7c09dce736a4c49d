import { getExerciseText } from '@aplomb/catalog';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/i18n/use-format';
import { ExercisePoster } from './exercise-poster';

interface ExerciseRowProps {
  exerciseId: string;
  hint?: string;
  value?: string;
  right?: ReactNode;
  /** Opens the exercise screen by default. */
  onPress?: () => void;
  className?: string;
}

export function ExerciseRow({ exerciseId, onPress, ...props }: ExerciseRowProps): ReactNode {
  const { locale } = useFormat();
  return (
    <ListRow
      title={getExerciseText(exerciseId, locale).name}
      left={<ExercisePoster exerciseId={exerciseId} className="w-[72px]" />}
      onPress={onPress ?? (() => router.push(`/exercises/${exerciseId}`))}
      {...props}
    />
  );
}
