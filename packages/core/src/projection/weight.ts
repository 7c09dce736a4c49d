import { DAYS_PER_WEEK, UNDERWEIGHT_BMI, WEIGHT_KG_RANGE, type Range } from '../basics';
import { ADJUSTMENT_KCAL_BY_FOCUS, calculateActivityFactor, calculateBasalKcal } from '../nutrition/targets';
import type { ProjectionInput } from './types';

export const MAX_WEEKLY_LOSS = 0.0075;
export const MAX_WEEKLY_GAIN = 0.0025;
export const TARGET_TOLERANCE_KG = 0.5;
/** Day-to-day fluctuation, as a share of the starting weight. */
export const MIN_RANGE_WIDTH = 0.02;

const SURPLUS_KCAL = ADJUSTMENT_KCAL_BY_FOCUS.mass;
const DEFICIT_KCAL = -ADJUSTMENT_KCAL_BY_FOCUS.definition;
const KCAL_PER_KG = 7700;
/** The slow end of the range, as a share of the plan's full pace. */
const SLOW_PACE = 0.6;

/** The weight in kg that following the plan would give. server/aplomb/projections/weight.py is its counterpart. */
export function projectWeightRange(input: ProjectionInput, weekCount: number): Range {
  const startKg = input.weightKg;
  const floorKg = calculateFloorWeight(input);
  const minWidthKg = MIN_RANGE_WIDTH * startKg;
  const fastKg = projectWeight(input, weekCount);
  const slowKg = projectWeight(input, weekCount, SLOW_PACE);
  if (fastKg < startKg) return { min: fastKg, max: Math.max(slowKg, fastKg + minWidthKg) };
  if (fastKg > startKg) return { min: Math.max(floorKg, Math.min(slowKg, fastKg - minWidthKg)), max: fastKg };
  return { min: Math.max(floorKg, startKg - minWidthKg / 2), max: startKg + minWidthKg / 2 };
}

export function projectWeight(input: ProjectionInput, weekCount: number, pace = 1): number {
  const { weightKg: startKg, targetWeightKg: targetKg, focus } = input;
  if (Math.abs(targetKg - startKg) < TARGET_TOLERANCE_KG) return startKg;
  if (focus === 'mass') {
    const weeklyGainKg = Math.min((SURPLUS_KCAL * DAYS_PER_WEEK) / KCAL_PER_KG, MAX_WEEKLY_GAIN * startKg);
    const limitKg = targetKg > startKg ? targetKg : Infinity;
    return Math.min(limitKg, startKg + pace * weeklyGainKg * weekCount);
  }
  if (focus === 'definition') {
    let weightKg = startKg;
    for (let week = 0; week < weekCount; week++) weightKg -= pace * calculateWeeklyLoss(input, weightKg);
    return Math.max(weightKg, calculateFloorWeight(input), targetKg < startKg ? targetKg : 0);
  }
  return startKg;
}

/** The lower of the starting weight and the weight at the underweight BMI. */
export function calculateFloorWeight({ weightKg, heightCm }: ProjectionInput): number {
  return Math.min(weightKg, Math.max(WEIGHT_KG_RANGE.min, UNDERWEIGHT_BMI * (heightCm / 100) ** 2));
}

function calculateWeeklyLoss(input: ProjectionInput, weightKg: number): number {
  // The calorie target never goes under the basal rate, which limits a light person's deficit.
  const activityKcal =
    calculateBasalKcal({ ...input, weightKg }) * (calculateActivityFactor(input.sessionsPerWeek) - 1);
  const deficitKcal = Math.min(DEFICIT_KCAL, activityKcal);
  return Math.min((deficitKcal * DAYS_PER_WEEK) / KCAL_PER_KG, MAX_WEEKLY_LOSS * weightKg);
}
