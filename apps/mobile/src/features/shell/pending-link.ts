import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The screen of the last e-mail button. It is persisted because signing in leaves the app for the mailbox. */
export const usePendingLink = create<{ href: string | null }>()(
  persist((): { href: string | null } => ({ href: null }), {
    name: 'pending-link',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useOpenPendingLink(isReady: boolean): void {
  const href = usePendingLink((state) => state.href);
  useEffect(() => {
    if (!isReady || href === null) return;
    usePendingLink.setState({ href: null });
    router.navigate(href);
  }, [isReady, href]);
}
