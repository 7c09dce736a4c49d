import { isSessionAbandoned } from '@aplomb/core';
import { useEffect } from 'react';

import { closeAbandonedSessions, getLastActivityTime } from '@/features/training/session-store';
import { useSessionInProgress } from '@/features/training/use-session-in-progress';
import { useStoredSession } from '@/features/training/use-stored-session';
import { useClock } from '@/hooks/use-clock';
import { useLocalMutation } from '@/hooks/use-local-mutation';

import { useRestNotification } from './use-rest-notification';

/** Schedules the rest notification and closes an abandoned session, whichever screen is open. */
export function useSessionMaintenance(): void {
  const sessionLogId = useSessionInProgress().data?.id ?? null;
  const session = useStoredSession(sessionLogId).data ?? null;
  const isAbandoned = useClock(
    (now) => session !== null && isSessionAbandoned(getLastActivityTime(session), now),
  );
  const { mutate: closeSessions } = useLocalMutation(closeAbandonedSessions);

  useRestNotification(session);

  useEffect(() => {
    if (isAbandoned) closeSessions();
  }, [isAbandoned, sessionLogId, closeSessions]);
}
