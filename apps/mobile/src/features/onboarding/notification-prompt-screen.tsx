import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { updateDeviceSettings } from '@/hooks/use-device-settings';
import { useServices } from '@/services/services';

const NOTIFICATION_KINDS = [
  { name: 'training', icon: CalendarCheck },
  { name: 'rest', icon: Timer },
  { name: 'checkIn', icon: Scale },
] as const;

function SampleNotification(): ReactNode {
  const { t } = useTranslation('onboarding');
  return (
    <View aria-hidden className="items-center">
      <View className="z-10 w-full flex-row items-center gap-3 rounded-[20px] border border-rule bg-raised p-3.5">
        <View className="size-11 items-center justify-center rounded-[10px] bg-background">
          <Logo size={26} />
        </View>
        <View className="flex-1">
          <Text variant="rowTitle">{t('notifications.sampleTitle')}</Text>
          <Text variant="secondary">{t('notifications.sampleBody')}</Text>
        </View>
      </View>
      <View className="-mt-4 h-6 w-11/12 rounded-b-[18px] border border-rule bg-card" />
    </View>
  );
}

export function NotificationPromptScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const { notifier } = useServices();
  const requestPermission = useMutation({
    mutationFn: () => notifier.requestPermission(),
    // A refusal or a failure never blocks onboarding.
    onSettled: (permission) => {
      updateDeviceSettings({ notifPermission: permission === 'granted' ? 'granted' : 'denied' });
      router.replace('/');
    },
  });
  return (
    <Screen
      contentClassName="justify-center pt-8"
      footer={
        <View className="gap-2">
          <Button
            label={t('common:actions.continue')}
            isBusy={requestPermission.isPending}
            onPress={() => requestPermission.mutate()}
          />
          <Text variant="hint" className="text-center">
            {t('notifications.switchHint')}
          </Text>
        </View>
      }
    >
      <SampleNotification />
      <View className="gap-1">
        <Text variant="display" role="heading">
          {t('notifications.title')}
        </Text>
        <Text tone="muted">{t('notifications.message')}</Text>
      </View>
      <View>
        {NOTIFICATION_KINDS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`notifications.kinds.${name}`)} />
        ))}
      </View>
    </Screen>
  );
}
