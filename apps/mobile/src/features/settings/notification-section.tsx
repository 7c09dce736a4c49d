import { openSettings } from 'expo-linking';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { showToast } from '@/components/ui/toast';
import { useNotificationAccess } from '@/features/reminders/use-notification-access';
import { updateDeviceSettings } from '@/hooks/use-device-settings';
import { usePreferences } from '@/hooks/use-preferences';
import { useServices } from '@/services/services';

import { ReminderTimeSheet } from './reminder-time-sheet';
import { useFormatLocalTime } from './use-format-local-time';
import { useSavePreferences } from './use-save-preferences';

function PermissionNotice({ permission }: { permission: 'denied' | 'undetermined' }): ReactNode {
  const { t } = useTranslation('settings');
  const { notifier } = useServices();

  async function requestPermission(): Promise<void> {
    updateDeviceSettings({ notifPermission: await notifier.requestPermission() });
  }

  function openSystemSettings(): void {
    openSettings().catch(() => showToast({ message: t('notifications.openFailed'), isError: true }));
  }

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t(`notifications.${permission}.title`)}
      message={t(`notifications.${permission}.message`)}
    >
      <Button
        label={t(`notifications.${permission}.action`)}
        variant="outline"
        size="small"
        onPress={permission === 'denied' ? openSystemSettings : requestPermission}
      />
    </Notice>
  );
}

export function NotificationSection(): ReactNode {
  const { t } = useTranslation('settings');
  const formatLocalTime = useFormatLocalTime();
  const { notifier } = useServices();
  const { notificationsEnabled, reminderTime } = usePreferences();
  const savePreferences = useSavePreferences();
  const access = useNotificationAccess();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  return (
    <Section title={t('sections.notifications')} className="gap-1">
      <View>
        <SwitchRow
          icon={notificationsEnabled ? Bell : BellOff}
          title={t('notifications.title')}
          hint={t(notificationsEnabled ? 'notifications.onHint' : 'notifications.offHint')}
          isOn={notificationsEnabled}
          onChange={(isOn) => savePreferences({ notificationsEnabled: isOn })}
        />
        {notificationsEnabled && access && access.permission !== 'granted' && (
          <View className="pb-1 pt-3">
            <PermissionNotice permission={access.permission} />
          </View>
        )}
        {notificationsEnabled && (
          <ListRow
            icon={AlarmClock}
            title={t('reminderTime.title')}
            value={formatLocalTime(reminderTime)}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        )}
        {notificationsEnabled && access?.permission === 'granted' && !access.canScheduleExactAlarms && (
          <ListRow
            icon={Timer}
            title={t('exactAlarms.title')}
            hint={t('exactAlarms.hint')}
            onPress={notifier.requestExactAlarms}
          />
        )}
      </View>
      <ReminderTimeSheet
        isOpen={isTimeSheetOpen}
        onClose={() => setIsTimeSheetOpen(false)}
        initialTime={reminderTime}
        onSave={(time) => savePreferences({ reminderTime: time })}
      />
    </Section>
  );
}
