import * as SecureStore from 'expo-secure-store';

import { parseCredentials, type TokenStore } from '../token-store';

const STORAGE_KEY = 'credentials';

// Readable while the screen is locked, and left out of backups, which could be restored on another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeTokenStore(): TokenStore {
  return {
    read: async () => parseCredentials(await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS)),
    write: (credentials) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), OPTIONS),
    clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
  };
}
