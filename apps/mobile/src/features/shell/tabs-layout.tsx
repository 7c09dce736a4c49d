import { Redirect, useFocusEffect, useIsFocused, useNavigation } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback, type ReactNode } from 'react';
import { useDeviceSettings } from '@/hooks/use-device-settings';
import { useActivePlan } from '@/hooks/use-plans';
import { useProfile } from '@/hooks/use-profile';
import { useOpenPendingLink } from './pending-link';
import { TabBar } from './tab-bar';

/** Onboarding, links and notifications open the tabs on top of other screens, to which Back must not return. */
function useStackResetOnFocus(): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const state = navigation.getState();
      if (!state || state.index === 0) return;
      navigation.dispatch(
        CommonActions.reset({ ...state, index: 0, routes: state.routes.slice(state.index) }),
      );
    }, [navigation]),
  );
}

export function TabsLayout(): ReactNode {
  const hasAnsweredPrompt = useDeviceSettings((settings) => settings.notifPermission !== 'undetermined');
  const { data: plan } = useActivePlan();
  const { data: profile } = useProfile();
  const isOnboarded = Boolean(plan && profile);
  useStackResetOnFocus();
  useOpenPendingLink(useIsFocused() && hasAnsweredPrompt && isOnboarded);

  if (!hasAnsweredPrompt) return <Redirect href="/notification-prompt" />;
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
