import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { ErrorState } from '@/components/ui/states';
import { useSessionInProgress } from '@/features/training/use-session-in-progress';
import { useStoredSession } from '@/features/training/use-stored-session';

import { SessionPlayer } from './session-player';
import { SessionSummaryView } from './session-summary-view';
import { TapGuard } from './tap-guard';
import { useCuePlayer } from './use-cue-player';

function LeaveScreen(): ReactNode {
  useFocusEffect(useCallback(() => goBack(), []));
  return <Screen layout="fixed">{null}</Screen>;
}

function PendingScreen({ query }: { query: { isError: boolean; refetch: () => unknown } }): ReactNode {
  const { t } = useTranslation('session');
  return (
    <Screen header={<Header title={t('title')} />}>
      {query.isError ? (
        <ErrorState onRetry={() => query.refetch()} />
      ) : (
        <Skeleton heights={[240, 64, 80, 56]} />
      )}
    </Screen>
  );
}

function SessionView({ sessionLogId }: { sessionLogId: string }): ReactNode {
  const playCue = useCuePlayer();
  const query = useStoredSession(sessionLogId);
  const session = query.data;
  if (session === undefined) return <PendingScreen query={query} />;
  if (session === null) return <LeaveScreen />;

  const isFinished = session.log.endedAt !== null;
  if (isFinished && session.sets.length === 0) return <LeaveScreen />;
  return (
    <TapGuard stepKey={isFinished ? 'summary' : 'player'}>
      {isFinished ? (
        <SessionSummaryView session={session} />
      ) : (
        <SessionPlayer session={session} playCue={playCue} />
      )}
    </TapGuard>
  );
}

/** Plays the session that is in progress when the screen opens, and then shows its summary. */
export function SessionScreen(): ReactNode {
  const query = useSessionInProgress();
  const [sessionLogId, setSessionLogId] = useState(query.data?.id);
  if (sessionLogId === undefined && query.data) setSessionLogId(query.data.id);

  if (sessionLogId !== undefined) return <SessionView sessionLogId={sessionLogId} />;
  return query.data === null && !query.isFetching ? <LeaveScreen /> : <PendingScreen query={query} />;
}
