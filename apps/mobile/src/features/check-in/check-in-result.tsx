import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { goBack, Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { usePendingPhotos } from '@/features/photos/use-photos';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useFormat } from '@/i18n/use-format';

import type { CheckInOutcome } from './check-in-mutations';
import { TargetChanges } from './target-changes';

export function CheckInResult({ checkIn, previousWeight, targetUpdate }: CheckInOutcome): ReactNode {
  const { t } = useTranslation(['checkIn', 'common']);
  const { formatDate, formatWeight, formatWeightChange } = useFormat();
  const { isOffline } = useSyncStatus();
  const { data: photos = [] } = usePendingPhotos();
  const isPhotoQueued = photos.some(({ id, state }) => id === checkIn.photoId && state === 'queued');

  return (
    <Screen
      header={<Header title={t('result.title')} overline={formatDate(checkIn.date, 'full')} onBack={null} />}
      footer={<Button label={t('common:actions.done')} onPress={goBack} />}
      contentClassName="gap-5"
    >
      <View accessible className="flex-row items-center gap-4">
        <View className="size-16 items-center justify-center rounded-full bg-accent">
          <Icon icon={Check} size={32} tone="on-accent" strokeWidth={2.5} />
        </View>
        <View className="flex-1">
          <Text variant="hero">{formatWeight(checkIn.weightKg)}</Text>
          {previousWeight && (
            <Text variant="secondary">
              {t('result.change', {
                change: formatWeightChange(checkIn.weightKg - previousWeight.weightKg),
                date: formatDate(previousWeight.date, 'short'),
              })}
            </Text>
          )}
        </View>
      </View>
      {isOffline && <Notice message={t(isPhotoQueued ? 'result.offlineWithPhoto' : 'result.offline')} />}
      {targetUpdate && <TargetChanges {...targetUpdate} />}
    </Screen>
  );
}
