import { useEffect } from 'react';

import { createDefaultPreferences, recordDeviceState } from '@/db/account';
import { useAccount } from '@/features/auth/use-account';
import { useNotificationAccess } from '@/features/reminders/use-notification-access';
import { updateDeviceSettings, useDeviceSettings } from '@/hooks/use-device-settings';
import { useLocalQuery } from '@/hooks/use-local-query';
import { PREFERENCES_QUERY } from '@/hooks/use-preferences';

/** Applies the account's language and units, and records the phone's state at launch and on resume. */
export function useAccountMaintenance(): void {
  const { database } = useAccount();
  const { data: preferences } = useLocalQuery(PREFERENCES_QUERY);
  const access = useNotificationAccess();

  useEffect(() => {
    if (preferences) updateDeviceSettings({ locale: preferences.locale, units: preferences.units });
  }, [preferences]);

  useEffect(() => {
    if (!access) return;
    void recordDeviceState(
      database,
      createDefaultPreferences(useDeviceSettings.getState()),
      access.permission,
    );
  }, [database, access]);
}
