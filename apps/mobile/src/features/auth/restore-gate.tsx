import type { ReactNode } from 'react';

import { useSyncStatus } from '@/hooks/use-sync-status';

/** Holds back children until the account's data is on this phone, so that a returning user never sees onboarding. */
export function RestoreGate({ children }: { children: ReactNode }) {
  const { isRestoring } = useSyncStatus();
  return isRestoring ? null : children;
}
