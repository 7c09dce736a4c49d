import {
  calculateSessionXp,
  countPlannedSets,
  createSessionProgress,
  getDayStatus,
  getSessionEndTime,
  isSessionAbandoned,
  reduceSession,
  sessionProgressSchema,
  toLocalDate,
  type LoggedSet,
  type SessionAction,
  type SessionState,
} from '@aplomb/core';
import { asc, eq, isNull } from 'drizzle-orm';
import * as v from 'valibot';

import { upsertRows } from '@/db/bulk';
import type { Queryable } from '@/db/database';
import { readRow, readRows } from '@/db/reads';
import { deriveRowId } from '@/db/row-ids';
import type { PlanDay } from '@/db/schema/plans';
import { sessionLogs, setLogs, type SessionLog, type SetLog } from '@/db/schema/sessions';
import { sessionProgresses } from '@/db/schema/training';
import { deleteRows, updateRow, writeGeneratedRows, writeRows } from '@/db/writes';

import { findSessionSummaries, readSessionInProgress } from './session-summaries';

export interface StoredSession extends SessionState {
  log: SessionLog;
  sets: SetLog[];
}

export async function readSession(database: Queryable, sessionLogId: string): Promise<StoredSession | null> {
  // Issued together, so that no write comes between them in the statement queue.
  const [log, sets, [saved]] = await Promise.all([
    readRow(database, sessionLogs, sessionLogId),
    readRows(database, setLogs, {
      where: eq(setLogs.sessionLogId, sessionLogId),
      orderBy: [asc(setLogs.loggedAt)],
    }),
    database
      .select()
      .from(sessionProgresses)
      .where(eq(sessionProgresses.sessionLogId, sessionLogId))
      .execute(),
  ]);
  if (!log) return null;
  const progress =
    saved && v.is(sessionProgressSchema, saved.progress) ? saved.progress : createSessionProgress(sets);
  return { log, prescription: log.prescription, sets, progress };
}

export function getSetCounts({ sets, prescription }: Pick<SessionState, 'sets' | 'prescription'>) {
  return { completedSetCount: sets.length, plannedSetCount: countPlannedSets(prescription) };
}

export function getLastActivityTime({ log, sets }: StoredSession): string {
  return sets.at(-1)?.loggedAt ?? log.startedAt;
}

/**
 * A session without sets is closed too, never deleted: another phone may hold sets that it has not uploaded yet.
 * With writeGeneratedRows as writeLogs, that phone's own version of the log wins.
 */
async function closeSession(
  transaction: Queryable,
  session: StoredSession,
  writeLogs: typeof writeRows,
): Promise<void> {
  const endedAt = getSessionEndTime(getLastActivityTime(session), Date.now());
  const xpEarned = calculateSessionXp(getSetCounts(session));
  await writeLogs(transaction, sessionLogs, [{ ...session.log, endedAt, xpEarned }]);
  await transaction.delete(sessionProgresses).where(eq(sessionProgresses.sessionLogId, session.log.id));
}

export function closeAbandonedSessions(database: Queryable): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const { id } of await readRows(transaction, sessionLogs, { where: isNull(sessionLogs.endedAt) })) {
      const session = await readSession(transaction, id);
      if (session && isSessionAbandoned(getLastActivityTime(session), Date.now())) {
        await closeSession(transaction, session, writeGeneratedRows);
      }
    }
  });
}

/**
 * Does nothing while a session is in progress. The new session is the planned one when planDay is today and not
 * yet done, and otherwise an extra one.
 */
export function startSession(database: Queryable, sessionLogId: string, planDay: PlanDay): Promise<void> {
  return database.transaction(async (transaction) => {
    if (!planDay.template) throw new Error(`Plan day ${planDay.id} has no template`);
    await closeAbandonedSessions(transaction);
    if (await readSessionInProgress(transaction)) return;

    const now = new Date();
    const today = toLocalDate(now);
    const sessions = await findSessionSummaries(transaction, eq(sessionLogs.date, today));
    const isDoneToday = getDayStatus({ date: today, isScheduled: true, sessions }, today) === 'done';
    await writeRows(transaction, sessionLogs, [
      {
        id: sessionLogId,
        planDayId: planDay.id,
        date: today,
        startedAt: now.toISOString(),
        isExtra: planDay.date !== today || isDoneToday,
        prescription: planDay.template,
        xpEarned: 0,
      },
    ]);
  });
}

/** Runs action on the stored state and saves the result in the same transaction. Returns whether it logged a set. */
export function applySessionAction(
  database: Queryable,
  sessionLogId: string,
  action: SessionAction,
): Promise<boolean> {
  const now = Date.now();
  const getSetId = (set: LoggedSet) => deriveRowId('setLogs', sessionLogId, set.itemIndex, set.setIndex);

  return database.transaction(async (transaction) => {
    const session = await readSession(transaction, sessionLogId);
    if (!session || session.log.endedAt !== null) return false;
    const { sets, progress } = reduceSession(session, action, now);

    // The machine only appends or removes the last set.
    const addedSet = sets[session.sets.length];
    const removedSet = session.sets[sets.length];
    if (addedSet)
      await writeRows(transaction, setLogs, [{ ...addedSet, id: getSetId(addedSet), sessionLogId }]);
    if (removedSet) await deleteRows(transaction, setLogs, [removedSet.id]);
    await upsertRows(
      transaction,
      sessionProgresses,
      [sessionProgresses.sessionLogId],
      [{ sessionLogId, progress }],
    );
    return addedSet !== undefined;
  });
}

export function deleteSession(database: Queryable, sessionLogId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const sets = await readRows(transaction, setLogs, { where: eq(setLogs.sessionLogId, sessionLogId) });
    await deleteRows(
      transaction,
      setLogs,
      sets.map(({ id }) => id),
    );
    await deleteRows(transaction, sessionLogs, [sessionLogId]);
    await transaction.delete(sessionProgresses).where(eq(sessionProgresses.sessionLogId, sessionLogId));
  });
}

/** Returns whether it finished a session that has sets. A repeated call changes nothing. */
export function finishSession(database: Queryable, sessionLogId: string): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const session = await readSession(transaction, sessionLogId);
    if (!session || session.log.endedAt !== null) return false;
    const hasSets = session.sets.length > 0;
    await closeSession(transaction, session, hasSets ? writeRows : writeGeneratedRows);
    return hasSets;
  });
}

/** Removes a set from a finished session, and the session with its last set. */
export function deleteSet(database: Queryable, set: SetLog): Promise<void> {
  return database.transaction(async (transaction) => {
    await deleteRows(transaction, setLogs, [set.id]);
    const session = await readSession(transaction, set.sessionLogId);
    if (!session) return;
    if (session.sets.length === 0) return deleteSession(transaction, set.sessionLogId);
    await updateRow(transaction, sessionLogs, set.sessionLogId, {
      xpEarned: calculateSessionXp(getSetCounts(session)),
    });
  });
}
