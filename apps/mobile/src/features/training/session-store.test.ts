import { getSessionStep } from '@aplomb/core';

import type { Database } from '@/db/database';
import { storePlans } from '@/db/plans';
import { readRows } from '@/db/reads';
import { plans } from '@/db/schema/plans';
import { sessionLogs, setLogs } from '@/db/schema/sessions';
import { sessionProgresses } from '@/db/schema/training';
import type { SqlDriver } from '@/db/sql-driver';
import { writeRows } from '@/db/writes';
import { createPlan } from '@/testing/plan-fixtures';
import { logSets, startPlannedSession } from '@/testing/session-fixtures';
import { createSqlJsDriver } from '@/testing/sql-js-driver';
import { createSessionRows } from '@/testing/sync-rows';
import { createTestDatabase } from '@/testing/test-database';

import { readDaySummaries } from './day-summaries';
import {
  applySessionAction,
  closeAbandonedSessions,
  deleteSet,
  finishSession,
  readSession,
} from './session-store';
import { getDurationMinutes, readSessionInProgress } from './session-summaries';
import { readTrainingStats } from './training-stats';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';

let driver: SqlDriver;
let database: Database;

function setLocalTime(date: string, time: string): void {
  jest.setSystemTime(new Date(`${date}T${time}:00`));
}

async function readDay(date: string, today: string) {
  const [day] = await readDaySummaries(database, { startDate: date, endDate: date, today });
  return day;
}

async function playSession(planDate: string, setCount: number): Promise<string> {
  const sessionLogId = await startPlannedSession(database, planDate);
  await logSets(database, sessionLogId, setCount);
  await finishSession(database, sessionLogId);
  return sessionLogId;
}

beforeEach(async () => {
  driver = await createSqlJsDriver();
  database = await createTestDatabase(driver);
  await storePlans(database, [createPlan({ startDate: MONDAY })]);
  jest.useFakeTimers();
  setLocalTime(MONDAY, '18:00');
});

afterEach(() => jest.useRealTimers());

describe('a session that crosses midnight', () => {
  let sessionLogId: string;

  beforeEach(async () => {
    setLocalTime(MONDAY, '23:45');
    sessionLogId = await startPlannedSession(database, MONDAY);
    await logSets(database, sessionLogId, 5);
    setLocalTime(TUESDAY, '00:25');
    await logSets(database, sessionLogId, 7);
  });

  it('does not make its day missed while it runs', async () => {
    expect((await readDay(MONDAY, TUESDAY))?.status).toBe('pending');
  });

  it('is one done session on the day on which it started', async () => {
    await finishSession(database, sessionLogId);

    const logs = await readRows(database, sessionLogs);
    expect(logs.map((log) => [log.date, getDurationMinutes(log), log.xpEarned])).toEqual([[MONDAY, 40, 170]]);
    expect((await readDay(MONDAY, TUESDAY))?.status).toBe('done');
    expect(await readTrainingStats(database, TUESDAY)).toMatchObject({ totalXp: 170, streak: 1 });
  });
});

