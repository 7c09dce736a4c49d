import { mockServer } from '@/testing/mock-server';
import { createNativeBilling } from './billing';

const tokenStore = { read: async () => ({ token: 'stored-token' }) };

it('reads the entitlement from the server with the stored token', async () => {
  mockServer({
    'GET /entitlement': (_, request) => ({
      status: request.headers.get('Authorization') === 'Bearer stored-token' ? 'active' : 'free',
    }),
  });

  expect(await createNativeBilling('http://localhost', tokenStore).getEntitlement()).toEqual({
    status: 'active',
    receipt: null,
  });
});

it('reports that the store is unavailable on purchase', async () => {
  await expect(createNativeBilling('http://localhost', tokenStore).purchase('monthly')).rejects.toMatchObject(
    { code: 'unavailable' },
  );
});
