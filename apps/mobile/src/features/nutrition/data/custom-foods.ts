import { asc } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { customFoods, type CustomFood } from '@/db/schema/nutrition';
import { isValidRow, type RowInput } from '@/db/synced-tables';
import { deleteRows, writeRows } from '@/db/writes';

/** Includes deleted foods, whose names past entries still show. */
export async function readCustomFoods(database: Queryable): Promise<CustomFood[]> {
  const rows = await database.select().from(customFoods).orderBy(asc(customFoods.name));
  return rows.filter((row) => isValidRow(customFoods, row));
}

export function saveCustomFood(database: Queryable, food: RowInput<typeof customFoods>): Promise<void> {
  return writeRows(database, customFoods, [food]);
}

export function deleteCustomFood(database: Queryable, id: string): Promise<void> {
  return deleteRows(database, customFoods, [id]);
}
