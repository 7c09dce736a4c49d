import { createApiClient, getResponseData } from '@/api/client';
import { BillingError, type Billing, type StoreEntitlement } from '../billing';
import type { TokenStore } from '../token-store';

/** Reads products and the entitlement from the server. No store is connected, so it cannot sell. */
export function createNativeBilling(apiUrl: string, tokenStore: TokenStore): Billing {
  const api = createApiClient({ baseUrl: apiUrl });

  async function getEntitlement(): Promise<StoreEntitlement> {
    const credentials = await tokenStore.read();
    if (!credentials) throw new Error('getEntitlement requires a signed-in user');
    const headers = { Authorization: `Bearer ${credentials.token}` };
    return { ...(await getResponseData(api.GET('/entitlement', { headers }))), receipt: null };
  }

  return {
    getProducts: () => getResponseData(api.GET('/products')),
    getEntitlement,
    restore: getEntitlement,
    purchase: () => Promise.reject(new BillingError('unavailable')),
    manageSubscription: () => Promise.reject(new BillingError('unavailable')),
  };
}
