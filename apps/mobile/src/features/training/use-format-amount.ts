import { getExercise } from '@aplomb/catalog';
import type { Amount } from '@aplomb/core';
import { useTranslation } from 'react-i18next';

/** "10 reps" or "30 s", followed by "/ side" when exerciseId is given and names a per-side exercise. */
export function useFormatAmount(): (amount: Amount, exerciseId?: string) => string {
  const { t } = useTranslation('session');
  return ({ measure, value }, exerciseId) => {
    const amount = t(`amount.${measure}`, { count: value });
    return exerciseId && getExercise(exerciseId).isPerSide ? t('amount.perSide', { amount }) : amount;
  };
}
