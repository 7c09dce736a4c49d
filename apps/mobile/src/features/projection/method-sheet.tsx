import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const TOPICS = ['start', 'pace', 'error', 'figure'] as const;

export function MethodSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['projection', 'common']);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} overline={t('disclaimer')} title={t('method.title')}>
      {TOPICS.map((topic) => (
        <View key={topic} className="gap-1.5 border-t border-rule pt-3.5">
          <Text variant="overline" tone="accent" role="heading">
            {t(`method.${topic}.title`)}
          </Text>
          <Text className="text-[14px] leading-[20px]">{t(`method.${topic}.text`)}</Text>
        </View>
      ))}
      <Text variant="hint">{t('common:disclaimer')}</Text>
    </Sheet>
  );
}
