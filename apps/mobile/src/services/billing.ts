import type { components } from '@/api/schema';
import type { Entitlement } from '@aplomb/core';

export type Product = components['schemas']['Product'];

export interface StoreEntitlement extends Entitlement {
  /** The proof for the server. Null when there is no purchase, or when the entitlement came from the server. */
  receipt: string | null;
}

export type BillingErrorCode = 'cancelled' | 'failed' | 'unavailable';

export class BillingError extends Error {
  override name = 'BillingError';

  constructor(readonly code: BillingErrorCode) {
    super(`The store request ended with code ${code}`);
  }
}

/** The store. Access is granted by the server, after it has verified a receipt. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Throws BillingError when nothing was bought. */
  purchase(productId: Product['id'], options?: { withTrial: boolean }): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Resolves when the user has left the store's subscription page. */
  manageSubscription(): Promise<void>;
}
