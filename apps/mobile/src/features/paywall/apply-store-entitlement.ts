import { getResponseData } from '@/api/client';
import { storeEntitlement } from '@/db/entitlement';
import type { Entitlement } from '@/db/schema/entitlement';
import type { Account } from '@/features/auth/account';
import type { StoreEntitlement } from '@/services/billing';

/** Posts the store's receipt, if any, and caches the entitlement that the server then reports. */
export async function applyStoreEntitlement(
  { api, database }: Account,
  { receipt }: StoreEntitlement,
): Promise<Entitlement> {
  const entitlement = await getResponseData(
    receipt === null ? api.GET('/entitlement') : api.POST('/entitlement/receipts', { body: { receipt } }),
  );
  await storeEntitlement(database, entitlement);
  return entitlement;
}
