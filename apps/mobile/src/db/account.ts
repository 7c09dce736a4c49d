import type { LocalDate } from '@aplomb/core';

import type { Queryable } from './database';
import { readRow } from './reads';
import { PREFERENCES_ID, PROFILE_ID } from './row-ids';
import { preferences, profiles, type Preferences, type Profile } from './schema/account';
import type { RowInput } from './synced-tables';
import { writeGeneratedRows, writeRows } from './writes';

export function readProfile(database: Queryable): Promise<Profile | null> {
  return readRow(database, profiles, PROFILE_ID);
}

export type ProfileInput = Omit<RowInput<typeof profiles>, 'id' | 'targetChangedOn'>;

export function saveProfile(database: Queryable, profile: ProfileInput, today: LocalDate): Promise<void> {
  return database.transaction(async (transaction) => {
    const stored = await readProfile(transaction);
    const hasTargetChanged = stored !== null && stored.targetWeightKg !== profile.targetWeightKg;
    const targetChangedOn = hasTargetChanged ? today : stored?.targetChangedOn;
    await writeRows(transaction, profiles, [{ ...profile, targetChangedOn, id: PROFILE_ID }]);
  });
}

export function readPreferences(database: Queryable): Promise<Preferences | null> {
  return readRow(database, preferences, PREFERENCES_ID);
}

function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createDefaultPreferences({
  locale,
  units,
}: Pick<Preferences, 'locale' | 'units'>): Preferences {
  return {
    locale,
    units,
    timeZone: getDeviceTimeZone(),
    notificationsEnabled: true,
    notifPermission: 'undetermined',
    reminderTime: '18:00',
    dietaryRestrictions: [],
  };
}

export function updatePreferences(
  database: Queryable,
  defaults: Preferences,
  patch: Partial<Preferences>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const current = (await readPreferences(transaction)) ?? defaults;
    await writeRows(transaction, preferences, [{ ...current, ...patch, id: PREFERENCES_ID }]);
  });
}

/**
 * Records this phone's time zone and notification permission, creating the row from defaults if there is none.
 * It is a generated write, so it never overwrites a choice that the user made on another phone.
 */
export function recordDeviceState(
  database: Queryable,
  defaults: Preferences,
  notifPermission: Preferences['notifPermission'],
): Promise<void> {
  return database.transaction(async (transaction) => {
    const stored = await readPreferences(transaction);
    const timeZone = getDeviceTimeZone();
    if (stored?.timeZone === timeZone && stored.notifPermission === notifPermission) return;
    const row = { ...(stored ?? defaults), timeZone, notifPermission, id: PREFERENCES_ID };
    await writeGeneratedRows(transaction, preferences, [row]);
  });
}
