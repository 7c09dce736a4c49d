import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState, QueryState } from '@/components/ui/states';
import { readRow } from '@/db/reads';
import { checkIns, type CheckIn } from '@/db/schema/progress';
import { ExpiredNotice } from '@/features/paywall/expired-notice';
import { LockedState } from '@/features/paywall/locked-state';
import { useAccess } from '@/features/paywall/use-access';
import { useLocalQuery } from '@/hooks/use-local-query';

import { CheckInForm } from './check-in-form';
import type { CheckInOutcome } from './check-in-mutations';
import { CheckInResult } from './check-in-result';

const SKELETON_HEIGHTS = [72, 72, 72];

function CheckInFlow({ editedCheckIn }: { editedCheckIn: CheckIn | null }): ReactNode {
  const { t } = useTranslation('checkIn');
  const { status, isEntitled, isLoading } = useAccess();
  const [outcome, setOutcome] = useState<CheckInOutcome | null>(null);

  function showOutcome(savedOutcome: CheckInOutcome): void {
    playHaptic('success');
    setOutcome(savedOutcome);
  }

  if (outcome) return <CheckInResult {...outcome} />;
  if (isEntitled) return <CheckInForm editedCheckIn={editedCheckIn} onSaved={showOutcome} />;
  return (
    <Screen header={<Header title={t('title')} />}>
      {isLoading && <Skeleton heights={SKELETON_HEIGHTS} />}
      {!isLoading && status === 'free' && (
        <LockedState title={t('locked.title')} message={t('locked.message')} />
      )}
      <ExpiredNotice />
    </Screen>
  );
}

export function NewCheckInScreen(): ReactNode {
  return <CheckInFlow editedCheckIn={null} />;
}

export function EditCheckInScreen(): ReactNode {
  const { t } = useTranslation('checkIn');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery({
    key: ['checkIn', id],
    tables: [checkIns],
    read: (database) => readRow(database, checkIns, id),
  });

  if (query.data) return <CheckInFlow editedCheckIn={query.data} />;
  return (
    <Screen header={<Header title={t('editTitle')} />}>
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {() => <EmptyState icon={SearchX} title={t('missing.title')} message={t('missing.message')} />}
      </QueryState>
    </Screen>
  );
}
