import dayjs from 'dayjs';

import { addDays, DAYS_PER_WEEK, type LocalDate } from '../basics';
import type { LocalTime } from './reminder-time';

/** iOS drops pending notifications beyond 64. The app stays within 50, one of which is the rest timer's. */
const MAX_REMINDER_COUNT = 49;

export interface Reminder {
  kind: 'training' | 'checkIn';
  date: LocalDate;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export interface ReminderRequest {
  nowMs: number;
  reminderTime: LocalTime;
  /** The training days that have no session yet. */
  trainingDates: readonly LocalDate[];
  /** Null when the trainee cannot check in. An overdue check-in is reminded again each week. */
  checkInDueDate: LocalDate | null;
  /** No reminder falls after this date. */
  lastDate: LocalDate;
}

function listWeeklyDates(firstDate: LocalDate, lastDate: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, DAYS_PER_WEEK)) dates.push(date);
  return dates;
}

/** The nearest future reminders, earliest first. Each is at reminderTime in the phone's current time zone. */
export function planReminders(request: ReminderRequest): Reminder[] {
  const { nowMs, reminderTime, trainingDates, checkInDueDate, lastDate } = request;
  const checkInDates = checkInDueDate ? listWeeklyDates(checkInDueDate, lastDate) : [];
  const createReminder = (kind: Reminder['kind'], date: LocalDate): Reminder => ({
    kind,
    date,
    timestamp: dayjs(`${date}T${reminderTime}`).valueOf(),
  });

  return [
    ...trainingDates.map((date) => createReminder('training', date)),
    ...checkInDates.map((date) => createReminder('checkIn', date)),
  ]
    .filter(({ date, timestamp }) => timestamp > nowMs && date <= lastDate)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
}
