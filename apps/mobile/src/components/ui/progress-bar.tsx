import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, type ColorName } from '@/theme';
import { mergeClasses } from './merge-classes';
import { useAnimatedFraction } from './use-animated-fraction';

interface ProgressBarProps {
  label: string;
  fraction: number;
  tone?: ColorName;
  className?: string;
}

export function ProgressBar({ label, fraction, tone = 'accent', className }: ProgressBarProps): ReactNode {
  const animatedFraction = useAnimatedFraction(fraction, 500);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(fraction || 0, 1) * 100)}
      className={mergeClasses('h-1 overflow-hidden rounded-full bg-rule', className)}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 999, backgroundColor: colors[tone] }, fillStyle]}
      />
    </View>
  );
}
