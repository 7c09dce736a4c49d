import dayjs from 'dayjs';

import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart, listDates, type LocalDate } from '../basics';

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** The day of the month is clamped to the length of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return addDays(addMonths(getMonthStart(date), 1), -1);
}

/** The Monday-first weeks that cover the month of date, including the days of the adjacent months. */
export function listMonthWeeks(date: LocalDate): LocalDate[][] {
  const firstMonday = getWeekStart(getMonthStart(date));
  const weekCount = countDaysBetween(firstMonday, getWeekStart(getMonthEnd(date))) / DAYS_PER_WEEK + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listDates(addDays(firstMonday, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );
}
