import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useAuthStore } from '@/features/auth/auth-store';
import { RestoreGate } from '@/features/auth/restore-gate';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useActivePlan } from '@/hooks/use-plans';
import { useProfile } from '@/hooks/use-profile';
import { Maintenance } from './maintenance';

function SignedInStack(): ReactNode {
  // Screens branch on these three, so none renders before they are read.
  const queries = [useEntitlement(), useActivePlan(), useProfile()];
  const error = queries.find((query) => query.isLoadingError)?.error;
  if (error) throw error;
  if (queries.some((query) => query.isPending)) return null;
  return (
    <BottomSheetModalProvider>
      <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="onboarding" options={{ gestureEnabled: false }} />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="session" options={{ animation: 'slide_from_bottom', gestureEnabled: false }} />
        {/* Since iOS 26 a swipe anywhere goes back, which would compete with these screens' horizontal drags. */}
        <Stack.Screen name="compare" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="projection" options={{ fullScreenGestureEnabled: false }} />
      </Stack>
      <Maintenance />
    </BottomSheetModalProvider>
  );
}

export function SignedInLayout(): ReactNode {
  const userId = useAuthStore((state) => state.account?.user.id);
  if (userId === undefined) return null;
  return (
    <RestoreGate key={userId}>
      <SignedInStack />
    </RestoreGate>
  );
}
