import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';

export function AppVersion(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Text variant="overline" className="text-center">
      {t('version', { version: Constants.expoConfig?.version })}
    </Text>
  );
}
