import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { CheckIn } from '@/db/schema/progress';
import { useAccess } from '@/features/paywall/use-access';
import { StoredPhoto } from '@/features/photos/stored-photo';
import { useFormat } from '@/i18n/use-format';

const THUMBNAIL_CLASSES = 'h-[72px] w-11 items-center justify-center rounded-lg border border-rule bg-card';

interface CheckInRowProps {
  checkIn: CheckIn;
  previousWeightKg: number | undefined;
  onDelete: () => void;
}

export function CheckInRow({ checkIn, previousWeightKg, onDelete }: CheckInRowProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const { formatDate, formatLength, formatWeight, formatWeightChange } = useFormat();
  const { isEntitled, requireAccess } = useAccess();
  const { id, weightKg, waistCm, energy, photoId } = checkIn;
  const date = formatDate(checkIn.date, 'long');
  const details = [
    t('history.energy', { energy }),
    ...(waistCm === null ? [] : [t('history.waist', { waist: formatLength(waistCm) })]),
  ];

  return (
    <View className="flex-row items-center border-b border-rule">
      <Touchable
        label={[date, formatWeight(weightKg), ...details].join(', ')}
        accessibilityHint={t('editTitle')}
        onPress={() => requireAccess(() => router.push(`/check-ins/${id}`))}
        className="flex-1 flex-row items-center gap-3 py-3"
      >
        {photoId ? (
          <StoredPhoto photoId={photoId} accessibilityLabel={date} className={THUMBNAIL_CLASSES} />
        ) : (
          <View className={THUMBNAIL_CLASSES}>
            <Icon icon={Weight} size={18} tone="outline" />
          </View>
        )}
        <View className="flex-1">
          <Text variant="overline" className="tracking-[0.5px]">
            {date}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="heading">{formatWeight(weightKg)}</Text>
            {previousWeightKg !== undefined && (
              <Text variant="data" tone="muted">
                {formatWeightChange(weightKg - previousWeightKg)}
              </Text>
            )}
          </View>
          <Text variant="secondary">{details.join(' · ')}</Text>
        </View>
      </Touchable>
      {isEntitled && (
        <IconButton icon={Trash} tone="muted" label={t('history.delete', { date })} onPress={onDelete} />
      )}
    </View>
  );
}
