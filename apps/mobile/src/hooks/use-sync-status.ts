import { useNetInfo } from '@react-native-community/netinfo';
import { useStore } from 'zustand';

import { needsConnection } from '@/api/errors';
import { useAccount } from '@/features/auth/use-account';

export function useSyncStatus() {
  const status = useStore(useAccount().syncEngine.status);
  const { isConnected } = useNetInfo();
  return {
    ...status,
    isOffline: isConnected === false || needsConnection(status.error),
  };
}
