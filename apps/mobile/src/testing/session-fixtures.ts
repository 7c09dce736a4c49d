import { randomUUID } from 'node:crypto';

import { getSessionStep, type LocalDate } from '@aplomb/core';

import type { Queryable } from '@/db/database';
import { readPlanDays } from '@/db/plans';
import { applySessionAction, readSession, startSession } from '@/features/training/session-store';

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
