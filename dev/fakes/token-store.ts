import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseCredentials, type TokenStore } from '@/services/token-store';

const STORAGE_KEY = 'dev.credentials';

export function createFakeTokenStore(): TokenStore {
  return {
    read: async () => parseCredentials(await AsyncStorage.getItem(STORAGE_KEY)),
    write: (credentials) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
    clear: () => AsyncStorage.removeItem(STORAGE_KEY),
  };
}
