import { useStore } from 'zustand';

import { useAccount } from '@/features/auth/use-account';

import { useIsOffline } from './use-is-offline';

export function useSyncStatus() {
  const status = useStore(useAccount().syncEngine.status);
  return { ...status, isOffline: useIsOffline() };
}
