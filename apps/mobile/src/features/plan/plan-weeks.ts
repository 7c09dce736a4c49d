import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '@aplomb/core';

import type { Plan, PlanDay, SessionTemplate } from '@/db/schema/plans';

type SessionItem = SessionTemplate['items'][number];

export interface PlanWeek {
  /** From 1, as the user sees it. */
  number: number;
  startDate: LocalDate;
  endDate: LocalDate;
}

export function getPlanWeek(plan: Pick<Plan, 'startDate'>, weekIndex: number): PlanWeek {
  const startDate = addDays(plan.startDate, weekIndex * DAYS_PER_WEEK);
  return { number: weekIndex + 1, startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** The first week before the plan starts, and the last week after it ends. */
export function getCurrentWeekIndex(plan: Pick<Plan, 'startDate' | 'weeks'>, today: LocalDate): number {
  const weekIndex = Math.floor(countDaysBetween(plan.startDate, today) / DAYS_PER_WEEK);
  return Math.min(Math.max(weekIndex, 0), plan.weeks - 1);
}

export function listItems(days: readonly Pick<PlanDay, 'template'>[]): SessionItem[] {
  return days.flatMap((day) => day.template?.items ?? []);
}

/** The first item of each exercise that days prescribe and previousDays do not. */
export function listNewItems(
  days: readonly Pick<PlanDay, 'template'>[],
  previousDays: readonly Pick<PlanDay, 'template'>[],
): SessionItem[] {
  const previousIds = new Set(listItems(previousDays).map((item) => item.exerciseId));
  const items = listItems(days).filter((item) => !previousIds.has(item.exerciseId));
  return items.filter((item) => item === items.find((other) => other.exerciseId === item.exerciseId));
}
