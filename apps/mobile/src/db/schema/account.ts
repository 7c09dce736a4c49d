import { DIETARY_RESTRICTIONS, LOCALES, SEXES, UNIT_SYSTEMS } from '@aplomb/core';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-valibot';
import * as v from 'valibot';

import { json, syncColumns } from '../columns';

export const profiles = sqliteTable('profiles', {
  ...syncColumns,
  sex: text({ enum: SEXES }).notNull(),
  birthYear: integer().notNull(),
  heightCm: real().notNull(),
  startWeightKg: real().notNull(),
  targetWeightKg: real().notNull(),
  /** Null while targetWeightKg is the first one. A projection starts again on this date. */
  targetChangedOn: text(),
  activityLevel: integer().notNull(),
  maxPushUps: integer(),
  maxPullUps: integer(),
  maxSquats: integer(),
});
export const profileSchema = createSelectSchema(profiles);
export type Profile = typeof profiles.$inferSelect;

const dietaryRestrictionsSchema = v.array(v.picklist(DIETARY_RESTRICTIONS));

export const preferences = sqliteTable('preferences', {
  ...syncColumns,
  locale: text({ enum: LOCALES }).notNull(),
  units: text({ enum: UNIT_SYSTEMS }).notNull(),
  timeZone: text().notNull(),
  notificationsEnabled: integer({ mode: 'boolean' }).notNull(),
  notifPermission: text({ enum: ['granted', 'denied', 'undetermined'] }).notNull(),
  reminderTime: text().notNull(),
  dietaryRestrictions: json<v.InferOutput<typeof dietaryRestrictionsSchema>>().notNull(),
});
export const preferencesSchema = v.object({
  ...createSelectSchema(preferences).entries,
  reminderTime: v.pipe(v.string(), v.isoTime()),
  dietaryRestrictions: dietaryRestrictionsSchema,
});
export type Preferences = Omit<typeof preferences.$inferSelect, keyof typeof syncColumns>;
