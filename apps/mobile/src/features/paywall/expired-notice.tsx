import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAccess } from './use-access';

export function ExpiredNotice(): ReactNode {
  const { t } = useTranslation('paywall');
  if (useAccess().status !== 'expired') return null;
  return (
    <Notice tone="warning" icon={Lock} title={t('expired.title')} message={t('expired.message')}>
      <Button
        label={t('expired.action')}
        variant="tinted"
        size="small"
        onPress={() => router.push('/paywall')}
      />
    </Notice>
  );
}
