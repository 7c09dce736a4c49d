import {
  addDays,
  clamp,
  countDaysBetween,
  DAYS_PER_WEEK,
  roundTo,
  WEEKS_BY_HORIZON,
  type LocalDate,
  type Range,
} from '../basics';
import type { HorizonRanges } from '../projection';
import { MIN_RANGE_WIDTH, TARGET_TOLERANCE_KG } from '../projection/weight';
import type { DatedWeight } from './check-ins';

export interface WeightProjection {
  start: DatedWeight;
  /** In ascending order of months. */
  horizons: readonly Pick<HorizonRanges, 'months' | 'weightKgLow' | 'weightKgHigh'>[];
}

export interface DatedRange extends Range {
  date: LocalDate;
}

/** `above` and `below` apply to a projection that holds the weight, where neither side is ahead. */
export type WeightTrendStatus = 'reached' | 'onTrack' | 'ahead' | 'behind' | 'above' | 'below';

export interface WeightTrend {
  status: WeightTrendStatus;
  /** The projected range on the date of the assessed weight. */
  rangeKg: Range;
}

function listBandVertices({ start, horizons }: WeightProjection): [DatedRange, ...DatedRange[]] {
  const marginKg = (start.weightKg * MIN_RANGE_WIDTH) / 2;
  return [
    { date: start.date, min: start.weightKg - marginKg, max: start.weightKg + marginKg },
    ...horizons.map(({ months, weightKgLow, weightKgHigh }) => ({
      date: addDays(start.date, WEEKS_BY_HORIZON[months] * DAYS_PER_WEEK),
      min: weightKgLow,
      max: weightKgHigh,
    })),
  ];
}

/** Linear between horizons, and constant before the start and after the last horizon. */
export function getProjectedRange(projection: WeightProjection, date: LocalDate): Range {
  const vertices = listBandVertices(projection);
  const previous = vertices.filter((vertex) => vertex.date <= date).at(-1) ?? vertices[0];
  const next = vertices.find((vertex) => vertex.date >= date) ?? previous;
  const fraction =
    next === previous
      ? 0
      : countDaysBetween(previous.date, date) / countDaysBetween(previous.date, next.date);
  return {
    min: roundTo(previous.min + (next.min - previous.min) * fraction, 1),
    max: roundTo(previous.max + (next.max - previous.max) * fraction, 1),
  };
}

/** The vertices of the projected range between two dates, for drawing. Empty if the projection starts later. */
export function listProjectedRanges(
  projection: WeightProjection,
  startDate: LocalDate,
  endDate: LocalDate,
): DatedRange[] {
  const firstDate = startDate > projection.start.date ? startDate : projection.start.date;
  if (firstDate >= endDate) return [];
  const innerDates = listBandVertices(projection)
    .map(({ date }) => date)
    .filter((date) => date > firstDate && date < endDate);
  return [firstDate, ...innerDates, endDate].map((date) => ({
    date,
    ...getProjectedRange(projection, date),
  }));
}

/** -1 for a loss, 1 for a gain and 0 for a change within the tolerance. */
function getChangeDirection(changeKg: number): number {
  return Math.abs(changeKg) < TARGET_TOLERANCE_KG ? 0 : Math.sign(changeKg);
}

/** True at the target, and past it in the direction of the change from startKg. */
function hasReachedTarget(startKg: number, currentKg: number, targetKg: number): boolean {
  const remainingDirection = getChangeDirection(targetKg - currentKg);
  return remainingDirection === 0 || remainingDirection === -getChangeDirection(targetKg - startKg);
}

function getTrendStatus(
  projection: WeightProjection,
  current: DatedWeight,
  targetKg: number,
): WeightTrendStatus {
  const { start, horizons } = projection;
  const hasTargetChange = getChangeDirection(targetKg - start.weightKg) !== 0;
  if (hasTargetChange && hasReachedTarget(start.weightKg, current.weightKg, targetKg)) return 'reached';

  const { min, max } = getProjectedRange(projection, current.date);
  const weightKg = roundTo(current.weightKg, 1);
  if (weightKg >= min && weightKg <= max) return 'onTrack';

  const lastHorizon = horizons.at(-1);
  const endKg = lastHorizon ? (lastHorizon.weightKgLow + lastHorizon.weightKgHigh) / 2 : start.weightKg;
  const projectedDirection = getChangeDirection(endKg - start.weightKg);
  const deviationDirection = weightKg > max ? 1 : -1;
  if (projectedDirection === 0) return deviationDirection > 0 ? 'above' : 'below';
  return deviationDirection === projectedDirection ? 'ahead' : 'behind';
}

export function assessWeightTrend(
  projection: WeightProjection,
  current: DatedWeight,
  targetKg: number,
): WeightTrend {
  return {
    status: getTrendStatus(projection, current, targetKg),
    rangeKg: getProjectedRange(projection, current.date),
  };
}

interface TargetWeights {
  dayOneKg: number;
  projectionStartKg: number;
  currentKg: number;
  targetKg: number;
}

/** From 0 to 1. It counts from day one, or from the projection's start when the target has since changed direction. */
export function calculateTargetProgress({
  dayOneKg,
  projectionStartKg,
  currentKg,
  targetKg,
}: TargetWeights): number {
  const isReversed =
    getChangeDirection(targetKg - projectionStartKg) === -getChangeDirection(targetKg - dayOneKg);
  const startKg = isReversed || targetKg === dayOneKg ? projectionStartKg : dayOneKg;
  if (hasReachedTarget(startKg, currentKg, targetKg)) return 1;
  if (getChangeDirection(targetKg - startKg) === 0) return 0;
  return clamp((currentKg - startKg) / (targetKg - startKg), { min: 0, max: 1 });
}
