import { getAccessStatus, isEntitledStatus, type EntitlementStatus } from '@aplomb/core';
import { router } from 'expo-router';
import { useClock } from '@/hooks/use-clock';
import { useEntitlement } from '@/hooks/use-entitlement';

interface Access {
  status: EntitlementStatus;
  isEntitled: boolean;
  isLoading: boolean;
  /** Runs action, or opens the Paywall when the user is free or expired. */
  requireAccess: (action: () => void) => void;
}

export function useAccess(): Access {
  const { data: entitlement, isPending } = useEntitlement();
  const status = useClock((nowMs) => (entitlement ? getAccessStatus(entitlement, nowMs) : 'free'));
  const isEntitled = isEntitledStatus(status);
  return {
    status,
    isEntitled,
    isLoading: isPending,
    requireAccess: (action) => (isEntitled ? action() : router.push('/paywall')),
  };
}
