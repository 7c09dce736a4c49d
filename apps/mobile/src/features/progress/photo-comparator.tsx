import { clamp } from '@aplomb/core';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { StoredPhoto } from '@/features/photos/stored-photo';
import { useFormat } from '@/i18n/use-format';

import type { ProgressPhoto } from './progress-photos';

const INITIAL_FRACTION = 0.5;
const ADJUST_STEP = 0.1;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, bottom: 0, left: -20, width: 40 },
});

function PhotoCaption({ photo }: { photo: ProgressPhoto }): ReactNode {
  const { formatDate, formatWeight } = useFormat();
  return (
    <View className="rounded-lg bg-background/80 px-2.5 py-1.5">
      <Text variant="heading">{formatWeight(photo.weightKg)}</Text>
      <Text variant="hint">{formatDate(photo.date, 'short')}</Text>
    </View>
  );
}

/** before covers after up to a divider that follows the finger. */
export function PhotoComparator({ before, after }: Record<'before' | 'after', ProgressPhoto>): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormat();
  const [width, setWidth] = useState(0);
  const fraction = useSharedValue(INITIAL_FRACTION);
  // A copy of fraction for screen readers, updated when a drag ends.
  const [settledFraction, setSettledFraction] = useState(INITIAL_FRACTION);

  function moveDivider({ x }: { x: number }): void {
    'worklet';
    fraction.set(Math.min(1, Math.max(0, x / width)));
  }

  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(moveDivider)
    .onUpdate(moveDivider)
    .onFinalize(() => scheduleOnRN(setSettledFraction, fraction.get()));
  // Two opposite translations clip the photo without a layout pass for each frame.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (fraction.get() - 1) * width }] }));
  const photoStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - fraction.get()) * width }] }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: fraction.get() * width }] }));
  const [beforeDate, afterDate] = [formatDate(before.date, 'long'), formatDate(after.date, 'long')];

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={t('comparator.slider', { beforeDate, afterDate })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(settledFraction * 100)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? ADJUST_STEP : -ADJUST_STEP;
          const nextFraction = clamp(settledFraction + step, { min: 0, max: 1 });
          fraction.set(nextFraction);
          setSettledFraction(nextFraction);
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="flex-1 overflow-hidden rounded-[18px] bg-card"
      >
        <View aria-hidden pointerEvents="none" className="flex-1">
          <StoredPhoto
            photoId={after.id}
            accessibilityLabel={afterDate}
            contentFit="contain"
            className="flex-1"
          />
          <Animated.View style={[styles.clip, clipStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, photoStyle]}>
              <StoredPhoto
                photoId={before.id}
                accessibilityLabel={beforeDate}
                contentFit="contain"
                className="flex-1"
              />
            </Animated.View>
          </Animated.View>
          <Animated.View style={[styles.divider, dividerStyle]}>
            <View className="flex-1 items-center justify-center">
              <View className="absolute inset-y-0 w-0.5 bg-accent" />
              <View className="size-10 items-center justify-center rounded-full border-2 border-accent bg-background">
                <Icon icon={ChevronsLeftRight} tone="accent" />
              </View>
            </View>
          </Animated.View>
          <View className="absolute inset-x-2.5 bottom-2.5 flex-row justify-between">
            <PhotoCaption photo={before} />
            <PhotoCaption photo={after} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
