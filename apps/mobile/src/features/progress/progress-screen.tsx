import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { QueryState } from '@/components/ui/states';
import { useCheckInDueDate } from '@/features/check-in/use-check-in-due-date';
import { ExpiredNotice } from '@/features/paywall/expired-notice';
import { useAccess } from '@/features/paywall/use-access';
import { useCurrentProjectionQuery } from '@/features/projection/use-current-projection';
import { useToday } from '@/hooks/use-today';

import { LockedProgress } from './locked-progress';
import { ProgressSections } from './progress-sections';
import { useBodyProgress } from './use-body-progress';

const SKELETON_HEIGHTS = [400, 56, 140];

function CheckInButton(): ReactNode {
  const { t } = useTranslation('progress');
  const { isEntitled, requireAccess } = useAccess();
  const today = useToday();
  const dueDate = useCheckInDueDate();
  const isDue = isEntitled && dueDate !== null && dueDate <= today;
  return (
    <Button
      label={t('checkIns.action')}
      variant={isDue ? 'primary' : 'tinted'}
      size="small"
      icon={Plus}
      className="gap-1 rounded-full"
      onPress={() => requireAccess(() => router.push('/check-in'))}
    />
  );
}

function ProgressContent({ isLocked }: { isLocked: boolean }): ReactNode {
  const progressQuery = useBodyProgress();
  const projectionQuery = useCurrentProjectionQuery();
  return (
    <QueryState query={progressQuery} skeletonHeights={SKELETON_HEIGHTS}>
      {(progress) => (
        <QueryState query={projectionQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(projection) => {
            if (!progress || !projection) return null;
            const Content = isLocked ? LockedProgress : ProgressSections;
            return <Content progress={progress} projection={projection} />;
          }}
        </QueryState>
      )}
    </QueryState>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation('progress');
  const { status, isLoading } = useAccess();
  return (
    <Screen isTab header={<TabHeader title={t('title')} right={<CheckInButton />} />}>
      <ExpiredNotice />
      {isLoading ? <Skeleton heights={SKELETON_HEIGHTS} /> : <ProgressContent isLocked={status === 'free'} />}
    </Screen>
  );
}
