import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { getResponseData } from '@/api/client';
import { readRows } from '@/db/reads';
import { checkIns } from '@/db/schema/progress';
import { writeRows } from '@/db/writes';
import { deleteAllPhotos, processPendingPhotos, queuePhoto } from '@/features/photos/photo-queue';
import { markPhotoDeleted, readPendingPhotos } from '@/features/photos/photo-rows';
import type { PhotoContext } from '@/features/photos/use-photo-context';
import type { PhotoStore } from '@/services/photo-store';
import type { PhotoUploader } from '@/services/photo-uploader';
import { startSyncEngine } from '@/sync/engine';
import { readPhotos } from '@/testing/stored-photos';
import { createTestDatabase } from '@/testing/test-database';

import { startTemporaryApi, type TemporaryApi, type TestUser } from '../../dev/testing/temporary-api';

vi.mock('expo-crypto', () => ({ randomUUID }));

const PHOTO_PATH = join(__dirname, '../fixtures/photos/male-25.jpg');

let server: TemporaryApi;

beforeAll(async () => {
  server = await startTemporaryApi();
  return server.stop;
}, 60_000);

const uploadWithFetch: PhotoUploader['upload'] = async ({ url, headers, fileUri, fields }) => {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', await openAsBlob(fileUri), 'photo.jpg');
  const response = await fetch(url, { method: 'POST', headers, body });
  return { status: response.status, body: await response.text() };
};

/** A phone's real database, sync engine and photo queue. files maps a photo id to its URI. */
async function createPhone({ api, token, userId }: TestUser) {
  const database = await createTestDatabase();
  const syncEngine = await startSyncEngine(database, api);
  onTestFinished(syncEngine.stop);
  const files = new Map<string, string>();
  const photoStore: Partial<PhotoStore> = {
    getUri: async ({ photoId }) => files.get(photoId) ?? null,
    async save({ photoId }, uri) {
      files.set(photoId, uri);
      return uri;
    },
    delete: async ({ photoId }) => void files.delete(photoId),
    deleteAll: async () => files.clear(),
  };
  const upload = vi.fn(uploadWithFetch);
  const account = { user: { id: userId }, database, api, syncEngine, getToken: () => token };
  const context = { account, apiUrl: server.apiUrl, photoStore, photoUploader: { upload } };
  return { context, database, syncEngine, files, upload };
}

async function listServerPhotoIds({ api }: TestUser): Promise<string[]> {
  return (await getResponseData(api.GET('/photos'))).map(({ id }) => id);
}

function queueUnlinkedPhoto(context: PhotoContext, sourceUri: string): Promise<string> {
  return queuePhoto(context, sourceUri, async (_transaction, photoId) => photoId);
}

describe('the photo queue', () => {
  it('keeps a photo while offline and uploads it later', async () => {
    const user = await server.createPaidUser();
    const phone = await createPhone(user);
    const photoId = await queueUnlinkedPhoto(phone.context, PHOTO_PATH);
    phone.upload.mockRejectedValueOnce(new Error('Offline'));
    await processPendingPhotos(phone.context);
    await phone.syncEngine.syncNow();

    await processPendingPhotos(phone.context);

    expect(await listServerPhotoIds(user)).toEqual([photoId]);
    expect(await readPendingPhotos(phone.database)).toEqual([]);
  });

  it('leaves the source file for a retry when the check-in cannot be saved', async () => {
    const phone = await createPhone(await server.createPaidUser());

    const queueing = queuePhoto(phone.context, PHOTO_PATH, () => Promise.reject(new Error('Disk full')));

    await expect(queueing).rejects.toThrow('Disk full');
    expect(phone.files.size).toBe(0);
    expect(await readPendingPhotos(phone.database)).toEqual([]);
  });

  it('stores one photo when the first response is lost', async () => {
    const user = await server.createPaidUser();
    const phone = await createPhone(user);
    const photoId = await queueUnlinkedPhoto(phone.context, PHOTO_PATH);
    phone.upload.mockImplementationOnce(async (request) => {
      await uploadWithFetch(request);
      throw new Error('Response dropped');
    });

    await processPendingPhotos(phone.context);
    await processPendingPhotos(phone.context);

    expect(await listServerPhotoIds(user)).toEqual([photoId]);
  });

  it('uploads the photos behind one that the server refuses', async () => {
    const user = await server.createPaidUser();
    const phone = await createPhone(user);
    await queueUnlinkedPhoto(phone.context, __filename);
    const photoId = await queueUnlinkedPhoto(phone.context, PHOTO_PATH);

    await processPendingPhotos(phone.context);

    expect(await listServerPhotoIds(user)).toEqual([photoId]);
  });

  it('deletes a photo that was removed during its upload', async () => {
    const user = await server.createPaidUser();
    const phone = await createPhone(user);
    const photoId = await queueUnlinkedPhoto(phone.context, PHOTO_PATH);
    phone.upload.mockImplementationOnce(async (request) => {
      await markPhotoDeleted(phone.database, photoId);
      return uploadWithFetch(request);
    });

    await processPendingPhotos(phone.context);
    await processPendingPhotos(phone.context);

    expect(await listServerPhotoIds(user)).toEqual([]);
    expect(phone.files.size).toBe(0);
  });
});

describe('deleting all photos', () => {
  it('removes uploaded and queued photos from the phone and the server', async () => {
    const user = await server.createPaidUser();
    const phone = await createPhone(user);
    await queueUnlinkedPhoto(phone.context, PHOTO_PATH);
    await processPendingPhotos(phone.context);
    await queueUnlinkedPhoto(phone.context, PHOTO_PATH);

    await deleteAllPhotos(phone.context);
    await processPendingPhotos(phone.context);

    expect(await listServerPhotoIds(user)).toEqual([]);
    expect(await readPhotos(phone.database)).toEqual([]);
    expect(phone.files.size).toBe(0);
  });

  it('clears the link of a check-in whose photo was still queued', async () => {
    const phone = await createPhone(await server.createPaidUser());
    const photoId = await queueUnlinkedPhoto(phone.context, PHOTO_PATH);
    await writeRows(phone.database, checkIns, [
      { id: randomUUID(), date: '2027-01-06', weightKg: 80, energy: 3, photoId },
    ]);

    await deleteAllPhotos(phone.context);
    await phone.syncEngine.syncNow();

    expect(await readRows(phone.database, checkIns)).toMatchObject([{ weightKg: 80, photoId: null }]);
  });

  it('removes the copies on another phone after its next sync', async () => {
    const user = await server.createPaidUser();
    const otherPhone = await createPhone(user);
    await queueUnlinkedPhoto(otherPhone.context, PHOTO_PATH);
    await processPendingPhotos(otherPhone.context);

    await deleteAllPhotos((await createPhone(user)).context);
    await otherPhone.syncEngine.syncNow();
    await processPendingPhotos(otherPhone.context);

    expect(await readPhotos(otherPhone.database)).toEqual([]);
    expect(otherPhone.files.size).toBe(0);
  });
});
