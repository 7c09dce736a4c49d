import { getSessionOutcome } from '@aplomb/core';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Screen } from '@/components/ui/screen';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { NewAchievementsSection } from '@/features/achievements/new-achievements-section';
import { useSessionName } from '@/features/plan/use-session-name';
import { NewRecordsSection } from '@/features/training/new-records-section';
import { SessionStats } from '@/features/training/session-stats';
import { getSetCounts, type StoredSession } from '@/features/training/session-store';
import { useTrainingStats } from '@/features/training/use-training-stats';
import { useToday } from '@/hooks/use-today';

import { Confetti } from './confetti';
import { NextSessionSection } from './next-session-section';
import { XpCard } from './xp-card';

export function SessionSummaryView({ session }: { session: StoredSession }): ReactNode {
  const { t } = useTranslation(['session', 'common']);
  const getSessionName = useSessionName();
  const today = useToday();
  const stats = useTrainingStats();
  const { log } = session;
  const setCounts = getSetCounts(session);
  const isDone = getSessionOutcome(setCounts) === 'done';
  const streak = isDone && !log.isExtra ? (stats.data?.streak ?? 0) : 0;
  const sessionName = getSessionName(log.prescription.nameKey);

  return (
    <>
      <Screen footer={<Button label={t('common:actions.done')} onPress={() => router.dismissTo('/')} />}>
        <View className="items-center gap-1 pt-6">
          <Animated.View entering={ZoomIn.duration(400)}>
            <View
              className={mergeClasses(
                'mb-3 size-[88px] items-center justify-center rounded-full',
                isDone ? 'bg-accent' : 'border border-warning/40 bg-warning/10',
              )}
            >
              <Icon
                icon={isDone ? Check : Flag}
                size={isDone ? 46 : 36}
                tone={isDone ? 'on-accent' : 'warning'}
                strokeWidth={2.5}
              />
            </View>
          </Animated.View>
          <Text variant="overline" className="text-center">
            {log.isExtra ? `${t('extra')} · ${sessionName}` : sessionName}
          </Text>
          <Text variant="hero" role="heading" className="text-center">
            {isDone ? t('summary.done') : t('summary.partial')}
          </Text>
          {streak > 0 && (
            <View className="flex-row items-center gap-1.5">
              <Icon icon={Flame} size={18} tone="accent" />
              <Text variant="rowTitle">{t('summary.streak', { count: streak })}</Text>
            </View>
          )}
          {!isDone && (
            <Text tone="muted" className="text-center">
              {!log.isExtra && log.date === today ? t('summary.canRedo') : t('summary.setsSaved')}
            </Text>
          )}
        </View>

        <SessionStats session={session} />
        <QueryState query={stats} skeletonHeights={[170]}>
          {({ totalXp }) => <XpCard setCounts={setCounts} totalXp={totalXp} />}
        </QueryState>
        <NewAchievementsSection sessionLogId={log.id} />
        <NewRecordsSection session={session} />
        <View>
          <NextSessionSection />
          <ListRow
            icon={Pencil}
            title={t('summary.review')}
            onPress={() => router.push(`/history/${log.id}`)}
          />
        </View>
      </Screen>
      {isDone && <Confetti />}
    </>
  );
}
