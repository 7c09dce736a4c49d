import type { Locale } from '@aplomb/core';

import type { Queryable } from './database';
import { readRow } from './reads';
import { PREFERENCES_ID, PROFILE_ID } from './row-ids';
import { preferences, profiles, type Preferences, type Profile } from './schema/account';

export function readProfile(database: Queryable): Promise<Profile | null> {
  return readRow(database, profiles, PROFILE_ID);
}

export function readPreferences(database: Queryable): Promise<Preferences | null> {
  return readRow(database, preferences, PREFERENCES_ID);
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createDefaultPreferences(locale: Locale): Preferences {
  return {
    locale,
    units: 'kg',
    timeZone: getDeviceTimeZone(),
    notificationsEnabled: true,
    notifPermission: 'undetermined',
    reminderTime: '18:00',
    dietaryRestrictions: [],
  };
}
