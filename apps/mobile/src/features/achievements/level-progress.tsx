import { calculateLevelProgress } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/i18n/use-format';

export function LevelProgress({ totalXp }: { totalXp: number }): ReactNode {
  const { t } = useTranslation('achievements');
  const { formatNumber } = useFormat();
  const { level, nextLevelXp, fraction } = calculateLevelProgress(totalXp);

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading">{t('level.title', { level })}</Text>
        <Text variant="data" tone="muted">
          {t('level.progress', { xp: formatNumber(totalXp), nextLevelXp: formatNumber(nextLevelXp) })}
        </Text>
      </View>
      {/* A new level fills its own bar from empty. */}
      <ProgressBar key={level} label={t('level.title', { level })} fraction={fraction} className="h-1.5" />
    </View>
  );
}
