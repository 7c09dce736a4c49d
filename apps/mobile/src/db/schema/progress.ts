import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-valibot';

import { localDateSchema, syncColumns } from '../columns';

export const checkIns = sqliteTable(
  'checkIns',
  {
    ...syncColumns,
    date: text().notNull(),
    weightKg: real().notNull(),
    waistCm: real(),
    energy: integer().notNull(),
    photoId: text(),
  },
  (table) => [index('checkInsByDate').on(table.date)],
);
export const checkInSchema = createSelectSchema(checkIns, { date: localDateSchema });
export type CheckIn = typeof checkIns.$inferSelect;

export const activityDays = sqliteTable(
  'activityDays',
  {
    ...syncColumns,
    date: text().notNull(),
    steps: integer().notNull(),
    activeKcal: integer().notNull(),
    source: text({ enum: ['health'] }).notNull(),
  },
  (table) => [index('activityDaysByDate').on(table.date)],
);
export const activityDaySchema = createSelectSchema(activityDays, { date: localDateSchema });
export type ActivityDay = typeof activityDays.$inferSelect;
