import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';

import { AppVersion } from './app-version';

const PRIVACY_TOPICS = ['stored', 'photos', 'health', 'sharing', 'control'] as const;
const CREDITS = ['ciqual', 'usda', 'makeHuman', 'nhanes', 'ansur', 'blazePose', 'fonts'] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen header={<Header title={t('about.title')} />} contentClassName="gap-8">
      <Notice icon={Stethoscope} title={t('about.disclaimer')} message={t('common:disclaimer')} />
      <Section title={t('about.privacy.title')} className="gap-1">
        <View>
          {PRIVACY_TOPICS.map((topic) => (
            <ListRow
              key={topic}
              title={t(`about.privacy.${topic}.title`)}
              hint={t(`about.privacy.${topic}.text`)}
              className="py-3.5"
            />
          ))}
        </View>
      </Section>
      <Section title={t('about.credits.title')} className="gap-1">
        <View>
          {CREDITS.map((source) => (
            <ListRow
              key={source}
              title={t(`about.credits.${source}.title`)}
              hint={t(`about.credits.${source}.text`)}
              className="py-3.5"
            />
          ))}
        </View>
      </Section>
      <AppVersion />
    </Screen>
  );
}
