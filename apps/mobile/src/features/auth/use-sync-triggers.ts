import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';
import { connectLiveUpdates } from '@/sync/live-updates';

import type { Account } from './account';

/** Syncs at launch, on resume and on reconnect, and listens to the server's events. */
export function useSyncTriggers(account: Account | null): void {
  const { apiUrl } = useServices();

  useEffect(() => {
    if (!account) return;
    const { syncEngine, getToken } = account;
    let disconnect: (() => void) | undefined;
    let isConnected = true;

    // A socket can die unnoticed while the app is suspended or the network changes, so it is replaced too.
    function restartSync() {
      disconnect?.();
      disconnect = connectLiveUpdates({ apiUrl, getToken, syncEngine });
      syncEngine.requestSync();
    }

    restartSync();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') restartSync();
    });
    const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
      if (state.isConnected && !isConnected) restartSync();
      isConnected = state.isConnected !== false;
    });

    return () => {
      disconnect?.();
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [account, apiUrl]);
}
