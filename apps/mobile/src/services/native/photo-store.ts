import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoKey, PhotoStore } from '../photo-store';

// The document directory, because the system may empty the cache directory before a queued photo is uploaded.
function getDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

function getFile({ userId, photoId }: PhotoKey): File {
  return new File(getDirectory(userId), `${photoId}.jpg`);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function moveIntoStore(key: PhotoKey, sourceFile: File): Promise<string> {
  getDirectory(key.userId).create({ intermediates: true, idempotent: true });
  const file = getFile(key);
  await sourceFile.move(file, { overwrite: true });
  return file.uri;
}

export function createNativePhotoStore(): PhotoStore {
  return {
    async getUri(key) {
      const file = getFile(key);
      return file.exists ? file.uri : null;
    },
    save: (key, sourceUri) => moveIntoStore(key, new File(sourceUri)),
    async download(key, url, headers) {
      // An interrupted download leaves a partial file, so it enters the store only once complete.
      const temporaryFile = new File(Paths.cache, `${key.photoId}.download`);
      return moveIntoStore(
        key,
        await File.downloadFileAsync(url, temporaryFile, { headers, idempotent: true }),
      );
    },
    async delete(key) {
      deleteIfExists(getFile(key));
    },
    async deleteAll(userId) {
      deleteIfExists(getDirectory(userId));
      // expo-image-manipulator writes here, and a photo that was picked but never saved stays behind.
      deleteIfExists(new Directory(Paths.cache, 'ImageManipulator'));
    },
    async deleteTemporaryFile(uri) {
      if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
    },
  };
}
