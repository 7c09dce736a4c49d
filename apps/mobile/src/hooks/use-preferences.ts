import { useMemo } from 'react';

import { createDefaultPreferences, readPreferences } from '@/db/account';
import { PREFERENCES_ID } from '@/db/row-ids';
import { preferences, type Preferences } from '@/db/schema/account';
import { writeRows } from '@/db/writes';

import { useDeviceSettings } from './use-device-settings';
import { useLocalMutation } from './use-local-mutation';
import { useLocalQuery } from './use-local-query';

export const PREFERENCES_QUERY = { key: ['preferences'], tables: [preferences], read: readPreferences };

/** The account's preferences, or the defaults when there is no row or no signed-in user. */
export function usePreferences(): Preferences {
  const { data } = useLocalQuery(PREFERENCES_QUERY);
  const locale = useDeviceSettings((settings) => settings.locale);
  return useMemo(() => data ?? createDefaultPreferences(locale), [data, locale]);
}

export function useUpdatePreferences() {
  const locale = useDeviceSettings((settings) => settings.locale);
  return useLocalMutation((database, patch: Partial<Preferences>) =>
    database.transaction(async (transaction) => {
      const current = (await readPreferences(transaction)) ?? createDefaultPreferences(locale);
      await writeRows(transaction, preferences, [{ ...current, ...patch, id: PREFERENCES_ID }]);
    }),
  );
}
