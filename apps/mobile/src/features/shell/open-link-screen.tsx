import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useAuthStatus } from '@/features/auth/auth-store';
import { NotFoundScreen } from './not-found-screen';
import { usePendingLink } from './pending-link';

const HREFS_BY_TARGET = new Map([
  ['home', '/'],
  ['check-in', '/check-in'],
  ['paywall', '/paywall'],
]);

/** The target of e-mail buttons. The tabs open the screen once the user is signed in and has a plan. */
export function OpenLinkScreen(): ReactNode {
  const { target } = useLocalSearchParams<{ target: string }>();
  const status = useAuthStatus();
  const href = HREFS_BY_TARGET.get(target);
  useFocusEffect(
    useCallback(() => {
      if (href === undefined) return;
      usePendingLink.setState({ href: href === '/' ? null : href });
      router.dismissTo(status === 'signedIn' ? '/' : '/welcome');
    }, [href, status]),
  );
  return href === undefined && <NotFoundScreen />;
}
