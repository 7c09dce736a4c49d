import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ExpiredNotice } from '@/features/paywall/expired-notice';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('tabs.home')} />}>
      <ExpiredNotice />
    </Screen>
  );
}
