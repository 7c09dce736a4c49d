import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function LockedState({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation('paywall');
  return (
    <Card variant="featured" className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Icon icon={Lock} size={13} tone="accent" />
        <Text variant="overline" tone="accent">
          {t('productName')}
        </Text>
      </View>
      <Text variant="stat" role="heading">
        {title}
      </Text>
      <Text tone="muted" className="mb-2.5">
        {message}
      </Text>
      <Button label={t('unlock')} onPress={() => router.push('/paywall')} />
    </Card>
  );
}
