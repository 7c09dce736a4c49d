import { MACROS } from '@aplomb/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Ring } from '@/components/ui/ring';
import { Skeleton } from '@/components/ui/skeleton';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAccess } from '@/features/paywall/use-access';
import { useToday } from '@/hooks/use-today';

import { useDayIntake } from './data/queries';
import { CalorieRing, MacroProgress } from './intake-progress';
import { useNutritionFormat } from './use-nutrition-format';

const SKELETON_HEIGHTS = [178];

function SummaryFrame({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress: () => void;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('nutrition');
  return (
    <Touchable label={label} onPress={onPress}>
      <Card>
        <View className="flex-row items-center justify-between">
          <Text variant="overline">{t('summary.title')}</Text>
          <Icon icon={ChevronRight} size={16} tone="muted" />
        </View>
        <View className="flex-row items-center gap-5">{children}</View>
      </Card>
    </Touchable>
  );
}

function LockedSummary(): ReactNode {
  const { t } = useTranslation('nutrition');
  return (
    <SummaryFrame label={t('summary.lockedTitle')} onPress={() => router.push('/paywall')}>
      <Ring fraction={0} size={76} strokeWidth={7}>
        <Icon icon={Lock} tone="accent" />
      </Ring>
      <View className="flex-1 gap-1">
        <Text variant="rowTitle">{t('summary.lockedTitle')}</Text>
        <Text variant="secondary">{t('summary.lockedMessage')}</Text>
      </View>
    </SummaryFrame>
  );
}

/** Today's intake against the target, for Home. */
export function MacroSummaryCard(): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatKcal } = useNutritionFormat();
  const { status, isEntitled, isLoading } = useAccess();
  const query = useDayIntake(useToday());

  if (isLoading) return <Skeleton heights={SKELETON_HEIGHTS} />;
  if (status === 'free') return <LockedSummary />;
  return (
    <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {({ total, target }) => {
        if (!target) return isEntitled ? <Skeleton heights={SKELETON_HEIGHTS} /> : <LockedSummary />;
        return (
          <SummaryFrame
            label={t('summary.label', { total: formatKcal(total.kcal), target: formatKcal(target.kcal) })}
            onPress={() => router.navigate('/nutrition')}
          >
            <CalorieRing total={total} target={target} size="small" />
            <View className="flex-1 gap-3">
              {MACROS.map((macro) => (
                <MacroProgress key={macro} macro={macro} total={total} target={target} layout="row" />
              ))}
            </View>
          </SummaryFrame>
        );
      }}
    </QueryState>
  );
}
