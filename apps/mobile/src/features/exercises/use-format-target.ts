import { getExercise } from '@aplomb/catalog';
import { useTranslation } from 'react-i18next';
import type { SessionTemplate } from '@/db/schema/plans';

type SessionItem = SessionTemplate['items'][number];

/** Formats a prescription, for example "3 × 10" or "3 × 30 s / side". */
export function useFormatTarget(): (item: SessionItem) => string {
  const { t } = useTranslation('exercises');
  return ({ exerciseId, sets, targetReps, targetSeconds }) => {
    const target =
      targetSeconds == null
        ? t('target.reps', { sets, reps: targetReps })
        : t('target.seconds', { sets, seconds: targetSeconds });
    return getExercise(exerciseId).isPerSide ? t('target.perSide', { target }) : target;
  };
}
