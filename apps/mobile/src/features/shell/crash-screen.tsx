import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { MessageScreen } from '@/components/ui/message-screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <MessageScreen icon={CircleAlert} tone="danger" title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('actions.retry')} onPress={retry} />
    </MessageScreen>
  );
}
