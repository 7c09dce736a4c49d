import equations from '@aplomb/catalog/data/body-fat-equations.json';

import { calculateBmi, clamp, type Range, type Sex } from '../basics';
import type { ProjectionInput } from './types';

export const BODY_FAT_MARGIN = 3;
export const BODY_FAT_LIMITS: Record<Sex, Range> = { m: { min: 8, max: 65 }, f: { min: 16, max: 65 } };

// Inputs are clamped to what the data covers, so that an equation is never extrapolated.
const FITTED_BMI_RANGE: Range = { min: 14, max: 66 };
const FITTED_HEIGHT_CM_RANGE: Range = { min: 135, max: 205 };
const FITTED_WAIST_RATIO_RANGE: Range = { min: 0.35, max: 1 };
const REFERENCE_WAIST_RATIO = 0.5;

type BodyNumbers = Pick<ProjectionInput, 'sex' | 'age' | 'heightCm' | 'weightKg' | 'waistCm'>;

/** Body fat in percent, from the tape waist if known, else from the numbers alone. Only the server reads photos. */
export function estimateBodyFat({ sex, age, heightCm, weightKg, waistCm }: BodyNumbers): number {
  const bmiTerm = Math.log(clamp(calculateBmi(weightKg, heightCm), FITTED_BMI_RANGE) / 25);
  const heightTerm = Math.log(clamp(heightCm, FITTED_HEIGHT_CM_RANGE) / 170);
  const terms = [1, bmiTerm, bmiTerm ** 2, (age - 40) / 10, heightTerm];
  if (!waistCm) return clampBodyFat(evaluateEquation(equations[sex].numbers, terms), sex);

  const waistTerm = Math.log(clamp(waistCm / heightCm, FITTED_WAIST_RATIO_RANGE) / REFERENCE_WAIST_RATIO);
  return clampBodyFat(evaluateEquation(equations[sex].tape, [...terms, waistTerm]), sex);
}

export function calculateLeanMass(weightKg: number, bodyFat: number): number {
  return weightKg * (1 - bodyFat / 100);
}

/** Keeps the whole range around bodyFat inside the limits. */
export function clampBodyFat(bodyFat: number, sex: Sex): number {
  const { min, max } = BODY_FAT_LIMITS[sex];
  return clamp(bodyFat, { min: min + BODY_FAT_MARGIN, max: max - BODY_FAT_MARGIN });
}

function evaluateEquation(coefficients: number[], terms: number[]): number {
  return terms.reduce((total, term, index) => total + term * (coefficients[index] ?? 0), 0);
}
