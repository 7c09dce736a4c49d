import type { LocalDate } from '../basics';
import { getSessionOutcome, type SetCounts } from './xp';

export type DayStatus = 'done' | 'partial' | 'missed' | 'pending' | 'rest';

export interface DaySession extends SetCounts {
  isExtra: boolean;
  /** Null while the session is in progress. */
  endedAt: string | null;
}

/** A date with its schedule and the sessions that started on it. */
export interface TrainingDay {
  date: LocalDate;
  isScheduled: boolean;
  sessions: readonly DaySession[];
}

export function getDayStatus({ date, isScheduled, sessions }: TrainingDay, today: LocalDate): DayStatus {
  const plannedSessions = sessions.filter((session) => !session.isExtra);
  const finishedSessions = plannedSessions.filter(isFinishedSession);

  if (finishedSessions.some((session) => getSessionOutcome(session) === 'done')) return 'done';
  // A session that runs past midnight keeps its day pending.
  if (plannedSessions.some((session) => session.endedAt === null)) return 'pending';
  if (finishedSessions.length > 0) return 'partial';
  if (!isScheduled) return 'rest';
  return date < today ? 'missed' : 'pending';
}

/** False also for a session that closed without a set, which counts for nothing. */
export function isFinishedSession(session: DaySession): boolean {
  return session.endedAt !== null && session.completedSetCount > 0;
}
