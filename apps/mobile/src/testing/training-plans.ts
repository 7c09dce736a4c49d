import { randomUUID } from 'node:crypto';

import { addDays, getSessionStep, getWeekday, listDates, type LocalDate } from '@aplomb/core';

import type { Queryable } from '@/db/database';
import { readPlanDays, type PlanWithDays } from '@/db/plans';
import type { SessionTemplate } from '@/db/schema/plans';
import { applySessionAction, readSession, startSession } from '@/features/training/session-store';

const MONDAY_WEDNESDAY_FRIDAY = [1, 3, 5];
const PLAN_WEEK_COUNT = 4;

export const TWELVE_SET_TEMPLATE: SessionTemplate = {
  id: 'full-body-a',
  nameKey: 'fullBodyA',
  format: 'sets',
  estimatedMinutes: 35,
  warmUpItems: [],
  items: [
    { exerciseId: 'push-up', sets: 3, targetReps: 10, restSec: 90 },
    { exerciseId: 'chin-up', sets: 3, targetReps: 6, restSec: 120 },
    { exerciseId: 'squat', sets: 3, targetReps: 12, restSec: 90 },
    { exerciseId: 'plank', sets: 3, targetSeconds: 30, restSec: 60 },
  ],
};

/** Four weeks of template on Monday, Wednesday and Friday, with a floor and a pull-up bar. */
export function createTrainingPlan(startDate: LocalDate, template = TWELVE_SET_TEMPLATE): PlanWithDays {
  const dayCount = PLAN_WEEK_COUNT * 7;
  return {
    id: randomUUID(),
    status: 'active',
    revision: 1,
    isLocked: false,
    startDate,
    endDate: addDays(startDate, dayCount - 1),
    weeks: PLAN_WEEK_COUNT,
    generatedAt: `${startDate}T08:00:00.000Z`,
    requestSnapshot: {
      focus: 'mass',
      sessionsPerWeek: 3,
      horizonMonths: 3,
      weekdays: MONDAY_WEDNESDAY_FRIDAY,
      equipment: ['floor', 'bar'],
    },
    adaptations: [],
    days: listDates(startDate, dayCount).map((date) =>
      MONDAY_WEDNESDAY_FRIDAY.includes(getWeekday(date))
        ? { id: randomUUID(), date, type: 'training', isLocked: false, template }
        : { id: randomUUID(), date, type: 'rest', isLocked: false, template: null },
    ),
  };
}

/** Starts, at the current time, the session that is planned on date. Returns its id. */
export async function startPlannedSession(database: Queryable, date: LocalDate): Promise<string> {
  const [planDay] = await readPlanDays(database, date, date);
  if (!planDay) throw new Error(`No plan day on ${date}`);
  const sessionLogId = randomUUID();
  await startSession(database, sessionLogId, planDay);
  return sessionLogId;
}

/** Logs the next setCount sets, at value or else at their target. The rest after the last one keeps running. */
export async function logSets(database: Queryable, sessionLogId: string, setCount: number, value?: number) {
  for (let count = 0; count < setCount; count++) {
    await applySessionAction(database, sessionLogId, { type: 'skipRest' });
    const session = await readSession(database, sessionLogId);
    const step = session && getSessionStep(session);
    if (step?.kind !== 'set') throw new Error(`Session ${sessionLogId} has no set to log`);
    const { itemIndex, setIndex, target } = step.set;
    await applySessionAction(database, sessionLogId, {
      type: 'logSet',
      itemIndex,
      setIndex,
      value: value ?? target.value,
    });
  }
}
