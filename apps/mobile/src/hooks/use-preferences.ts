import { useMemo } from 'react';

import { createDefaultPreferences, readPreferences, updatePreferences } from '@/db/account';
import { preferences, type Preferences } from '@/db/schema/account';

import { useDeviceSettings } from './use-device-settings';
import { useLocalMutation } from './use-local-mutation';
import { useLocalQuery } from './use-local-query';

export const PREFERENCES_QUERY = { key: ['preferences'], tables: [preferences], read: readPreferences };

/** The account's preferences, or the defaults when there is no row or no signed-in user. */
export function usePreferences(): Preferences {
  const { data } = useLocalQuery(PREFERENCES_QUERY);
  const locale = useDeviceSettings((settings) => settings.locale);
  const units = useDeviceSettings((settings) => settings.units);
  return useMemo(() => data ?? createDefaultPreferences({ locale, units }), [data, locale, units]);
}

export function useUpdatePreferences() {
  return useLocalMutation((database, patch: Partial<Preferences>) =>
    updatePreferences(database, createDefaultPreferences(useDeviceSettings.getState()), patch),
  );
}
