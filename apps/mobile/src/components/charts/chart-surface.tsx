import { clamp } from '@aplomb/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { playHaptic } from '@/components/ui/haptics';

import { findNearestIndex } from './geometry';

const DRAG_THRESHOLD = 10;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartSelection {
  /** The index of the selected point or bar, or null. */
  index: number | null;
  /** The selected value in words, for screen readers. */
  description?: string;
  onSelect: (index: number) => void;
}

interface ChartSurfaceProps {
  width: number;
  height: number;
  onWidthChange: (width: number) => void;
  summary: string;
  /** The x of each selectable point or bar, in dp. */
  positions: readonly number[];
  selection?: ChartSelection;
  children: ReactNode;
}

/** The canvas of a chart. A tap, a horizontal drag or a screen reader's swipe moves the selection. */
export function ChartSurface(props: ChartSurfaceProps): ReactNode {
  const { width, height, onWidthChange, summary, positions, selection, children } = props;
  const isSelectable = selection !== undefined && positions.length > 0;
  const lastIndex = positions.length - 1;
  const currentIndex = selection?.index ?? lastIndex;

  function selectAt({ x }: { x: number }): void {
    const index = findNearestIndex(positions, x);
    if (index === selection?.index) return;
    playHaptic('selection');
    selection?.onSelect(index);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .enabled(isSelectable)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectAt),
    Gesture.Tap().enabled(isSelectable).runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectAt),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // The `slider` role does not give the adjustable trait on iOS.
        accessibilityRole={isSelectable ? 'adjustable' : 'image'}
        aria-label={summary}
        {...(isSelectable && {
          'aria-valuemin': 0,
          'aria-valuemax': lastIndex,
          'aria-valuenow': currentIndex,
          'aria-valuetext': selection.description,
          accessibilityActions: ADJUST_ACTIONS,
        })}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? 1 : -1;
          selection?.onSelect(clamp(currentIndex + step, { min: 0, max: lastIndex }));
        }}
        onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {children}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
