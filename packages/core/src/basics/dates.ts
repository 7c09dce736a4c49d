import dayjs from 'dayjs';

/** A calendar date in the phone's time zone, formatted as YYYY-MM-DD. Such strings sort chronologically. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

/** Weekday numbers (0 is Sunday) in calendar week order. */
export const WEEKDAYS_FROM_MONDAY: readonly number[] = [1, 2, 3, 4, 5, 6, 0];

const MILLISECONDS_PER_DAY = 86_400_000;

export function toLocalDate(instant: Date | number): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

// Date.parse reads a date-only string as UTC midnight, so this arithmetic is independent of daylight saving.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when endDate is before startDate. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** The Monday of the calendar week that contains date. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(date)));
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}
