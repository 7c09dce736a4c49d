import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useNotificationAccess } from '@/features/reminders/use-notification-access';
import { updateDeviceSettings, useDeviceSettings } from '@/hooks/use-device-settings';
import { usePreferences } from '@/hooks/use-preferences';
import { useServices } from '@/services/services';

/** Without Android's exact-alarm permission the rest notification still comes, but it can be late. */
export function ExactAlarmNotice(): ReactNode {
  const { t } = useTranslation('session');
  const { notifier } = useServices();
  const { notificationsEnabled } = usePreferences();
  const isDismissed = useDeviceSettings((settings) => settings.isExactAlarmNoticeDismissed);
  const access = useNotificationAccess();
  const isPermissionMissing = access?.permission === 'granted' && !access.canScheduleExactAlarms;

  if (!isPermissionMissing || !notificationsEnabled || isDismissed) return null;
  return (
    <View className="flex-row items-center rounded-xl border border-warning/40 bg-warning/5 py-1.5 pl-3">
      <Text variant="hint" tone="foreground" className="flex-1 pr-2">
        {t('exactAlarm.message')}
      </Text>
      <Button
        label={t('exactAlarm.allow')}
        variant="outline"
        size="small"
        onPress={() => notifier.requestExactAlarms()}
      />
      <IconButton
        icon={X}
        tone="muted"
        label={t('exactAlarm.dismiss')}
        onPress={() => updateDeviceSettings({ isExactAlarmNoticeDismissed: true })}
      />
    </View>
  );
}
