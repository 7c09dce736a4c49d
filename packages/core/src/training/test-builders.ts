import type { DaySession, TrainingDay } from './day-status';
import type { Prescription } from './prescription';
import { createSessionProgress, type SessionState } from './session-state';

export function createDaySession(overrides: Partial<DaySession> = {}): DaySession {
  return {
    isExtra: false,
    endedAt: '2027-01-11T18:40:00.000Z',
    completedSetCount: 12,
    plannedSetCount: 12,
    ...overrides,
  };
}

export function createScheduledDay(date: string, ...sessions: DaySession[]): TrainingDay {
  return { date, isScheduled: true, sessions };
}

export function createRestDay(date: string, ...sessions: DaySession[]): TrainingDay {
  return { date, isScheduled: false, sessions };
}

export function createSessionState(overrides: Partial<Prescription> = {}): SessionState {
  const prescription: Prescription = {
    format: 'sets',
    warmUpItems: [],
    items: [
      { exerciseId: 'push-up', sets: 2, targetReps: 10, restSec: 90 },
      { exerciseId: 'pull-up', sets: 2, targetReps: 5, restSec: 120 },
      { exerciseId: 'plank', sets: 2, targetSeconds: 30, restSec: 60 },
    ],
    ...overrides,
  };
  return { prescription, sets: [], progress: createSessionProgress([]) };
}
