import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '@/theme';

const PIECE_COUNT = 24;
const PIECE_COLORS = [colors.accent, colors.foreground, colors.accent, colors.warning, colors.info];
// Multiples of the golden ratio spread evenly over 0..1, so the pieces need no random numbers.
const GOLDEN_RATIO = 1.618034;

function Piece({ index }: { index: number }): ReactNode {
  const { width, height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const spread = (index * GOLDEN_RATIO) % 1;
  const variation = (index * Math.SQRT2) % 1;

  useEffect(() => {
    const fall = withTiming(1, { duration: 2000 + variation * 1500, easing: Easing.in(Easing.sin) });
    progress.set(withDelay(index * 25, fall));
  }, [progress, index, variation]);

  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [
      { translateX: spread * width + Math.sin(progress.get() * 8 + index) * 18 },
      { translateY: -20 + progress.get() * height * 0.8 },
      { rotate: `${progress.get() * (variation - 0.5) * 1400}deg` },
    ],
  }));
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return (
    <Animated.View
      style={[{ position: 'absolute', width: 7, height: 12, borderRadius: 2, backgroundColor }, style]}
    />
  );
}

export function Confetti(): ReactNode {
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden pointerEvents="none" className="overflow-hidden" style={StyleSheet.absoluteFill}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} />
      ))}
    </View>
  );
}
