import { calculateLevelProgress } from '@aplomb/core';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Ring } from '@/components/ui/ring';
import { Screen } from '@/components/ui/screen';
import { StatRow } from '@/components/ui/stat-row';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { TrainingStats } from '@/features/training/training-stats';
import { useTrainingStats } from '@/features/training/use-training-stats';
import { useFormat } from '@/i18n/use-format';

import { AchievementGrid, countUnlocked } from './achievement-grid';
import { useAchievements } from './use-achievements';

function LevelOverview({ totalXp, streak, bestStreak, sessionCount }: TrainingStats): ReactNode {
  const { t } = useTranslation('achievements');
  const { formatNumber } = useFormat();
  const { level, nextLevelXp, fraction } = calculateLevelProgress(totalXp);

  return (
    <View className="gap-5">
      <View className="flex-row items-center gap-5">
        <View accessible aria-label={t('level.title', { level })}>
          <Ring fraction={fraction} size={120} strokeWidth={8}>
            <Text variant="overline" maxFontSizeMultiplier={1.2} className="pt-1.5">
              {t('level.label')}
            </Text>
            <Text variant="hero" allowFontScaling={false}>
              {level}
            </Text>
          </Ring>
        </View>
        <View className="flex-1 gap-1">
          <Text variant="title">{t('level.xp', { xp: formatNumber(totalXp) })}</Text>
          <Text variant="rowTitle" tone="accent" className="text-[14px]">
            {t('level.remaining', { xp: formatNumber(nextLevelXp - totalXp), level: level + 1 })}
          </Text>
          <Text variant="hint">{t('level.rule')}</Text>
        </View>
      </View>
      <StatRow
        stats={[
          { label: t('stats.sessions'), value: formatNumber(sessionCount) },
          { label: t('stats.streak'), value: formatNumber(streak) },
          { label: t('stats.bestStreak'), value: formatNumber(bestStreak) },
        ]}
      />
    </View>
  );
}

export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation(['achievements', 'history']);
  const stats = useTrainingStats();
  const achievements = useAchievements();
  const overline = achievements.data
    ? t('unlockedCount', { count: countUnlocked(achievements.data), total: achievements.data.length })
    : ' ';

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          overline={overline}
          right={
            <IconButton
              icon={History}
              variant="outline"
              label={t('history:title')}
              onPress={() => router.push('/history')}
            />
          }
        />
      }
    >
      <QueryState query={stats} skeletonHeights={[120, 74]}>
        {(data) => <LevelOverview {...data} />}
      </QueryState>
      <QueryState query={achievements} skeletonHeights={[140, 140, 140]}>
        {(data) => <AchievementGrid achievements={data} />}
      </QueryState>
    </Screen>
  );
}
