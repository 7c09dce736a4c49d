import { getYear, type LocalDate } from './dates';
import type { Range } from './numbers';

export const LOCALES = ['en', 'fr'] as const;
export type Locale = (typeof LOCALES)[number];

export const SEXES = ['f', 'm'] as const;
export type Sex = (typeof SEXES)[number];

export const FOCUSES = ['mass', 'definition', 'skills', 'mobility'] as const;
export type Focus = (typeof FOCUSES)[number];

export const HORIZON_MONTHS = [3, 6, 9, 12] as const;
export type HorizonMonths = (typeof HORIZON_MONTHS)[number];

export const WEEKS_BY_HORIZON: Record<HorizonMonths, number> = { 3: 13, 6: 26, 9: 39, 12: 52 };

export const AGE_RANGE: Range = { min: 16, max: 80 };
export const HEIGHT_CM_RANGE: Range = { min: 120, max: 230 };
export const WEIGHT_KG_RANGE: Range = { min: 30, max: 250 };
export const WAIST_CM_RANGE: Range = { min: 40, max: 250 };
export const REPS_RANGE: Range = { min: 0, max: 200 };

export const UNDERWEIGHT_BMI = 18.5;

export function calculateAge(birthYear: number, today: LocalDate): number {
  return getYear(today) - birthYear;
}

export function calculateBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}
