import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Ring } from '@/components/ui/ring';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useFormat } from '@/i18n/use-format';
import type { PullProgress } from '@/sync/exchange-rows';

import { RequestError } from './request-error';
import { useAccount } from './use-account';
import { useAuth } from './use-auth';

// The rest of the ring stands for the plans and photos, which load after the rows.
const ROW_PERCENTAGE = 90;

function getPercentage(progress: PullProgress | null): number {
  if (!progress) return 0;
  const { pulledCount, remainingCount } = progress;
  if (remainingCount === 0) return ROW_PERCENTAGE;
  return Math.round((ROW_PERCENTAGE * pulledCount) / (pulledCount + remainingCount));
}

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatNumber, formatPercent } = useFormat();
  const { user, syncEngine } = useAccount();
  const { signOut } = useAuth();
  const { progress, error, isSyncing } = useSyncStatus();
  const percentage = getPercentage(progress);
  const hasRows = progress !== null && progress.pulledCount > 0;

  return (
    <Screen contentClassName="justify-center pt-8">
      <View
        accessible
        role="progressbar"
        aria-label={t('restore.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        className="items-center"
      >
        <Ring fraction={percentage / 100} size={148} strokeWidth={10} tone={error ? 'warning' : 'accent'}>
          {hasRows ? (
            <Text variant="display">{formatPercent(percentage)}</Text>
          ) : (
            <Icon icon={CloudDownload} size={44} tone="muted" />
          )}
        </Ring>
      </View>
      <View className="items-center gap-2">
        <Text variant="title" role="heading" className="text-center">
          {t('restore.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('restore.message', { email: user.email })}
        </Text>
        <Text variant="data" tone="accent" className="min-h-5 text-center">
          {hasRows &&
            t('restore.count', {
              pulled: formatNumber(progress.pulledCount),
              total: formatNumber(progress.pulledCount + progress.remainingCount),
            })}
        </Text>
      </View>
      {error !== null && (
        <View className="gap-2">
          <RequestError error={error} onRetry={syncEngine.requestSync} isRetrying={isSyncing} />
          <Button label={t('restore.signOut')} variant="link" onPress={signOut} />
        </View>
      )}
    </Screen>
  );
}
