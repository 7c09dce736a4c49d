import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import type { Preferences } from '@/db/schema/account';
import { useUpdatePreferences } from '@/hooks/use-preferences';

export function useSavePreferences(): (patch: Partial<Preferences>) => void {
  const { t } = useTranslation();
  const { mutate } = useUpdatePreferences();
  return (patch) => mutate(patch, { onError: () => showToast({ message: t('saveFailed'), isError: true }) });
}
