import { asc } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { customFoods, type CustomFood } from '@/db/schema/nutrition';
import { isValidRow } from '@/db/synced-tables';

/** Includes deleted foods, whose names past entries still show. */
export async function readCustomFoods(database: Queryable): Promise<CustomFood[]> {
  const rows = await database.select().from(customFoods).orderBy(asc(customFoods.name));
  return rows.filter((row) => isValidRow(customFoods, row));
}
