import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { MessageScreen } from '@/components/ui/message-screen';
import { useAuthStatus } from '@/features/auth/auth-store';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const status = useAuthStatus();
  return (
    <MessageScreen icon={Unlink} title={t('notFound.title')} message={t('notFound.message')}>
      <Button
        label={t('actions.goHome')}
        onPress={() => router.dismissTo(status === 'signedIn' ? '/' : '/welcome')}
      />
    </MessageScreen>
  );
}
