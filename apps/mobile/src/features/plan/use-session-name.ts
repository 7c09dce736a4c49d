import { useTranslation } from 'react-i18next';

/** A name key from a newer server falls back to a generic name. */
export function useSessionName(): (nameKey: string) => string {
  const { t } = useTranslation('plan');
  return (nameKey) => t(`sessionName.${nameKey}`, { defaultValue: t('unnamedSession') });
}
