import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** A pulsing block for each height, in dp, shaped like the content that is loading. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.8);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.3, { duration: 750 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[{ gap: 12 }, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} className="rounded-xl bg-rule" style={{ height }} />
      ))}
    </Animated.View>
  );
}
