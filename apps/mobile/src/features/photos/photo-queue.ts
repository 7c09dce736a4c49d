import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { ApiError, needsConnection } from '@/api/errors';
import type { Queryable } from '@/db/database';
import { photos, projections, type Photo } from '@/db/schema/photos';
import { createTaskQueue } from '@/db/task-queue';

import { markPhotoDeleted, markPhotoUploaded, readPendingPhotos } from './photo-rows';
import { uploadPhoto } from './transfers';
import type { PhotoContext } from './use-photo-context';

// One task at a time, so that an upload in progress cannot bring a photo back after its deletion.
const enqueueTask = createTaskQueue();

/**
 * Keeps a check-in photo on the phone until it can be uploaded. linkPhoto runs in the same transaction, with the
 * photo's id. The file moves last, so that after a failure sourceUri is still there for a retry.
 */
export function queuePhoto<Result>(
  { account, photoStore }: PhotoContext,
  sourceUri: string,
  linkPhoto: (transaction: Queryable, photoId: string) => Promise<Result>,
): Promise<Result> {
  const id = randomUUID();
  return account.database.transaction(async (transaction) => {
    await transaction
      .insert(photos)
      .values({ id, kind: 'checkin', takenAt: new Date().toISOString(), state: 'queued' });
    const result = await linkPhoto(transaction, id);
    await photoStore.save({ userId: account.user.id, photoId: id }, sourceUri);
    return result;
  });
}

/** Uploads queued photos and completes deletions. A photo that fails stays pending for the next call. */
export function processPendingPhotos(context: PhotoContext): Promise<void> {
  return enqueueTask(async () => {
    for (const photo of await readPendingPhotos(context.account.database)) {
      try {
        await (photo.state === 'queued' ? uploadQueuedPhoto(context, photo) : deletePhoto(context, photo.id));
      } catch (error) {
        if (needsConnection(error)) return;
      }
    }
  });
}

async function uploadQueuedPhoto(context: PhotoContext, photo: Photo): Promise<void> {
  const { database, user } = context.account;
  const fileUri = await context.photoStore.getUri({ userId: user.id, photoId: photo.id });
  if (fileUri === null) return markPhotoDeleted(database, photo.id);
  await uploadPhoto(context, { ...photo, fileUri });
  await markPhotoUploaded(database, photo.id);
}

async function deletePhoto({ account, photoStore }: PhotoContext, photoId: string): Promise<void> {
  await photoStore.delete({ userId: account.user.id, photoId });
  try {
    await account.api.DELETE('/photos/{id}', { params: { path: { id: photoId } } });
  } catch (error) {
    const isAlreadyDeleted = error instanceof ApiError && error.code === 'not_found';
    if (!isAlreadyDeleted) throw error;
  }
  await account.database.delete(photos).where(eq(photos.id, photoId));
}

/** Deletes the photos on the server, then this phone's copies and queued uploads. Throws ApiError when offline. */
export function deleteAllPhotos({ account, photoStore }: PhotoContext): Promise<void> {
  const { api, database, syncEngine, user } = account;
  return enqueueTask(async () => {
    // The server clears the check-in links, so it needs the check-ins that are still waiting on this phone.
    await syncEngine.syncNow();
    await api.DELETE('/photos');
    await photoStore.deleteAll(user.id);
    await database.delete(photos);
    await database.delete(projections);
    syncEngine.requestSync();
  });
}
