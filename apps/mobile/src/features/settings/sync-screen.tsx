import { toLocalDate } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { ValueRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { requeueRejectedRows } from '@/db/outbox';
import { RequestError } from '@/features/auth/request-error';
import { useAccount } from '@/features/auth/use-account';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { RejectedRows } from './rejected-rows';
import { useOutbox } from './use-outbox';
import { useSyncSummary } from './use-sync-summary';

function LastSyncRow({ syncedAt }: { syncedAt: string }): ReactNode {
  const { t } = useTranslation('sync');
  const { formatDate, formatTime } = useFormat();
  const today = useToday();
  const date = toLocalDate(new Date(syncedAt));
  const day = date === today ? t('today') : formatDate(date, 'short');
  return <ValueRow label={t('lastSync')} value={`${day}, ${formatTime(syncedAt)}`} />;
}

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormat();
  const { database, syncEngine } = useAccount();
  const { lastSyncedAt, error } = useSyncStatus();
  const { pendingCount, rejectedEntries } = useOutbox();
  const summary = useSyncSummary();
  const manualSync = useMutation({
    networkMode: 'always',
    async mutationFn() {
      await requeueRejectedRows(database);
      await syncEngine.syncNow();
    },
  });
  const startSync = () => manualSync.mutate();

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        !error && (
          <Button
            label={t('syncNow')}
            icon={RefreshCw}
            variant="outline"
            onPress={startSync}
            isBusy={manualSync.isPending}
          />
        )
      }
    >
      <Card variant={summary.tone === 'accent' ? 'tinted' : 'plain'} className="items-center gap-2 py-7">
        <Icon icon={summary.icon} tone={summary.tone} size={40} strokeWidth={1.5} />
        <Text variant="stat" aria-live="polite" className="text-center">
          {summary.label}
        </Text>
        <Text variant="secondary" className="text-center">
          {t('explanation')}
        </Text>
      </Card>
      <View>
        {lastSyncedAt !== null && <LastSyncRow syncedAt={lastSyncedAt} />}
        <ValueRow label={t('pendingCount')} value={formatNumber(pendingCount)} />
      </View>
      <RequestError error={error} onRetry={startSync} isRetrying={manualSync.isPending} />
      {rejectedEntries.length > 0 && <RejectedRows entries={rejectedEntries} />}
    </Screen>
  );
}
