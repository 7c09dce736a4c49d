import { and, asc, desc, eq, ne } from 'drizzle-orm';

import { upsertRows } from '@/db/bulk';
import type { Queryable } from '@/db/database';
import { photos, type Photo } from '@/db/schema/photos';

/** Queued photos included. */
export async function countPhotos(database: Queryable): Promise<number> {
  return database.$count(photos, ne(photos.state, 'deleted'));
}

export async function readDayOnePhoto(database: Queryable): Promise<Photo | null> {
  const [photo] = await database
    .select()
    .from(photos)
    .where(and(eq(photos.kind, 'dayOne'), ne(photos.state, 'deleted')))
    .orderBy(desc(photos.takenAt))
    .limit(1);
  return photo ?? null;
}

/** The photos that still have to be uploaded or deleted. */
export function readPendingPhotos(database: Queryable): Promise<Photo[]> {
  return database.select().from(photos).where(ne(photos.state, 'uploaded')).orderBy(asc(photos.takenAt));
}

export async function markPhotoDeleted(database: Queryable, photoId: string): Promise<void> {
  await database.update(photos).set({ state: 'deleted' }).where(eq(photos.id, photoId));
}

export async function markPhotoUploaded(database: Queryable, photoId: string): Promise<void> {
  // A photo that was deleted during its upload stays deleted.
  const isStillQueued = and(eq(photos.id, photoId), eq(photos.state, 'queued'));
  await database.update(photos).set({ state: 'uploaded' }).where(isStillQueued);
}

export function replaceDayOnePhoto(
  database: Queryable,
  { id, takenAt }: Pick<Photo, 'id' | 'takenAt'>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.update(photos).set({ state: 'deleted' }).where(eq(photos.kind, 'dayOne'));
    await upsertRows(transaction, photos, [photos.id], [{ id, takenAt, kind: 'dayOne', state: 'uploaded' }]);
  });
}

/** Queues the deletion of a day-one upload, whether or not a sync has already listed it on this phone. */
export function discardDayOnePhoto(
  database: Queryable,
  { id, takenAt }: Pick<Photo, 'id' | 'takenAt'>,
): Promise<void> {
  return upsertRows(database, photos, [photos.id], [{ id, takenAt, kind: 'dayOne', state: 'deleted' }]);
}
