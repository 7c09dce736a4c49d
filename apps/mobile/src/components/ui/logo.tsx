import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';
import logoPaths from '@/theme/logo-paths.json';

/** The letter A around a plumb line. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={logoPaths.frame} fill={colors.foreground} />
      <Path d={logoPaths.plumb} fill={colors.accent} />
    </Svg>
  );
}
