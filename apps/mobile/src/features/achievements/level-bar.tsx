import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { QueryState } from '@/components/ui/states';
import { Touchable } from '@/components/ui/touchable';
import { useTrainingStats } from '@/features/training/use-training-stats';
import { useFormat } from '@/i18n/use-format';

import { LevelProgress } from './level-progress';

export function LevelBar(): ReactNode {
  const { t } = useTranslation('achievements');
  const { formatNumber } = useFormat();
  const stats = useTrainingStats();

  return (
    <QueryState query={stats} skeletonHeights={[44]}>
      {({ level, totalXp }) => (
        <Touchable
          label={t('level.open', { level, xp: formatNumber(totalXp) })}
          onPress={() => router.push('/achievements')}
          className="flex-row items-center gap-2"
        >
          <View className="flex-1">
            <LevelProgress totalXp={totalXp} />
          </View>
          <Icon icon={ChevronRight} size={16} tone="muted" />
        </Touchable>
      )}
    </QueryState>
  );
}
