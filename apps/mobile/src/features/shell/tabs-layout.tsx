import { Redirect, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useDeviceSettings } from '@/hooks/use-device-settings';
import { useActivePlan } from '@/hooks/use-plans';
import { useProfile } from '@/hooks/use-profile';
import { useOpenPendingLink } from './pending-link';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const hasAnsweredPrompt = useDeviceSettings((settings) => settings.notifPermission !== 'undetermined');
  const { data: plan } = useActivePlan();
  const { data: profile } = useProfile();
  const isOnboarded = Boolean(plan && profile);
  useOpenPendingLink(useIsFocused() && hasAnsweredPrompt && isOnboarded);

  if (!hasAnsweredPrompt) return <Redirect href="/notification-prompt" />;
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
