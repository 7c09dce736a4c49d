import type { ReactNode } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '@/theme';

import { fitLabels, LABEL_FONT_SIZE, type AxisLabel, type ValueAxis } from './geometry';

const LABEL_STYLE = { fontFamily: fonts.mono, fontSize: LABEL_FONT_SIZE, fill: colors.muted };

interface AxesProps {
  width: number;
  height: number;
  valueAxis: ValueAxis;
  xLabels: readonly AxisLabel[];
}

export function Axes({ width, height, valueAxis, xLabels }: AxesProps): ReactNode {
  return (
    <G>
      {valueAxis.labels.map(({ position, text }) => (
        <G key={position}>
          <Line x1={valueAxis.width} x2={width} y1={position} y2={position} stroke={colors.rule} />
          <SvgText x={0} y={position + 4} {...LABEL_STYLE}>
            {text}
          </SvgText>
        </G>
      ))}
      {fitLabels(xLabels, width).map(({ position, text }) => (
        <SvgText key={position} x={position} y={height - 4} textAnchor="middle" {...LABEL_STYLE}>
          {text}
        </SvgText>
      ))}
    </G>
  );
}

export function TargetLine({ left, right, y }: { left: number; right: number; y: number }): ReactNode {
  return <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.foreground} strokeDasharray={[4, 5]} />;
}
