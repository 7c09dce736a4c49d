import { useState } from 'react';

import type { Account } from './account';
import { useAuthStore } from './auth-store';

/** The account that was signed in when the component mounted, so that its last render during sign-out still has one. */
export function useAccount(): Account {
  const [account] = useState(() => useAuthStore.getState().account);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}
