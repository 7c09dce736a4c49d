import { isPlanOutdatedByPurchase } from '@aplomb/core';
import { useQuery } from '@tanstack/react-query';
import { v5 as createNameUuid } from 'uuid';
import { useAccount } from '@/features/auth/use-account';
import { useAccess } from '@/features/paywall/use-access';
import { useTrainingStats } from '@/features/training/use-training-stats';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useActivePlan } from '@/hooks/use-plans';
import { useProfile } from '@/hooks/use-profile';
import { createPlan } from './create-plan';

/** Regenerates a previewed plan with the same answers when the first purchase comes after its start. */
export function usePlanRestart(): void {
  const account = useAccount();
  const { isEntitled } = useAccess();
  const firstEntitledAt = useEntitlement().data?.firstEntitledAt;
  const { data: plan } = useActivePlan();
  const { data: profile } = useProfile();
  // Travelling east can move the purchase to the next local date, which must not restart a plan in use.
  const hasNoSession = useTrainingStats().data?.sessionCount === 0;

  useQuery({
    queryKey: ['planRestart', plan?.id],
    enabled: Boolean(
      isEntitled &&
      hasNoSession &&
      plan &&
      firstEntitledAt &&
      isPlanOutdatedByPurchase(plan, firstEntitledAt),
    ),
    retry: true,
    staleTime: Infinity,
    queryFn: async () => {
      if (!plan || !profile) return null;
      // Two phones derive the same id, so they create one plan.
      const id = createNameUuid('restart', plan.id);
      await createPlan(account, { id, answers: plan.requestSnapshot, profile, isRegeneration: true });
      return id;
    },
  });
}
