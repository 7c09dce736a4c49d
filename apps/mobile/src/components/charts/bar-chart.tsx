import { useState, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { colors, type ColorName } from '@/theme';

import { Axes, TargetLine } from './axes';
import { ChartSurface, type ChartSelection } from './chart-surface';
import { createValueAxis } from './geometry';

const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;
const MIN_VALUE_SPAN = 4;

interface Bar {
  /** null, for missing data, draws a neutral stub. */
  value: number | null;
  /** Shown under the bar. */
  label?: string;
  color?: ColorName;
}

interface BarChartProps {
  /** What a screen reader says instead of the drawing. */
  summary: string;
  bars: readonly Bar[];
  /** A goal or an average, drawn as a dashed line. */
  target?: number;
  formatValue: (value: number) => string;
  selection?: ChartSelection;
  color?: ColorName;
  height?: number;
}

export function BarChart({
  summary,
  bars,
  target,
  formatValue,
  selection,
  color = 'accent',
  height = 150,
}: BarChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const values = [0, target ?? 0, ...bars.map(({ value }) => value ?? 0)];
  const valueAxis = createValueAxis({ values, minSpan: MIN_VALUE_SPAN, height, formatValue });
  const baseline = valueAxis.scale(0);
  const slotWidth = Math.max(0, width - valueAxis.width) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const getCenter = (index: number) => valueAxis.width + slotWidth * (index + 0.5);
  const selectedIndex = selection?.index ?? null;

  return (
    <ChartSurface
      width={width}
      height={height}
      onWidthChange={setWidth}
      summary={summary}
      positions={bars.map((_, index) => getCenter(index))}
      selection={selection}
    >
      <Axes
        width={width}
        height={height}
        valueAxis={valueAxis}
        xLabels={bars.flatMap(({ label }, index) =>
          label ? [{ position: getCenter(index), text: label }] : [],
        )}
      />
      {bars.map((bar, index) => {
        const barHeight = Math.max(MIN_BAR_HEIGHT, baseline - valueAxis.scale(bar.value ?? 0));
        return (
          <Rect
            key={index}
            x={getCenter(index) - barWidth / 2}
            y={baseline - barHeight}
            width={barWidth}
            height={barHeight}
            rx={Math.min(4, barWidth / 3)}
            fill={colors[bar.value === null ? 'outline' : (bar.color ?? color)]}
            fillOpacity={selectedIndex === null || selectedIndex === index ? 1 : 0.45}
          />
        );
      })}
      {target !== undefined && (
        <TargetLine left={valueAxis.width} right={width} y={valueAxis.scale(target)} />
      )}
    </ChartSurface>
  );
}
