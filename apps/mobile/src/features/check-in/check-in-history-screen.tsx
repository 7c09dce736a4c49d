import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui/dialog';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { checkIns, type CheckIn } from '@/db/schema/progress';
import { ExpiredNotice } from '@/features/paywall/expired-notice';
import { useAccess } from '@/features/paywall/use-access';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { deleteCheckIn } from './check-in-mutations';
import { readCheckInHistory, type CheckInHistoryRow } from './check-in-queries';
import { CheckInRow } from './check-in-row';

const LIST_PADDING = { paddingBottom: 32 };

interface CheckInListProps {
  rows: CheckInHistoryRow[];
  onEndReached: () => void;
}

function CheckInList({ rows, onEndReached }: CheckInListProps): ReactNode {
  const { t } = useTranslation(['checkIn', 'common']);
  const { formatDate, formatWeight } = useFormat();
  const { isEntitled, requireAccess } = useAccess();
  const today = useToday();
  const startWeightKg = useProfile().data?.startWeightKg;
  const deletion = useLocalMutation((database, checkIn: CheckIn) => deleteCheckIn(database, checkIn, today));

  async function confirmDeletion(checkIn: CheckIn): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('history.deleteTitle'),
      message: t(checkIn.photoId ? 'history.deleteWithPhotoMessage' : 'history.deleteMessage', {
        weight: formatWeight(checkIn.weightKg),
        date: formatDate(checkIn.date, 'long'),
      }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(checkIn, {
      onSuccess: () => showToast({ message: t('history.deleted') }),
      onError: () => showToast({ message: t('common:saveFailed'), isError: true }),
    });
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={Weight}
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={{
          label: t('history.empty.action'),
          onPress: () => requireAccess(() => router.push('/check-in')),
        }}
      />
    );
  }
  return (
    <FlashList
      data={rows}
      onEndReached={onEndReached}
      keyExtractor={({ checkIn }) => checkIn.id}
      renderItem={({ item: { checkIn, previousWeightKg } }) => (
        <CheckInRow
          checkIn={checkIn}
          previousWeightKg={previousWeightKg ?? startWeightKg}
          onDelete={() => void confirmDeletion(checkIn)}
        />
      )}
      ListHeaderComponent={isEntitled ? <Text variant="secondary">{t('history.hint')}</Text> : null}
      contentContainerStyle={LIST_PADDING}
      showsVerticalScrollIndicator={false}
    />
  );
}

export function CheckInHistoryScreen(): ReactNode {
  const { t } = useTranslation('checkIn');
  const { query, loadNextPage } = usePagedQuery({
    key: ['checkIns'],
    tables: [checkIns],
    read: readCheckInHistory,
  });
  return (
    <Screen layout="fixed" header={<Header title={t('history.title')} />} contentClassName="gap-3 px-5">
      <ExpiredNotice />
      <QueryState query={query} skeletonHeights={[76, 76, 76]}>
        {(rows) => <CheckInList rows={rows} onEndReached={loadNextPage} />}
      </QueryState>
    </Screen>
  );
}
