import { create } from 'zustand';

import type { Account } from './account';

interface AuthState {
  status: 'loading' | 'signedOut' | 'signedIn';
  account: Account | null;
  /** The address of the account whose token the server refused, so that sign-in can explain and prefill it. */
  expiredEmail: string | null;
}

export const useAuthStore = create<AuthState>(() => ({
  status: 'loading',
  account: null,
  expiredEmail: null,
}));

export function useAuthStatus(): AuthState['status'] {
  return useAuthStore((state) => state.status);
}
