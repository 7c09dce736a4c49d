import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/features/auth/use-account';
import { useServices } from '@/services/services';
import { applyStoreEntitlement } from './apply-store-entitlement';

/** Tells the server of renewals and cancellations, at launch and on resume. */
export function useBillingMaintenance(): void {
  const account = useAccount();
  const { billing } = useServices();

  useEffect(() => {
    let postedReceipt: string | null = null;

    async function postNewReceipt(): Promise<void> {
      const storeEntitlement = await billing.getEntitlement();
      if (storeEntitlement.receipt === null || storeEntitlement.receipt === postedReceipt) return;
      await applyStoreEntitlement(account, storeEntitlement);
      postedReceipt = storeEntitlement.receipt;
    }

    // After a failure the cached entitlement still applies, and the next resume tries again.
    const checkStore = () => void postNewReceipt().catch(() => undefined);
    checkStore();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkStore();
    });
    return () => subscription.remove();
  }, [account, billing]);
}
