import { countDaysBetween, type LocalDate } from '@aplomb/core';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

export function useDayName(date: LocalDate): string {
  const { t } = useTranslation('nutrition');
  const { formatDate } = useFormat();
  const dayCount = countDaysBetween(useToday(), date);
  if (dayCount === 0) return t('days.today');
  if (dayCount === -1) return t('days.yesterday');
  return dayCount === 1 ? t('days.tomorrow') : formatDate(date, 'medium');
}
