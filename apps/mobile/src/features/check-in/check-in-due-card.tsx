import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAccess } from '@/features/paywall/use-access';
import { useToday } from '@/hooks/use-today';

import { useCheckInDueDate } from './use-check-in-due-date';

/** Renders nothing unless a check-in is due and the user can make one. */
export function CheckInDueCard(): ReactNode {
  const { t } = useTranslation('checkIn');
  const { isEntitled } = useAccess();
  const dueDate = useCheckInDueDate();
  const today = useToday();
  if (!isEntitled || dueDate === null || dueDate > today) return null;

  return (
    <Touchable
      label={`${t('due.title')}, ${t('due.hint')}`}
      onPress={() => router.push('/check-in')}
      className="flex-row items-center gap-3 rounded-xl border border-accent/40 bg-accent/5 p-3.5"
    >
      <IconTile icon={Weight} tone="accent" />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{t('due.title')}</Text>
        <Text variant="secondary">{t('due.hint')}</Text>
      </View>
      <Icon icon={ChevronRight} size={16} tone="accent" />
    </Touchable>
  );
}
