import { getExerciseText } from '@aplomb/catalog';

import { useFormat } from '@/i18n/use-format';

export function useExerciseText() {
  const { locale } = useFormat();
  return (exerciseId: string) => getExerciseText(exerciseId, locale);
}
