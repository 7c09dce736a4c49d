import { getMonthStart } from '@aplomb/core';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import {
  readFinishedSessions,
  SESSION_TABLES,
  type SessionSummary,
} from '@/features/training/session-summaries';
import { useTrainingStats } from '@/features/training/use-training-stats';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useFormat } from '@/i18n/use-format';

import { HistoryRow } from './history-row';

interface SessionListProps {
  sessions: SessionSummary[];
  onEndReached: () => void;
}

function SessionList({ sessions, onEndReached }: SessionListProps): ReactNode {
  const { formatDate } = useFormat();
  return (
    <FlashList
      data={sessions}
      onEndReached={onEndReached}
      keyExtractor={(session) => session.id}
      contentContainerStyle={{ paddingBottom: 32 }}
      showsVerticalScrollIndicator={false}
      renderItem={({ item: session, index }) => {
        const laterSession = sessions[index - 1];
        const startsMonth = !laterSession || getMonthStart(laterSession.date) !== getMonthStart(session.date);
        return (
          <>
            {startsMonth && (
              <Text variant="overline" role="heading" className={laterSession ? 'pb-1 pt-6' : 'pb-1'}>
                {formatDate(session.date, 'monthYear')}
              </Text>
            )}
            <HistoryRow session={session} />
          </>
        );
      }}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { query, loadNextPage } = usePagedQuery({
    key: ['finishedSessions'],
    tables: SESSION_TABLES,
    read: readFinishedSessions,
  });
  const { data: stats } = useTrainingStats();
  const overline = stats ? t('sessionCount', { count: stats.sessionCount }) : ' ';

  return (
    <Screen
      layout="fixed"
      header={<Header title={t('title')} overline={overline} />}
      contentClassName="px-5 pt-2"
    >
      <QueryState query={query} skeletonHeights={[64, 64, 64, 64, 64]}>
        {(sessions) =>
          sessions.length > 0 ? (
            <SessionList sessions={sessions} onEndReached={loadNextPage} />
          ) : (
            <EmptyState
              icon={History}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('common:actions.goHome'), onPress: () => router.dismissTo('/') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
