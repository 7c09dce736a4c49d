import type { EntitlementStatus, LocalDate } from '@aplomb/core';
import type { Plan, PlanDay, SessionTemplate } from '@/db/schema/plans';
import type { DaySummary } from '@/features/training/day-summaries';
import type { SessionSummary } from '@/features/training/session-summaries';

export type TrainingDay = PlanDay & { template: SessionTemplate };

export type HomeState =
  | { name: 'inProgress'; session: SessionSummary }
  | { name: 'free' | 'expired' | 'finished' }
  | { name: 'training' | 'notStarted'; day: TrainingDay }
  | { name: 'done'; session: SessionSummary }
  | { name: 'partial'; session: SessionSummary; day: TrainingDay }
  | { name: 'rest' };

interface HomeInput {
  today: LocalDate;
  accessStatus: EntitlementStatus;
  plan: Pick<Plan, 'startDate' | 'endDate'>;
  /** The days around today, in date order. */
  days: readonly DaySummary[];
  sessionInProgress: SessionSummary | null;
}

export function toTrainingDay(day: DaySummary | undefined): TrainingDay | null {
  const planDay = day?.planDay;
  return planDay?.template ? { ...planDay, template: planDay.template } : null;
}

export function findNextTrainingDay(days: readonly DaySummary[], today: LocalDate): TrainingDay | null {
  return toTrainingDay(days.find((day) => day.date > today && toTrainingDay(day)));
}

export function getHomeState({ today, accessStatus, plan, days, sessionInProgress }: HomeInput): HomeState {
  if (sessionInProgress) return { name: 'inProgress', session: sessionInProgress };
  if (accessStatus === 'free' || accessStatus === 'expired') return { name: accessStatus };
  if (today > plan.endDate) return { name: 'finished' };

  const summary = days.find(({ date }) => date === today);
  const day = toTrainingDay(summary);
  if (summary?.session && summary.status === 'done') return { name: 'done', session: summary.session };
  if (summary?.session && day && summary.status === 'partial')
    return { name: 'partial', session: summary.session, day };
  if (day) return { name: 'training', day };

  const nextDay = findNextTrainingDay(days, today);
  return today < plan.startDate && nextDay ? { name: 'notStarted', day: nextDay } : { name: 'rest' };
}
