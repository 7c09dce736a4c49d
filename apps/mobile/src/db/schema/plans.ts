import { EQUIPMENT } from '@aplomb/catalog';
import { FOCUSES, HORIZON_MONTHS } from '@aplomb/core';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-valibot';
import * as v from 'valibot';

import { json, localDateSchema } from '../columns';

const sessionItemSchema = v.object({
  exerciseId: v.string(),
  sets: v.number(),
  targetReps: v.nullish(v.number()),
  targetSeconds: v.nullish(v.number()),
  restSec: v.number(),
});

export const sessionTemplateSchema = v.object({
  id: v.string(),
  nameKey: v.string(),
  format: v.picklist(['sets', 'circuit']),
  estimatedMinutes: v.number(),
  items: v.array(sessionItemSchema),
  warmUpItems: v.array(sessionItemSchema),
});
export type SessionTemplate = v.InferOutput<typeof sessionTemplateSchema>;

const requestSnapshotSchema = v.object({
  focus: v.picklist(FOCUSES),
  sessionsPerWeek: v.number(),
  horizonMonths: v.picklist(HORIZON_MONTHS),
  weekdays: v.array(v.number()),
  equipment: v.array(v.picklist(EQUIPMENT)),
});

const adaptationSchema = v.object({
  weekIndex: v.number(),
  kind: v.picklist(['weekRepeated', 'skipped', 'repeated', 'lowered', 'raised', 'setAdded']),
  exerciseId: v.nullable(v.string()),
  nextExerciseId: v.nullable(v.string()),
});
export type Adaptation = v.InferOutput<typeof adaptationSchema>;

export const plans = sqliteTable('plans', {
  id: text().primaryKey(),
  status: text({ enum: ['active', 'archived'] }).notNull(),
  revision: integer().notNull(),
  isLocked: integer({ mode: 'boolean' }).notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
  weeks: integer().notNull(),
  generatedAt: text().notNull(),
  requestSnapshot: json<v.InferOutput<typeof requestSnapshotSchema>>().notNull(),
  adaptations: json<Adaptation[]>().notNull(),
});
export const planSchema = v.object({
  ...createSelectSchema(plans).entries,
  startDate: localDateSchema,
  endDate: localDateSchema,
  requestSnapshot: requestSnapshotSchema,
  adaptations: v.array(adaptationSchema),
});
export type Plan = typeof plans.$inferSelect;

export const planDays = sqliteTable(
  'planDays',
  {
    id: text().primaryKey(),
    planId: text().notNull(),
    date: text().notNull(),
    type: text({ enum: ['training', 'rest'] }).notNull(),
    isLocked: integer({ mode: 'boolean' }).notNull(),
    template: json<SessionTemplate>(),
  },
  (table) => [index('planDaysByDate').on(table.date), index('planDaysByPlan').on(table.planId, table.date)],
);
export const planDaySchema = createSelectSchema(planDays, {
  date: localDateSchema,
  template: v.nullable(sessionTemplateSchema),
});
export type PlanDay = typeof planDays.$inferSelect;
