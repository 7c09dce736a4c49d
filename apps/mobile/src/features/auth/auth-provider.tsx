import { useEffect, useState, type ReactNode } from 'react';

import { useAuthStore } from './auth-store';
import { useAuth } from './use-auth';
import { useSyncTriggers } from './use-sync-triggers';

/** Opens the stored account at launch, and keeps the signed-in account in sync. */
export function AuthProvider({ children }: { children: ReactNode }) {
  const { loadSession, unloadSession } = useAuth();
  const account = useAuthStore((state) => state.account);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    loadSession().catch(setLoadError);
    return () => void unloadSession();
  }, [loadSession, unloadSession]);

  useSyncTriggers(account);

  if (loadError) throw loadError;
  return children;
}
