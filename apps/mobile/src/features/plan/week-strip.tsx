import type { DayStatus } from '@aplomb/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Plan } from '@/db/schema/plans';
import { useDaySummaries } from '@/features/training/use-day-summaries';
import { useToday } from '@/hooks/use-today';

import { getPlanWeek, type PlanWeek } from './plan-weeks';

const CELL_WIDTH = 56;
const CELL_GAP = 8;
const CELL_STRIDE = CELL_WIDTH + CELL_GAP;
const GUTTER = 20;
/** The selected week is preceded by this many visible weeks. */
const LEADING_CELL_COUNT = 2;
const VISIBLE_CELL_COUNT = 5;

const DOT_CLASSES: Record<DayStatus, string> = {
  done: 'bg-accent',
  partial: 'bg-warning',
  missed: 'border border-warning',
  pending: 'bg-outline',
  rest: '',
};

interface WeekCellProps {
  week: PlanWeek;
  isSelected: boolean;
  onSelect: () => void;
}

function WeekCell({
  week,
  isSelected,
  onSelect,
  label,
  statuses,
}: WeekCellProps & { label: string; statuses: DayStatus[] }): ReactNode {
  const today = useToday();
  const isCurrent = week.startDate <= today && today <= week.endDate;
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onSelect}
      style={{ width: CELL_WIDTH, marginRight: CELL_GAP }}
      className={mergeClasses(
        'items-center gap-1 rounded-lg border pb-2.5 pt-2',
        isSelected ? 'border-accent bg-accent/10' : 'border-rule bg-card',
      )}
    >
      <Text variant="heading" tone={isCurrent ? 'accent' : 'foreground'} maxFontSizeMultiplier={1.5}>
        {week.number}
      </Text>
      <View className="h-1.5 flex-row gap-0.5">
        {statuses.map((status, index) => (
          <View key={index} className={mergeClasses('size-1.5 rounded-full', DOT_CLASSES[status])} />
        ))}
      </View>
    </Touchable>
  );
}

function StartedWeekCell(props: WeekCellProps): ReactNode {
  const { t } = useTranslation('plan');
  const { week } = props;
  const { data: days = [] } = useDaySummaries(week.startDate, week.endDate);
  const statuses = days.map((day) => day.status).filter((status) => status !== 'rest');
  const doneCount = statuses.filter((status) => status === 'done').length;
  const label = t('weekProgress', { number: week.number, done: doneCount, count: statuses.length });
  return <WeekCell {...props} label={label} statuses={statuses} />;
}

interface WeekStripProps {
  plan: Plan;
  selectedIndex: number;
  onSelect: (weekIndex: number) => void;
}

/** Every week of the plan, with one dot per session. Only the weeks near the viewport are rendered and read. */
export function WeekStrip({ plan, selectedIndex, onSelect }: WeekStripProps): ReactNode {
  const { t } = useTranslation('plan');
  const today = useToday();
  const listRef = useRef<FlatList<PlanWeek>>(null);
  const isMotionReduced = useReducedMotion();
  const weeks = Array.from({ length: plan.weeks }, (_, weekIndex) => getPlanWeek(plan, weekIndex));
  const pendingStatuses = Array<DayStatus>(plan.requestSnapshot.sessionsPerWeek).fill('pending');
  const firstVisibleIndex = Math.max(
    Math.min(selectedIndex - LEADING_CELL_COUNT, plan.weeks - VISIBLE_CELL_COUNT),
    0,
  );

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: firstVisibleIndex, animated: !isMotionReduced });
  }, [firstVisibleIndex, isMotionReduced]);

  function renderWeek(week: PlanWeek, weekIndex: number) {
    const props = { week, isSelected: weekIndex === selectedIndex, onSelect: () => onSelect(weekIndex) };
    if (week.startDate <= today) return <StartedWeekCell {...props} />;
    return <WeekCell {...props} label={t('week', { number: week.number })} statuses={pendingStatuses} />;
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="tablist"
      aria-label={t('weekList')}
      data={weeks}
      keyExtractor={(week) => week.startDate}
      renderItem={({ item, index }) => renderWeek(item, index)}
      getItemLayout={(_, index) => ({ index, length: CELL_STRIDE, offset: index * CELL_STRIDE })}
      initialScrollIndex={firstVisibleIndex}
      initialNumToRender={VISIBLE_CELL_COUNT + 2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -GUTTER }}
      contentContainerStyle={{ paddingLeft: GUTTER, paddingRight: GUTTER - CELL_GAP }}
    />
  );
}
