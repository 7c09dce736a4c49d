import { isEntitledStatus } from '@aplomb/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/features/auth/use-account';
import type { Product, StoreEntitlement } from '@/services/billing';
import { useServices } from '@/services/services';
import { applyStoreEntitlement } from './apply-store-entitlement';

export type StoreAction =
  | { type: 'purchase'; productId: Product['id']; withTrial: boolean }
  | { type: 'restore' }
  | { type: 'manage' };

/** Runs an action in the store, and resolves to whether the server then grants access. */
export function useStoreAction(): UseMutationResult<boolean, Error, StoreAction> {
  const account = useAccount();
  const { billing } = useServices();

  async function runAction(action: StoreAction): Promise<StoreEntitlement> {
    if (action.type === 'restore') return billing.restore();
    if (action.type === 'manage') {
      await billing.manageSubscription();
      return billing.getEntitlement();
    }
    // An earlier attempt may have been charged without its receipt reaching the server.
    const current = await billing.getEntitlement();
    return isEntitledStatus(current.status)
      ? current
      : billing.purchase(action.productId, { withTrial: action.withTrial });
  }

  return useMutation({
    mutationFn: async (action) => {
      const entitlement = await applyStoreEntitlement(account, await runAction(action));
      // The sync unlocks the plan's later weeks. If it fails, the engine retries by itself.
      await account.syncEngine.syncNow().catch(() => undefined);
      return isEntitledStatus(entitlement.status);
    },
  });
}
