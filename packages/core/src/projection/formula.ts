import { HORIZON_MONTHS, roundTo, WEEKS_BY_HORIZON, type Focus, type HorizonMonths } from '../basics';
import { BODY_FAT_MARGIN, calculateLeanMass, clampBodyFat, estimateBodyFat } from './body-fat';
import type { HorizonRanges, ProjectionEstimate, ProjectionInput } from './types';
import { projectWeightRange } from './weight';

/** The muscle that four weekly sessions add in the long run, as a share of the starting lean mass. */
const MUSCLE_POTENTIAL: Record<Focus, number> = {
  mass: 0.07,
  definition: 0.045,
  skills: 0.05,
  mobility: 0.015,
};
const MUSCLE_TIME_CONSTANT_WEEKS = 30;
/** Forbes: the lean share of a weight change is this constant divided by itself plus the fat mass. */
const FORBES_CONSTANT_KG = 10.4;
const ROUNDING_TOLERANCE = 1e-6;

/** The numeric formula. vectors.json pins it to the server's implementation. */
export function calculateProjection(input: ProjectionInput): ProjectionEstimate {
  const startBodyFat = estimateBodyFat(input);
  return {
    startBodyFatLow: roundTo(startBodyFat - BODY_FAT_MARGIN, 1),
    startBodyFatHigh: roundTo(startBodyFat + BODY_FAT_MARGIN, 1),
    horizons: HORIZON_MONTHS.map((months) => projectRanges(input, startBodyFat, months)),
  };
}

function projectRanges(input: ProjectionInput, startBodyFat: number, months: HorizonMonths): HorizonRanges {
  const weekCount = WEEKS_BY_HORIZON[months];
  const weightRange = projectWeightRange(input, weekCount);
  const weightKg = (weightRange.min + weightRange.max) / 2;
  const fatKg = projectFatMass(input, startBodyFat, weightKg, weekCount);
  const bodyFat = clampBodyFat((100 * fatKg) / weightKg, input.sex);
  const bodyFatLow = roundTo(bodyFat - BODY_FAT_MARGIN, 1);
  const bodyFatHigh = roundTo(bodyFat + BODY_FAT_MARGIN, 1);
  return {
    months,
    // Rounded inwards, so that rounding never crosses a cap, the floor or the target.
    weightKgLow: Math.ceil(weightRange.min * 10 - ROUNDING_TOLERANCE) / 10,
    weightKgHigh: Math.floor(weightRange.max * 10 + ROUNDING_TOLERANCE) / 10,
    bodyFatLow,
    bodyFatHigh,
    leanMassKgLow: roundTo(calculateLeanMass(weightKg, bodyFatHigh), 1),
    leanMassKgHigh: roundTo(calculateLeanMass(weightKg, bodyFatLow), 1),
  };
}

/** Training adds muscle. The rest of the weight change splits into fat and lean mass, week by week. */
function projectFatMass(
  input: ProjectionInput,
  startBodyFat: number,
  endWeightKg: number,
  weekCount: number,
): number {
  let fatKg = (input.weightKg * startBodyFat) / 100;
  const trainingFactor = Math.sqrt(input.sessionsPerWeek / 4);
  const potentialKg = (input.weightKg - fatKg) * MUSCLE_POTENTIAL[input.focus] * trainingFactor;
  const muscleKg = potentialKg * (1 - Math.exp(-weekCount / MUSCLE_TIME_CONSTANT_WEEKS));
  const weeklyChangeKg = (endWeightKg - input.weightKg - muscleKg) / weekCount;
  for (let week = 0; week < weekCount; week++) {
    fatKg += (weeklyChangeKg * fatKg) / (FORBES_CONSTANT_KG + fatKg);
  }
  return fatKg;
}
