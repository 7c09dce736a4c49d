import { sumBy, type LocalDate } from '../basics';
import { getDayStatus, isFinishedSession, type DayStatus, type TrainingDay } from './day-status';
import { calculateSessionXp } from './xp';

export interface TrainingTotals {
  totalXp: number;
  streak: number;
  bestStreak: number;
  /** Finished sessions, partial and extra ones included. */
  sessionCount: number;
}

export const EMPTY_TRAINING_TOTALS: TrainingTotals = {
  totalXp: 0,
  streak: 0,
  bestStreak: 0,
  sessionCount: 0,
};

function advanceStreak(streak: number, status: DayStatus): number {
  if (status === 'done') return streak + 1;
  return status === 'partial' || status === 'missed' ? 0 : streak;
}

export function addDayToTotals(totals: TrainingTotals, day: TrainingDay, today: LocalDate): TrainingTotals {
  const finishedSessions = day.sessions.filter(isFinishedSession);
  const streak = advanceStreak(totals.streak, getDayStatus(day, today));
  return {
    totalXp: totals.totalXp + sumBy(finishedSessions, calculateSessionXp),
    streak,
    bestStreak: Math.max(totals.bestStreak, streak),
    sessionCount: totals.sessionCount + finishedSessions.length,
  };
}

/** days must be in date order, and later than every day counted in initialTotals. */
export function calculateTrainingTotals(
  days: readonly TrainingDay[],
  today: LocalDate,
  initialTotals = EMPTY_TRAINING_TOTALS,
): TrainingTotals {
  return days.reduce((totals, day) => addDayToTotals(totals, day, today), initialTotals);
}
