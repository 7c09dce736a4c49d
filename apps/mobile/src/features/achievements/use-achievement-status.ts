import type { Achievement } from '@aplomb/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';

/** "Unlocked on January 11, 2027" or "Locked · 3 of 10". */
export function useAchievementStatus({ unlockedOn, progress, goal }: Achievement): string {
  const { t } = useTranslation('achievements');
  const { formatDate, formatNumber } = useFormat();
  return unlockedOn
    ? t('unlockedOn', { date: formatDate(unlockedOn, 'long') })
    : t('locked', { progress: formatNumber(progress), goal: formatNumber(goal) });
}
