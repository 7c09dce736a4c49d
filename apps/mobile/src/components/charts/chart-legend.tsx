import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { colors } from '@/theme';

import { TargetLine } from './axes';

const SWATCHES = {
  line: <Line x1={1} x2={13} y1={5} y2={5} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />,
  band: <Rect width={14} height={10} rx={2} fill={colors.accent} fillOpacity={0.25} />,
  target: <TargetLine left={0} right={14} y={5} />,
};

/** Hidden from screen readers, which get the chart's summary. */
export function ChartLegend({
  items,
}: {
  items: readonly { mark: keyof typeof SWATCHES; label: string }[];
}): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({ mark, label }) => (
        <View key={mark} className="flex-row items-center gap-1.5">
          <Svg width={14} height={10}>
            {SWATCHES[mark]}
          </Svg>
          <Text variant="hint">{label}</Text>
        </View>
      ))}
    </View>
  );
}