describe('a session in progress', () => {
  let sessionLogId: string;

  beforeEach(async () => {
    sessionLogId = await startPlannedSession(database, MONDAY);
    await logSets(database, sessionLogId, 6);
    await applySessionAction(database, sessionLogId, {
      type: 'swapExercise',
      itemIndex: 2,
      swap: { exerciseId: 'sumo-squat', measure: 'reps' },
    });
    await logSets(database, sessionLogId, 1);
  });

  it('resumes after a relaunch at the same set, with its swap and its rest', async () => {
    const session = await readSession(await createTestDatabase(driver), sessionLogId);

    expect(session?.sets).toHaveLength(7);
    expect(session && getSessionStep(session)).toMatchObject({
      kind: 'rest',
      rest: { endsAt: Date.now() + 90_000 },
      set: { exerciseId: 'sumo-squat', swappedFrom: 'squat', setIndex: 1 },
    });
  });

  it('resumes from its sets when the saved progress is corrupt', async () => {
    await driver.execute(`update sessionProgresses set progress = '{"itemIndex"'`, []);

    const session = await readSession(database, sessionLogId);
    expect(session && getSessionStep(session)).toMatchObject({
      kind: 'set',
      set: { exerciseId: 'sumo-squat', setIndex: 1 },
    });
  });

  it('earns its XP once when it is finished twice', async () => {
    await logSets(database, sessionLogId, 5);
    await Promise.all([finishSession(database, sessionLogId), finishSession(database, sessionLogId)]);

    expect(await readTrainingStats(database, MONDAY)).toMatchObject({ totalXp: 170, sessionCount: 1 });
  });

  it('logs a set again after an undo', async () => {
    await applySessionAction(database, sessionLogId, { type: 'undoSet' });
    await logSets(database, sessionLogId, 1, 9);

    const session = await readSession(database, sessionLogId);
    expect(session?.sets.slice(6)).toMatchObject([{ itemIndex: 2, setIndex: 0, reps: 9 }]);
  });

  it('is not replaced by starting another session', async () => {
    await startPlannedSession(database, WEDNESDAY);

    expect(await readRows(database, sessionLogs)).toMatchObject([{ id: sessionLogId }]);
  });

  it('stays open under 6 hours after its last set', async () => {
    setLocalTime(MONDAY, '23:59');
    await closeAbandonedSessions(database);

    expect((await readSessionInProgress(database))?.id).toBe(sessionLogId);
  });

  it('closes with a version that loses to a finish on another phone', async () => {
    setLocalTime(WEDNESDAY, '09:00');
    await closeAbandonedSessions(database);

    const [log] = await readRows(database, sessionLogs);
    expect(Date.parse(log.updatedAt) - Date.parse(log.startedAt)).toBe(1);
  });

  it('closes with its sets 6 hours after its last set', async () => {
    setLocalTime(TUESDAY, '00:01');
    await closeAbandonedSessions(database);

    expect(await readDay(MONDAY, TUESDAY)).toMatchObject({
      status: 'done',
      session: { completedSetCount: 7, xp: 120 },
    });
    expect(await database.select().from(sessionProgresses)).toEqual([]);
  });
});

describe('planned and extra sessions', () => {
  it('leaves the day pending when its session is finished without a set', async () => {
    await playSession(MONDAY, 0);

    expect(await readDay(MONDAY, MONDAY)).toMatchObject({ status: 'pending', session: null });
  });

  it('keeps the unsynced sets of another phone when the phone that started the session leaves it', async () => {
    const sessionLogId = await playSession(MONDAY, 0);
    const { sets } = createSessionRows(6);

    await writeRows(
      database,
      setLogs,
      sets.map((set) => ({ ...set, sessionLogId })),
    );

    expect((await readDay(MONDAY, MONDAY))?.status).toBe('done');
  });

  it('does not count an archived plan whose only session has no set', async () => {
    await playSession(MONDAY, 0);

    await database.update(plans).set({ status: 'archived' });

    expect(await readDay(MONDAY, TUESDAY)).toBeUndefined();
  });

  it('keeps the unsynced sets of another phone when its session is left on this one', async () => {
    const { session, sets } = createSessionRows(4, { date: MONDAY, endedAt: null });
    await writeRows(database, sessionLogs, [session]);
    await finishSession(database, session.id);

    await writeRows(database, setLogs, sets);

    expect((await readDay(MONDAY, MONDAY))?.status).toBe('done');
  });

  it('makes a partial day done when it is redone', async () => {
    await playSession(MONDAY, 2);
    await playSession(MONDAY, 12);

    expect(await readDay(MONDAY, MONDAY)).toMatchObject({ status: 'done', extraSessions: [] });
  });

  it('runs a done day again as an extra session', async () => {
    await playSession(MONDAY, 12);
    await playSession(MONDAY, 12);

    expect(await readTrainingStats(database, MONDAY)).toMatchObject({ totalXp: 340, streak: 1 });
    expect((await readDay(MONDAY, MONDAY))?.extraSessions).toHaveLength(1);
  });

  it('leaves a missed day missed when its session is run later', async () => {
    setLocalTime(TUESDAY, '18:00');
    await playSession(MONDAY, 12);

    expect((await readDay(MONDAY, TUESDAY))?.status).toBe('missed');
    expect(await readDay(TUESDAY, TUESDAY)).toMatchObject({ status: 'rest', extraSessions: [{ xp: 170 }] });
  });
});

describe('deleteSet', () => {
  async function deleteFirstSet(sessionLogId: string): Promise<void> {
    const set = (await readSession(database, sessionLogId))?.sets[0];
    if (set) await deleteSet(database, set);
  }

  it('makes a done day partial under half of its sets', async () => {
    await deleteFirstSet(await playSession(MONDAY, 6));

    expect((await readDay(MONDAY, MONDAY))?.status).toBe('partial');
    expect(await readRows(database, sessionLogs)).toMatchObject([{ xpEarned: 50 }]);
  });

  it('deletes the session with its last set', async () => {
    await deleteFirstSet(await playSession(MONDAY, 1));

    expect(await readRows(database, sessionLogs)).toEqual([]);
  });
});
