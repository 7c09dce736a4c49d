import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors, type ColorName } from '@/theme';
import { useAnimatedFraction } from './use-animated-fraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingProps<Fraction> {
  fraction: Fraction;
  size: number;
  strokeWidth: number;
  tone?: ColorName;
  /** Centred inside the ring. */
  children?: ReactNode;
}

/** Follows a shared value on the UI thread, for timers. */
export function AnimatedRing({
  fraction,
  size,
  strokeWidth,
  tone = 'accent',
  children,
}: RingProps<SharedValue<number>>): ReactNode {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
    // A round cap would draw a dot at zero length.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.rule} />
          <AnimatedCircle
            {...circle}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function Ring({ fraction, ...props }: RingProps<number>): ReactNode {
  const animatedFraction = useAnimatedFraction(fraction, 900);
  return <AnimatedRing fraction={animatedFraction} {...props} />;
}
