import { useNetInfo } from '@react-native-community/netinfo';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { needsConnection } from '@/api/errors';
import { useAuthStore } from '@/features/auth/auth-store';

const SIGNED_OUT_STATUS = createStore<{ error: unknown }>(() => ({ error: null }));

/** True without a network, and also when there is one but the last sync could not reach the server. */
export function useIsOffline(): boolean {
  const { isConnected } = useNetInfo();
  const syncStatus = useAuthStore((state) => state.account?.syncEngine.status) ?? SIGNED_OUT_STATUS;
  const isServerUnreachable = useStore(syncStatus, ({ error }) => needsConnection(error));
  return isConnected === false || isServerUnreachable;
}
