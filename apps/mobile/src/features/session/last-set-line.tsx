import { getSetAmount } from '@aplomb/core';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import type { StoredSession } from '@/features/training/session-store';
import { useFormatAmount } from '@/features/training/use-format-amount';
import { useNewRecords } from '@/features/training/use-new-records';

/** Confirms what was just logged, and announces a record. */
export function LastSetLine({ session }: { session: StoredSession }): ReactNode {
  const { t } = useTranslation('session');
  const formatAmount = useFormatAmount();
  const records = useNewRecords(session);
  const lastSet = session.sets.at(-1);
  if (!lastSet) return null;

  const amount = getSetAmount(lastSet);
  const isRecord = records.some((record) => record.loggedAt === lastSet.loggedAt);
  const amountText = formatAmount(amount, lastSet.exerciseId);
  return (
    <View
      accessible
      aria-live="polite"
      className={mergeClasses(
        'flex-row items-center gap-2 self-center rounded-full border border-rule bg-card px-4 py-2',
        isRecord && 'border-accent/40 bg-accent/10',
      )}
    >
      <Icon icon={isRecord ? Trophy : Check} size={16} tone="accent" strokeWidth={2} />
      <Text variant="rowTitle" tone={isRecord ? 'accent' : 'foreground'} className="shrink text-[14px]">
        {isRecord ? t('record.new', { amount: amountText }) : t('rest.logged', { amount: amountText })}
      </Text>
    </View>
  );
}
