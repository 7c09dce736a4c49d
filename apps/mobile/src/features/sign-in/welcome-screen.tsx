import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AthleteStill } from '@/components/ui/athlete-still';
import { Button } from '@/components/ui/button';
import { Logo } from '@/components/ui/logo';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAuthStore } from '@/features/auth/auth-store';
import { updateDeviceSettings, useDeviceSettings } from '@/hooks/use-device-settings';
import { useServices } from '@/services/services';
import { SignInError } from './sign-in-error';
import { useAppleSignIn } from './use-sign-in';

const VALUE_POINTS = ['plan', 'projection', 'coach'] as const;

function WelcomeHeader(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const locale = useDeviceSettings((settings) => settings.locale);
  return (
    <View className="flex-row items-center gap-2.5 px-5 pt-4">
      <Logo size={26} />
      <Text variant="heading" className="flex-1 pt-0.5 tracking-[3px]">
        {t('common:appName')}
      </Text>
      <Button
        label={t('welcome.otherLanguage')}
        icon={Languages}
        variant="link"
        onPress={() => updateDeviceSettings({ locale: locale === 'en' ? 'fr' : 'en' })}
        className="-mr-3.5"
      />
    </View>
  );
}

function SignInButtons(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const { appleSignIn } = useServices();
  const { data: isAppleAvailable } = useQuery({
    queryKey: ['isAppleAvailable'],
    queryFn: () => appleSignIn.isAvailable(),
  });
  const signInWithApple = useAppleSignIn();
  const hasSessionExpired = useAuthStore((state) => state.expiredEmail !== null);
  return (
    <View className="gap-2">
      {hasSessionExpired && <Notice tone="warning" message={t('welcome.sessionExpired')} />}
      <SignInError error={signInWithApple.error} onRetry={() => signInWithApple.mutate()} />
      <Button
        label={t('welcome.continueWithEmail')}
        icon={Mail}
        isBusy={signInWithApple.isPending}
        onPress={() => router.push('/sign-in')}
      />
      {isAppleAvailable && <appleSignIn.Button onPress={() => signInWithApple.mutate()} />}
      <Text variant="hint" className="mt-1 text-center">
        {t('common:disclaimer')}
      </Text>
    </View>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation('signIn');
  return (
    <Screen header={<WelcomeHeader />} footer={<SignInButtons />} contentClassName="gap-3 pb-4">
      <AthleteStill name="welcome" className="min-h-24 grow" />
      <Text variant="hero" role="heading" className="leading-[54px]">
        {t('welcome.headline')}
      </Text>
      <View className="gap-2">
        {VALUE_POINTS.map((point, index) => (
          <View key={point} className="flex-row items-baseline gap-3">
            <Text variant="data" tone="accent" aria-hidden>
              {String(index + 1).padStart(2, '0')}
            </Text>
            <Text className="flex-1 text-[14px] leading-[20px]">{t(`welcome.points.${point}`)}</Text>
          </View>
        ))}
      </View>
    </Screen>
  );
}
