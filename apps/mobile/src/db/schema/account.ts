import { LOCALES, SEXES, UNIT_SYSTEMS } from '@aplomb/core';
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
  activityLevel: integer().notNull(),
  maxPushUps: integer(),
  maxPullUps: integer(),
  maxSquats: integer(),
});
export const profileSchema = createSelectSchema(profiles);
export type Profile = typeof profiles.$inferSelect;

const dietaryRestrictionsSchema = v.array(
  v.picklist(['vegetarian', 'vegan', 'noPork', 'noFish', 'glutenFree', 'lactoseFree', 'nutFree']),
);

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
