import type { Measure } from '@aplomb/catalog';

import { isInRange, parseDecimal, REPS_RANGE, sumBy, type Range } from '../basics';

export const HOLD_SECONDS_RANGE: Range = { min: 0, max: 600 };

/** A target or a result. For a per-side exercise, value applies to each side. */
export interface Amount {
  measure: Measure;
  value: number;
}

export interface PrescriptionItem {
  exerciseId: string;
  /** In a circuit, the round count. */
  sets: number;
  targetReps?: number | null;
  targetSeconds?: number | null;
  restSec: number;
}

/** The part of a session template that the training rules read. */
export interface Prescription {
  format: 'sets' | 'circuit';
  items: PrescriptionItem[];
  warmUpItems: PrescriptionItem[];
}

export interface SetPosition {
  itemIndex: number;
  setIndex: number;
}

export interface SetResult {
  reps: number | null;
  seconds: number | null;
}

export interface LoggedSet extends SetPosition, SetResult {
  /** The exercise that was performed, which after a swap differs from the prescribed one. */
  exerciseId: string;
  swappedFrom: string | null;
  loggedAt: string;
}

export function countPlannedSets(prescription: Pick<Prescription, 'items'>): number {
  return sumBy(prescription.items, (item) => item.sets);
}

export function getItemTarget({ targetReps, targetSeconds }: PrescriptionItem): Amount {
  return getSetAmount({ reps: targetReps ?? null, seconds: targetSeconds ?? null });
}

export function getSetAmount({ reps, seconds }: SetResult): Amount {
  return reps === null ? { measure: 'seconds', value: seconds ?? 0 } : { measure: 'reps', value: reps };
}

export function toSetResult({ measure, value }: Amount): SetResult {
  return measure === 'reps' ? { reps: value, seconds: null } : { reps: null, seconds: value };
}

export function getMeasureRange(measure: Measure): Range {
  return measure === 'reps' ? REPS_RANGE : HOLD_SECONDS_RANGE;
}

export function isValidAmount({ measure, value }: Amount): boolean {
  return Number.isInteger(value) && isInRange(value, getMeasureRange(measure));
}

/** Returns null unless text is a whole number within the range of measure. */
export function parseAmountValue(text: string, measure: Measure): number | null {
  const value = parseDecimal(text);
  return value !== null && isValidAmount({ measure, value }) ? value : null;
}
