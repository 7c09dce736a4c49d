import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import type { PlanDay } from '@/db/schema/plans';
import { useAccess } from '@/features/paywall/use-access';
import { useLocalMutation } from '@/hooks/use-local-mutation';

import { startSession } from './session-store';
import { useSessionInProgress } from './use-session-in-progress';

/** startSession opens the player on planDay's session, or on the session in progress if there is one. */
export function useStartSession() {
  const { t } = useTranslation();
  const { requireAccess } = useAccess();
  const sessionInProgress = useSessionInProgress();
  const mutation = useLocalMutation((database, planDay: PlanDay) =>
    startSession(database, randomUUID(), planDay),
  );
  const openPlayer = () => router.navigate('/session');

  function handleStart(planDay: PlanDay): void {
    // A session that is in progress when the entitlement expires can be finished.
    if (sessionInProgress.data) return openPlayer();
    requireAccess(() =>
      mutation.mutate(planDay, {
        onSuccess: openPlayer,
        onError: () => showToast({ message: t('saveFailed'), isError: true }),
      }),
    );
  }

  return { startSession: handleStart, isPending: mutation.isPending };
}
