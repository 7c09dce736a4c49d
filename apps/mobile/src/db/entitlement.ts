import * as v from 'valibot';

import { upsertRows } from './bulk';
import type { Queryable } from './database';
import { ENTITLEMENT_REJECTION_CODES, requeueRejectedRows } from './outbox';
import { entitlements, entitlementSchema, type Entitlement } from './schema/entitlement';

/** The last entitlement that the server reported, or null before the first restore. */
export async function readEntitlement(database: Queryable): Promise<Entitlement | null> {
  const [row] = await database.select().from(entitlements);
  return row && v.is(entitlementSchema, row.entitlement) ? row.entitlement : null;
}

/** A changed entitlement also requeues the rows that the server rejected for lack of one. */
export function storeEntitlement(database: Queryable, entitlement: Entitlement): Promise<void> {
  return database.transaction(async (transaction) => {
    if (JSON.stringify(await readEntitlement(transaction)) === JSON.stringify(entitlement)) return;
    await upsertRows(transaction, entitlements, [entitlements.id], [{ id: 1, entitlement }]);
    await requeueRejectedRows(transaction, ENTITLEMENT_REJECTION_CODES);
  });
}
