import {
  getSessionStep,
  getSetAmount,
  listSessionItems,
  type SessionItem,
  type SessionState,
} from '@aplomb/core';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import { useExerciseText } from '@/features/training/use-exercise-text';
import { useFormatAmount } from '@/features/training/use-format-amount';
import { useFormatSets } from '@/features/training/use-format-sets';

import { SetIndicator } from './set-indicator';

interface ItemActions {
  onJump: (itemIndex: number) => void;
  onSkip: (itemIndex: number) => void;
}

function ItemRow({
  item,
  isCurrent,
  onJump,
  onSkip,
}: ItemActions & { item: SessionItem; isCurrent: boolean }): ReactNode {
  const { t } = useTranslation('session');
  const formatAmount = useFormatAmount();
  const formatSets = useFormatSets();
  const { name } = useExerciseText()(item.exerciseId);
  const { itemIndex, setCount, loggedSets, isSkipped } = item;
  const isDone = item.nextSetIndex === null;
  const openDetail = isSkipped
    ? t('overview.skipped')
    : `${setCount} × ${formatAmount(item.target, item.exerciseId)}`;
  const detail = isDone ? formatSets(loggedSets.map(getSetAmount)) : openDetail;

  const content = (
    <>
      <ExercisePoster exerciseId={item.exerciseId} className="w-[72px]" />
      <View className="flex-1 gap-1">
        <Text variant="rowTitle" tone={isCurrent ? 'accent' : 'foreground'}>
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5">
          <SetIndicator setCount={setCount} loggedCount={loggedSets.length} isCurrent={isCurrent} />
          <Text variant="data" tone={isSkipped && !isDone ? 'warning' : 'muted'}>
            {detail}
          </Text>
        </View>
      </View>
    </>
  );

  if (isDone) {
    return (
      <View accessible className="flex-row items-center gap-3 border-b border-rule py-2 pr-3">
        {content}
        <Icon icon={Check} tone="accent" strokeWidth={2.25} />
      </View>
    );
  }
  return (
    <View className="flex-row items-center border-b border-rule">
      <Touchable
        label={`${name}, ${t('header.sets', { count: loggedSets.length, total: setCount })}, ${detail}`}
        onPress={() => onJump(itemIndex)}
        className="flex-1 flex-row items-center gap-3 py-2"
      >
        {content}
      </Touchable>
      <IconButton
        icon={isSkipped ? RotateCcw : SkipForward}
        variant="outline"
        tone="muted"
        label={isSkipped ? t('overview.restore', { name }) : t('overview.skip', { name })}
        onPress={() => (isSkipped ? onJump(itemIndex) : onSkip(itemIndex))}
        className="ml-2"
      />
    </View>
  );
}

export function SessionItemList({ session, ...actions }: ItemActions & { session: SessionState }): ReactNode {
  const step = getSessionStep(session);
  const currentItemIndex = 'set' in step ? step.set.itemIndex : null;
  return (
    <View>
      {listSessionItems(session).map((item) => (
        <ItemRow
          key={item.itemIndex}
          item={item}
          isCurrent={item.itemIndex === currentItemIndex}
          {...actions}
        />
      ))}
    </View>
  );
}
