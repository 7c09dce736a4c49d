import { signInAsync } from 'expo-apple-authentication';
import { createHash } from 'node:crypto';
import { createNativeAppleSignIn } from './apple-sign-in';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

it('gives Apple the digest of the nonce that it returns', async () => {
  jest.mocked(signInAsync).mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });

  const { nonce } = await createNativeAppleSignIn().signIn();

  expect(signInAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ nonce: createHash('sha256').update(nonce).digest('hex') }),
  );
});

it('resolves to null when the user cancels', async () => {
  jest
    .mocked(signInAsync)
    .mockRejectedValue(Object.assign(new Error('cancelled'), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await createNativeAppleSignIn().signIn()).toBeNull();
});
