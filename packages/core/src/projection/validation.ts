import * as v from 'valibot';

import { HORIZON_MONTHS, WEEKS_BY_HORIZON, type Range } from '../basics';
import { BODY_FAT_LIMITS, BODY_FAT_MARGIN, calculateLeanMass } from './body-fat';
import type { HorizonRanges, ProjectionEstimate, ProjectionInput } from './types';
import { calculateFloorWeight, MAX_WEEKLY_GAIN, MAX_WEEKLY_LOSS } from './weight';

/** Ranges arrive rounded to one decimal. */
const ROUNDING_ERROR = 0.11;

const EstimateSchema = v.object({
  startBodyFatLow: v.number(),
  startBodyFatHigh: v.number(),
  horizons: v.pipe(
    v.array(
      v.object({
        months: v.picklist(HORIZON_MONTHS),
        weightKgLow: v.number(),
        weightKgHigh: v.number(),
        bodyFatLow: v.number(),
        bodyFatHigh: v.number(),
        leanMassKgLow: v.number(),
        leanMassKgHigh: v.number(),
      }),
    ),
    v.length(HORIZON_MONTHS.length),
    v.checkItems(({ months }, index) => months === HORIZON_MONTHS[index]),
  ),
});

/** Returns null when output does not match the schema, or leaves the bounds that input allows. */
export function parseProjectionEstimate(output: unknown, input: ProjectionInput): ProjectionEstimate | null {
  const result = v.safeParse(EstimateSchema, output);
  if (!result.success) return null;

  const { startBodyFatLow, startBodyFatHigh, horizons } = result.output;
  const isValid =
    isRangeWithin(startBodyFatLow, startBodyFatHigh, BODY_FAT_LIMITS[input.sex]) &&
    Math.abs(startBodyFatHigh - startBodyFatLow - 2 * BODY_FAT_MARGIN) <= ROUNDING_ERROR &&
    horizons.every((horizon) => isHorizonWithinBounds(horizon, input));
  return isValid ? result.output : null;
}

function isHorizonWithinBounds(horizon: HorizonRanges, input: ProjectionInput): boolean {
  const weekCount = WEEKS_BY_HORIZON[horizon.months];
  const weightBounds = {
    min: Math.max(calculateFloorWeight(input), input.weightKg * (1 - MAX_WEEKLY_LOSS * weekCount)),
    max: input.weightKg * (1 + MAX_WEEKLY_GAIN) ** weekCount,
  };
  const leanMassBounds = {
    min: calculateLeanMass(horizon.weightKgLow, horizon.bodyFatHigh),
    max: calculateLeanMass(horizon.weightKgHigh, horizon.bodyFatLow),
  };
  return (
    isRangeWithin(horizon.weightKgLow, horizon.weightKgHigh, weightBounds) &&
    isRangeWithin(horizon.bodyFatLow, horizon.bodyFatHigh, BODY_FAT_LIMITS[input.sex]) &&
    isRangeWithin(horizon.leanMassKgLow, horizon.leanMassKgHigh, leanMassBounds)
  );
}

function isRangeWithin(low: number, high: number, { min, max }: Range): boolean {
  return low <= high && low >= min - ROUNDING_ERROR && high <= max + ROUNDING_ERROR;
}
