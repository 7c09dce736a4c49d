import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-valibot';

import { json, localDateSchema, syncColumns, timestampSchema } from '../columns';
import { sessionTemplateSchema, type SessionTemplate } from './plans';

export const sessionLogs = sqliteTable(
  'sessionLogs',
  {
    ...syncColumns,
    planDayId: text().notNull(),
    date: text().notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
    isExtra: integer({ mode: 'boolean' }).notNull(),
    prescription: json<SessionTemplate>().notNull(),
    xpEarned: integer().notNull(),
  },
  (table) => [
    index('sessionLogsByDate').on(table.date),
    index('sessionLogsByPlanDay').on(table.planDayId),
    index('sessionLogsByStart').on(table.startedAt),
    index('sessionLogsByEnd').on(table.endedAt),
  ],
);
export const sessionLogSchema = createSelectSchema(sessionLogs, {
  date: localDateSchema,
  startedAt: timestampSchema,
  prescription: sessionTemplateSchema,
});
export type SessionLog = typeof sessionLogs.$inferSelect;

export const setLogs = sqliteTable(
  'setLogs',
  {
    ...syncColumns,
    sessionLogId: text().notNull(),
    itemIndex: integer().notNull(),
    setIndex: integer().notNull(),
    exerciseId: text().notNull(),
    reps: integer(),
    seconds: integer(),
    swappedFrom: text(),
    loggedAt: text().notNull(),
  },
  (table) => [
    index('setLogsBySession').on(table.sessionLogId),
    index('setLogsByExercise').on(table.exerciseId, table.loggedAt),
    index('setLogsByResult').on(table.exerciseId, sql`reps desc`, sql`seconds desc`, table.loggedAt),
    index('setLogsByTime').on(table.loggedAt),
  ],
);
export const setLogSchema = createSelectSchema(setLogs, { loggedAt: timestampSchema });
export type SetLog = typeof setLogs.$inferSelect;
