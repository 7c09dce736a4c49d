import { scaleLinear, type ScaleLinear } from 'd3-scale';

export const LABEL_FONT_SIZE = 11;
export const X_AXIS_HEIGHT = 22;

// The advance of every glyph of the monospaced label font is 0.6 em.
const LABEL_CHARACTER_WIDTH = LABEL_FONT_SIZE * 0.6;
const LABEL_GAP = 8;
const PLOT_TOP = 12;
const VALUE_TICK_COUNT = 4;

export type Scale = ScaleLinear<number, number>;

export interface AxisLabel {
  /** In dp from the left or top edge of the chart. */
  position: number;
  text: string;
}

export interface ValueAxis {
  scale: Scale;
  labels: AxisLabel[];
  /** The width that the labels take at the left of the plot. */
  width: number;
}

interface ValueAxisOptions {
  values: readonly number[];
  /** The smallest span of the axis. It keeps one point, or a flat series, from filling the chart. */
  minSpan: number;
  height: number;
  formatValue: (value: number) => string;
}

function measureLabel(text: string): number {
  return text.length * LABEL_CHARACTER_WIDTH;
}

/** A vertical axis with round ticks that covers values. */
export function createValueAxis({ values, minSpan, height, formatValue }: ValueAxisOptions): ValueAxis {
  const min = values.length > 0 ? Math.min(...values) : 0;
  const max = values.length > 0 ? Math.max(...values) : 0;
  const span = Math.max(minSpan, max - min);
  const lowerBound = Math.max(0, (min + max - span) / 2);
  const scale = scaleLinear([lowerBound, lowerBound + span], [height - X_AXIS_HEIGHT, PLOT_TOP]).nice(
    VALUE_TICK_COUNT,
  );
  const labels = scale
    .ticks(VALUE_TICK_COUNT)
    .map((tick) => ({ position: scale(tick), text: formatValue(tick) }));
  return { scale, labels, width: Math.max(...labels.map(({ text }) => measureLabel(text))) + LABEL_GAP };
}

/** Moves centered labels inside the chart, and drops those that would overlap. The last one always stays. */
export function fitLabels(labels: readonly AxisLabel[], chartWidth: number): AxisLabel[] {
  const fittedLabels: AxisLabel[] = [];
  let freeRightEdge = chartWidth;
  for (const { position, text } of [...labels].reverse()) {
    const halfWidth = measureLabel(text) / 2;
    const center = Math.min(Math.max(position, halfWidth), chartWidth - halfWidth);
    if (center + halfWidth > freeRightEdge) continue;
    fittedLabels.unshift({ position: center, text });
    freeRightEdge = center - halfWidth - LABEL_GAP;
  }
  return fittedLabels;
}

/** -1 when positions is empty. */
export function findNearestIndex(positions: readonly number[], position: number): number {
  const distances = positions.map((candidate) => Math.abs(candidate - position));
  return distances.indexOf(Math.min(...distances));
}
