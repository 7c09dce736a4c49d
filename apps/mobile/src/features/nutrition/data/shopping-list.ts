import { buildShoppingList, type LocalDate, type ShoppingCheck, type ShoppingListItem } from '@aplomb/core';
import { eq } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { readRows } from '@/db/reads';
import { deriveRowId } from '@/db/row-ids';
import { shoppingItems } from '@/db/schema/nutrition';
import { writeRows } from '@/db/writes';

import { readWeekMeals } from './meals';

/** The list is derived from the week's meals, so it cannot fall behind a swap. Only the checks are stored. */
export async function readShoppingList(
  database: Queryable,
  weekStart: LocalDate,
): Promise<ShoppingListItem[]> {
  const checks = await readRows(database, shoppingItems, { where: eq(shoppingItems.weekStart, weekStart) });
  return buildShoppingList(await readWeekMeals(database, weekStart), checks);
}

export function saveShoppingCheck(
  database: Queryable,
  check: ShoppingCheck & { weekStart: LocalDate },
): Promise<void> {
  return writeRows(database, shoppingItems, [
    { id: deriveRowId('shoppingItems', check.weekStart, check.foodId), ...check },
  ]);
}
