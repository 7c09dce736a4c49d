import { getTableColumns, getTableName } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';

import { timestampSchema, type syncColumns } from './columns';
import { preferences, preferencesSchema, profiles, profileSchema } from './schema/account';
import {
  customFoods,
  customFoodSchema,
  foodEntries,
  foodEntrySchema,
  mealPlanItems,
  mealPlanItemSchema,
  nutritionTargets,
  nutritionTargetSchema,
  shoppingItems,
  shoppingItemSchema,
} from './schema/nutrition';
import { activityDays, activityDaySchema, checkIns, checkInSchema } from './schema/progress';
import { sessionLogs, sessionLogSchema, setLogs, setLogSchema } from './schema/sessions';

/** To sync a new table, add it here. Its SQL name is its name in POST /sync. */
const SYNCED_TABLES = [
  { table: profiles, rowSchema: profileSchema },
  { table: preferences, rowSchema: preferencesSchema },
  { table: sessionLogs, rowSchema: sessionLogSchema },
  { table: setLogs, rowSchema: setLogSchema },
  { table: checkIns, rowSchema: checkInSchema },
  { table: activityDays, rowSchema: activityDaySchema },
  { table: nutritionTargets, rowSchema: nutritionTargetSchema },
  { table: foodEntries, rowSchema: foodEntrySchema },
  { table: customFoods, rowSchema: customFoodSchema },
  { table: mealPlanItems, rowSchema: mealPlanItemSchema },
  { table: shoppingItems, rowSchema: shoppingItemSchema },
];

export type SyncedTableName = (typeof SYNCED_TABLES)[number]['table']['_']['name'];

export type SyncedTable = SQLiteTable & {
  _: { name: SyncedTableName };
  id: AnySQLiteColumn<{ data: string; notNull: true }>;
  updatedAt: AnySQLiteColumn<{ data: string; notNull: true }>;
  deletedAt: AnySQLiteColumn<{ data: string }>;
};

const syncFieldsSchema = v.object({
  id: v.string(),
  updatedAt: timestampSchema,
  deletedAt: v.nullable(timestampSchema),
});

export type SyncedRow = v.InferOutput<typeof syncFieldsSchema> & Record<string, unknown>;

/** What a feature supplies to write a row: sync sets the timestamps. */
export type RowInput<Table extends SyncedTable> = { id: string } & Omit<
  Table['$inferInsert'],
  keyof typeof syncColumns
>;

export function listSyncedTables(): SyncedTable[] {
  return SYNCED_TABLES.map(({ table }) => table);
}

export function isValidRow<Table extends SyncedTable>(
  table: Table,
  row: unknown,
): row is Table['$inferSelect'] & SyncedRow {
  const rowSchema = SYNCED_TABLES.find(
    (entry) => getTableName(entry.table) === getTableName(table),
  )?.rowSchema;
  return rowSchema !== undefined && v.is(syncFieldsSchema, row) && v.is(rowSchema, row);
}

/** The values of the table's columns, with null for those that fields lacks. */
export function pickColumns(table: SQLiteTable, fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.keys(getTableColumns(table)).map((name) => [name, fields[name] ?? null]));
}
