import { clamp } from '@aplomb/core';
import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Animates to fraction, limited to 0..1. Reanimated skips the animation when the system reduces motion. */
export function useAnimatedFraction(fraction: number, durationMs: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(
      withTiming(clamp(fraction || 0, { min: 0, max: 1 }), {
        duration: durationMs,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [animatedFraction, fraction, durationMs]);
  return animatedFraction;
}
