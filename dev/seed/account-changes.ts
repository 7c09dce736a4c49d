import { getYear, type LocalDate, type Locale } from '@aplomb/core';
import { PREFERENCES_ID, PROFILE_ID } from '@aplomb/mobile/src/db/row-ids';

import { createRowVersion, toTimestamp, type Change } from './changes';
import { PERSONAS } from './personas';

export function createAccountChanges(locale: Locale, startDate: LocalDate, today: LocalDate): Change[] {
  const { sex, age, heightCm, startWeightKg, targetWeightKg, activityLevel } = PERSONAS[locale];
  const updatedAt = toTimestamp(startDate, 0);
  return [
    {
      table: 'profiles',
      row: {
        ...createRowVersion(PROFILE_ID, updatedAt),
        sex,
        birthYear: getYear(today) - age,
        heightCm,
        startWeightKg,
        targetWeightKg,
        activityLevel,
        maxPushUps: null,
        maxPullUps: null,
        maxSquats: null,
        targetChangedOn: null,
      },
    },
    {
      table: 'preferences',
      row: {
        ...createRowVersion(PREFERENCES_ID, updatedAt),
        locale,
        units: 'kg',
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        notificationsEnabled: true,
        notifPermission: 'granted',
        reminderTime: '18:00',
        dietaryRestrictions: [],
      },
    },
  ];
}
