import { createNativeTokenStore } from './token-store';

const CREDENTIALS = { token: 'token', user: { id: 'user', email: 'trainee@example.com' } };

// Only the native module is replaced, so the library's own validation of keys and values runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

it('reads the credentials that an earlier launch wrote', async () => {
  await createNativeTokenStore().write(CREDENTIALS);

  expect(await createNativeTokenStore().read()).toEqual(CREDENTIALS);
});

it('reads null after clear', async () => {
  const tokenStore = createNativeTokenStore();
  await tokenStore.write(CREDENTIALS);

  await tokenStore.clear();

  expect(await tokenStore.read()).toBeNull();
});
