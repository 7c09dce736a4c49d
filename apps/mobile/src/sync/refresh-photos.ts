import { eq, inArray } from 'drizzle-orm';

import { getResponseData, type ApiClient } from '@/api/client';
import { splitIntoChunks, upsertRows } from '@/db/bulk';
import type { Queryable } from '@/db/database';
import { photos, projections } from '@/db/schema/photos';

// Both functions read the cached ids before the request: a row stored during it may be absent from the response.

function findMissingIds(cachedRows: { id: string }[], receivedRows: { id: string }[]): string[] {
  const receivedIds = new Set(receivedRows.map(({ id }) => id));
  return cachedRows.map(({ id }) => id).filter((id) => !receivedIds.has(id));
}

export async function refreshPhotos(database: Queryable, api: ApiClient): Promise<void> {
  const cachedPhotos = await database
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.state, 'uploaded'));
  const receivedPhotos = await getResponseData(api.GET('/photos'));
  const missingIds = findMissingIds(cachedPhotos, receivedPhotos);
  await database.transaction(async (transaction) => {
    for (const chunk of splitIntoChunks(receivedPhotos)) {
      const rows = chunk.map(({ id, kind, takenAt }) => ({ id, kind, takenAt }));
      await transaction.insert(photos).values(rows).onConflictDoNothing();
    }
    if (missingIds.length === 0) return;
    await transaction.update(photos).set({ state: 'deleted' }).where(inArray(photos.id, missingIds));
  });
}

export async function refreshProjections(database: Queryable, api: ApiClient): Promise<void> {
  const cachedProjections = await database.select({ id: projections.id }).from(projections);
  const receivedProjections = await getResponseData(api.GET('/projections'));
  const missingIds = findMissingIds(cachedProjections, receivedProjections);
  await database.transaction(async (transaction) => {
    await storeProjections(transaction, receivedProjections);
    if (missingIds.length > 0)
      await transaction.delete(projections).where(inArray(projections.id, missingIds));
  });
}

export function storeProjections(
  database: Queryable,
  payloads: readonly { id: string; createdAt: string }[],
): Promise<void> {
  const rows = payloads.map((payload) => ({ id: payload.id, createdAt: payload.createdAt, payload }));
  return upsertRows(database, projections, [projections.id], rows);
}
