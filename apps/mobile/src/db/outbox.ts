import { count, inArray, isNotNull, isNull } from 'drizzle-orm';

import type { Queryable } from './database';
import { outbox, type OutboxEntry } from './schema/sync';

/** The rejections that a purchase or a renewal resolves. */
export const ENTITLEMENT_REJECTION_CODES = ['entitlement_required', 'entitlement_expired'];

export async function countPendingRows(database: Queryable): Promise<number> {
  const [result] = await database
    .select({ rowCount: count() })
    .from(outbox)
    .where(isNull(outbox.rejectionCode));
  return result?.rowCount ?? 0;
}

export function readRejectedEntries(database: Queryable): Promise<OutboxEntry[]> {
  return database.select().from(outbox).where(isNotNull(outbox.rejectionCode));
}

/** Makes rejected rows pending again: those with one of rejectionCodes, or else all. */
export async function requeueRejectedRows(
  database: Queryable,
  rejectionCodes?: readonly string[],
): Promise<void> {
  await database
    .update(outbox)
    .set({ rejectionCode: null })
    .where(rejectionCodes ? inArray(outbox.rejectionCode, rejectionCodes) : isNotNull(outbox.rejectionCode));
}
