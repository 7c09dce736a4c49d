import type { Focus, HorizonMonths, Sex } from '../basics';

export interface ProjectionInput {
  sex: Sex;
  age: number;
  heightCm: number;
  weightKg: number;
  targetWeightKg: number;
  focus: Focus;
  sessionsPerWeek: number;
  waistCm?: number | null;
}

/** Body fat is in percent. */
export interface HorizonRanges {
  months: HorizonMonths;
  weightKgLow: number;
  weightKgHigh: number;
  bodyFatLow: number;
  bodyFatHigh: number;
  leanMassKgLow: number;
  leanMassKgHigh: number;
}

export interface ProjectionEstimate {
  startBodyFatLow: number;
  startBodyFatHigh: number;
  /** One entry for each of 3, 6, 9 and 12 months, in that order. */
  horizons: HorizonRanges[];
}
