import { BlurTargetView, BlurView } from 'expo-blur';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Plan } from '@/db/schema/plans';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import { usePlanDays } from '@/hooks/use-plans';

import { getPlanWeek, listItems } from './plan-weeks';

const PLACEHOLDER_ROW_COUNT = 3;
const PLACEHOLDER_WIDTHS = ['70%', '50%', '60%'] as const;
const FIRST_GROUPED_WEEK_NUMBER = 4;

function PlaceholderRow({ exerciseId, index }: { exerciseId: string; index: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-7 w-6 rounded bg-outline" />
      <ExercisePoster exerciseId={exerciseId} className="w-14" />
      <View className="flex-1 gap-2">
        <View className="h-2.5 rounded-full bg-muted" style={{ width: PLACEHOLDER_WIDTHS[index] }} />
        <View className="h-2 w-2/5 rounded-full bg-outline" />
      </View>
      <View className="size-6 rounded-lg bg-outline" />
    </View>
  );
}

function BlurredWeek({ title, exerciseIds }: { title: string; exerciseIds: readonly string[] }): ReactNode {
  const { t } = useTranslation('plan');
  const targetRef = useRef<View>(null);
  return (
    <Touchable
      label={t('locked.label', { weeks: title })}
      onPress={() => router.push('/paywall')}
      className="gap-2"
    >
      <Text variant="heading">{title}</Text>
      <View className="overflow-hidden rounded-xl border border-rule">
        {/* Android blurs only a BlurTargetView, which must be mounted before its BlurView. */}
        <BlurTargetView ref={targetRef} aria-hidden>
          <View className="gap-3 bg-card p-3.5">
            {exerciseIds.map((exerciseId, index) => (
              <PlaceholderRow key={index} exerciseId={exerciseId} index={index} />
            ))}
          </View>
        </BlurTargetView>
        <BlurView
          testID="week-blur"
          blurTarget={targetRef}
          blurMethod="dimezisBlurView"
          tint="dark"
          intensity={40}
          style={StyleSheet.absoluteFill}
        />
        <View className="absolute inset-0 items-center justify-center">
          <View className="flex-row items-center gap-2 rounded-full border border-accent/40 bg-background px-4 py-2">
            <Icon icon={Lock} size={14} tone="accent" strokeWidth={2} />
            <Text variant="overline" tone="accent">
              {t('locked.action')}
            </Text>
          </View>
        </View>
      </View>
    </Touchable>
  );
}

/** The server withholds the sessions after week 1, so the blur covers placeholder rows. */
export function LockedWeeks({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation('plan');
  const firstWeek = getPlanWeek(plan, 0);
  const { data: days = [] } = usePlanDays(firstWeek.startDate, firstWeek.endDate);
  const exerciseIds = listItems(days).map((item) => item.exerciseId);
  const titles = [
    t('week', { number: 2 }),
    t('week', { number: 3 }),
    t('weekRange', { first: FIRST_GROUPED_WEEK_NUMBER, last: plan.weeks }),
  ];
  return titles.map((title, index) => (
    <BlurredWeek
      key={title}
      title={title}
      exerciseIds={exerciseIds.slice(index, index + PLACEHOLDER_ROW_COUNT)}
    />
  ));
}
