import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/hooks/use-preferences';

/** The user's restrictions as one line of text. */
export function useDietSummary(): string {
  const { t } = useTranslation('nutrition');
  const { dietaryRestrictions } = usePreferences();
  if (dietaryRestrictions.length === 0) return t('diet.none');
  return dietaryRestrictions.map((restriction) => t(`restrictions.${restriction}.name`)).join(' · ');
}
