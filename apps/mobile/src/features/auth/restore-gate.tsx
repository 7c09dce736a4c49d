import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RestoreScreen } from './restore-screen';
import { useAccount } from './use-account';

/** Holds back children until the account's data is on this phone, so that a returning user never sees onboarding. */
export function RestoreGate({ children }: { children: ReactNode }): ReactNode {
  const isRestored = useStore(useAccount().syncEngine.status, ({ lastSyncedAt }) => lastSyncedAt !== null);
  return isRestored ? children : <RestoreScreen />;
}
