import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/services/services';

import { useActivityConnection } from './use-activity-connection';

/** Explains why no new days arrive and offers the remedy. Renders nothing while they do. */
export function ActivityConnection({ hasStoredDays }: { hasStoredDays: boolean }): ReactNode {
  const { t } = useTranslation(['activity', 'common']);
  const { activity } = useServices();
  const { status, connection } = useActivityConnection();
  const state = status.isError ? 'failed' : status.data;
  if (state === undefined) return hasStoredDays ? null : <Skeleton heights={[180]} />;
  if (state === 'connected') return null;

  const showFailure = () => showToast({ message: t('actionFailed'), isError: true });
  const openSettings = {
    label: t('openSettings'),
    onPress: () => void activity.openSettings().catch(showFailure),
  };
  const action = {
    disconnected: {
      label: t('connect'),
      onPress: () => connection.mutate(undefined, { onError: showFailure }),
    },
    denied: openSettings,
    empty: openSettings,
    failed: { label: t('common:actions.retry'), onPress: () => void status.refetch() },
    unavailable: undefined,
  }[state];
  const text = { title: t(`states.${state}.title`), message: t(`states.${state}.message`) };

  if (!hasStoredDays) return <EmptyState icon={Footprints} action={action} {...text} />;
  return (
    <Notice icon={Footprints} {...text}>
      {action && <Button variant="tinted" size="small" isBusy={connection.isPending} {...action} />}
    </Notice>
  );
}
