import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useTrainingStats } from '@/features/training/use-training-stats';

function getEncouragementKey(streak: number, bestStreak: number) {
  if (streak === 0) return 'streak.start';
  return streak < bestStreak ? 'streak.toBeat' : 'streak.isBest';
}

export function StreakCard(): ReactNode {
  const { t } = useTranslation('progress');
  const query = useTrainingStats();

  return (
    <QueryState query={query} skeletonHeights={[140]}>
      {({ streak, bestStreak }) => (
        <Card className="gap-2">
          <View className="flex-row items-center gap-3">
            <View
              accessible
              aria-label={t('streak.spoken', { count: streak })}
              className="flex-1 flex-row items-center gap-2"
            >
              <Icon icon={Flame} size={30} tone={streak > 0 ? 'accent' : 'muted'} />
              <Text variant="hero" className="pt-1">
                {streak}
              </Text>
              <Text variant="rowTitle" className="flex-1 pl-1">
                {t('streak.unit', { count: streak })}
              </Text>
            </View>
            <View
              accessible
              aria-label={t('streak.bestSpoken', { count: bestStreak })}
              className="items-center border-l border-rule pl-4"
            >
              <Text variant="stat">{bestStreak}</Text>
              <Text variant="overline">{t('streak.best')}</Text>
            </View>
          </View>
          {bestStreak > 0 && <ProgressBar label={t('streak.progress')} fraction={streak / bestStreak} />}
          <Text variant="secondary">
            {t(getEncouragementKey(streak, bestStreak), { remainingCount: bestStreak - streak + 1 })}
          </Text>
        </Card>
      )}
    </QueryState>
  );
}
