import '@/global.css';
import '@/i18n';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DialogHost } from '@/components/ui/dialog';
import { OfflinePill } from '@/components/ui/offline-pill';
import { ToastHost } from '@/components/ui/toast';
import { AuthProvider } from '@/features/auth/auth-provider';
import { useAuthStatus } from '@/features/auth/auth-store';
import { useOnboardingDraft } from '@/features/onboarding/draft-store';
import { useDeviceSettings } from '@/hooks/use-device-settings';
import { colors } from '@/theme';
import { FONT_ASSETS } from '@/theme/font-assets';
import { usePendingLink } from './pending-link';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.card,
    border: colors.rule,
  },
};

const PERSISTED_STORES = [useDeviceSettings, useOnboardingDraft, usePendingLink];

// By default React Query listens to a browser's events, so refetchOnReconnect would never run on a phone.
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

// A request fails at once when the phone is offline, instead of pausing, so that its screen can offer Retry.
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function useAreAssetsLoaded(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  useEffect(() => {
    void Promise.allSettled(PERSISTED_STORES.map((store) => store.persist.rehydrate())).then(() =>
      setAreStoresLoaded(true),
    );
  }, []);
  return areStoresLoaded && (areFontsLoaded || fontError !== null);
}

function RootStack(): ReactNode {
  const status = useAuthStatus();
  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);
  if (status === 'loading') return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" options={{ animation: 'slide_from_right' }} />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  if (!useAreAssetsLoaded()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <QueryClientProvider client={queryClient}>
            <AuthProvider>
              <RootStack />
            </AuthProvider>
          </QueryClientProvider>
          <StatusBar style="light" />
          <OfflinePill />
          <DialogHost />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
