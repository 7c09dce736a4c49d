import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { useState, type ReactNode } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import { colors, type ColorName } from '@/theme';

import { Axes, TargetLine } from './axes';
import { ChartSurface, type ChartSelection } from './chart-surface';
import { createValueAxis, X_AXIS_HEIGHT } from './geometry';

// Above this count, markers would merge into a thick line.
const MAX_MARKER_COUNT = 20;
const PLOT_INSET = 8;
const MIN_VALUE_SPAN = 4;

interface LinePoint {
  x: number;
  value: number;
}

interface BandPoint {
  x: number;
  min: number;
  max: number;
}

interface LineChartProps {
  /** What a screen reader says instead of the drawing. */
  summary: string;
  /** In ascending order of x, with values in the displayed unit. */
  points: readonly LinePoint[];
  /** A shaded range behind the line. */
  band?: readonly BandPoint[];
  /** Drawn as a dashed line. */
  target?: number;
  xDomain: readonly [number, number];
  xTicks: readonly { x: number; label: string }[];
  formatValue: (value: number) => string;
  selection?: ChartSelection;
  color?: ColorName;
  height?: number;
}

export function LineChart({
  summary,
  points,
  band = [],
  target,
  xDomain,
  xTicks,
  formatValue,
  selection,
  color = 'accent',
  height = 190,
}: LineChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const values = [
    ...points.map(({ value }) => value),
    ...band.flatMap(({ min, max }) => [min, max]),
    ...(target === undefined ? [] : [target]),
  ];
  const valueAxis = createValueAxis({ values, minSpan: MIN_VALUE_SPAN, height, formatValue });
  const getY = valueAxis.scale;
  const getX = scaleLinear(xDomain, [valueAxis.width + PLOT_INSET, width - PLOT_INSET]);
  const linePath = line<LinePoint>(
    ({ x }) => getX(x),
    ({ value }) => getY(value),
  ).curve(curveMonotoneX)(points);
  const bandPath = area<BandPoint>(
    ({ x }) => getX(x),
    ({ min }) => getY(min),
    ({ max }) => getY(max),
  ).curve(curveMonotoneX)(band);
  const selectedPoint = selection?.index == null ? undefined : points[selection.index];
  const markedPoints = points.length <= MAX_MARKER_COUNT ? points : points.slice(-1);

  return (
    <ChartSurface
      width={width}
      height={height}
      onWidthChange={setWidth}
      summary={summary}
      positions={points.map(({ x }) => getX(x))}
      selection={selection}
    >
      <Axes
        width={width}
        height={height}
        valueAxis={valueAxis}
        xLabels={xTicks.map(({ x, label }) => ({ position: getX(x), text: label }))}
      />
      {bandPath && <Path d={bandPath} fill={colors[color]} fillOpacity={0.16} />}
      {target !== undefined && <TargetLine left={valueAxis.width} right={width} y={getY(target)} />}
      {linePath && (
        <Path d={linePath} fill="none" stroke={colors[color]} strokeWidth={2.5} strokeLinecap="round" />
      )}
      {markedPoints.map(({ x, value }, index) => (
        <Circle key={index} cx={getX(x)} cy={getY(value)} r={3.25} fill={colors[color]} />
      ))}
      {selectedPoint && (
        <G>
          <Line
            x1={getX(selectedPoint.x)}
            x2={getX(selectedPoint.x)}
            y1={getY(selectedPoint.value)}
            y2={height - X_AXIS_HEIGHT}
            stroke={colors.outline}
          />
          <Circle
            cx={getX(selectedPoint.x)}
            cy={getY(selectedPoint.value)}
            r={5.5}
            fill={colors.card}
            stroke={colors[color]}
            strokeWidth={2.5}
          />
        </G>
      )}
    </ChartSurface>
  );
}
