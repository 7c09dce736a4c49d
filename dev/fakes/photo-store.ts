import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PhotoKey, PhotoStore } from '@/services/photo-store';

function getKeyPrefix(userId: string): string {
  return `fakePhotoStore/${userId}/`;
}

function getStorageKey({ userId, photoId }: PhotoKey): string {
  return getKeyPrefix(userId) + photoId;
}

async function fetchDataUri(url: string, headers?: Record<string, string>): Promise<string> {
  if (url.startsWith('data:')) return url;
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

/**
 * Holds photos as data URIs. Saved photos go to AsyncStorage, so that a queued upload survives a reload.
 * Downloads stay in memory, because a browser's quota holds only a few photos.
 */
export function createFakePhotoStore(): PhotoStore {
  const downloads = new Map<string, string>();

  async function deleteKeys(storageKeys: string[]): Promise<void> {
    for (const storageKey of storageKeys) downloads.delete(storageKey);
    await AsyncStorage.multiRemove(storageKeys);
  }

  return {
    getUri: async (key) => downloads.get(getStorageKey(key)) ?? AsyncStorage.getItem(getStorageKey(key)),
    async save(key, sourceUri) {
      const dataUri = await fetchDataUri(sourceUri);
      await AsyncStorage.setItem(getStorageKey(key), dataUri);
      return dataUri;
    },
    async download(key, url, headers) {
      const dataUri = await fetchDataUri(url, headers);
      downloads.set(getStorageKey(key), dataUri);
      return dataUri;
    },
    delete: (key) => deleteKeys([getStorageKey(key)]),
    async deleteTemporaryFile(uri) {
      if (uri.startsWith('blob:')) URL.revokeObjectURL(uri);
    },
    async deleteAll(userId) {
      const storageKeys = [...(await AsyncStorage.getAllKeys()), ...downloads.keys()];
      await deleteKeys(storageKeys.filter((storageKey) => storageKey.startsWith(getKeyPrefix(userId))));
    },
  };
}
