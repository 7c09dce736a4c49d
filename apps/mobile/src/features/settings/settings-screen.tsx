import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';

import { AccountSection } from './account-section';
import { AppVersion } from './app-version';
import { DataSection } from './data-section';
import { NotificationSection } from './notification-section';
import { PreferenceSection } from './preference-section';
import { SignOutRow } from './sign-out-row';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('title')} />} contentClassName="gap-8">
      <AccountSection />
      <PreferenceSection />
      <NotificationSection />
      <DataSection />
      <Section title={t('sections.more')} className="gap-1">
        <View>
          <ListRow
            icon={Info}
            title={t('about.title')}
            hint={t('about.hint')}
            onPress={() => router.push('/settings/about')}
          />
          <SignOutRow />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('deleteAccount.title')}
            onPress={() => router.push('/settings/delete-account')}
          />
        </View>
      </Section>
      <AppVersion />
    </Screen>
  );
}
