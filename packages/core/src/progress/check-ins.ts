import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../basics';

export const ENERGY_LEVELS = [1, 2, 3, 4, 5] as const;

const MAX_PLAUSIBLE_WEEKLY_CHANGE_RATIO = 0.05;

export interface DatedWeight {
  date: LocalDate;
  weightKg: number;
}

/** The first check-in is due 7 days after dayOneDate, when the start weight was entered. */
export function getCheckInDueDate(dayOneDate: LocalDate, lastCheckInDate: LocalDate | null): LocalDate {
  return addDays(lastCheckInDate ?? dayOneDate, DAYS_PER_WEEK);
}

/** True for a change of over 5% a week. Two weights less than a week apart count as one week apart. */
export function isImplausibleWeightChange(previous: DatedWeight, next: DatedWeight): boolean {
  const weekCount = Math.max(1, countDaysBetween(previous.date, next.date) / DAYS_PER_WEEK);
  const changeRatio = Math.abs(next.weightKg - previous.weightKg) / previous.weightKg;
  return changeRatio / weekCount > MAX_PLAUSIBLE_WEEKLY_CHANGE_RATIO;
}
