import { calculateSessionXp, isFinishedSession, type DaySession, type LocalDate } from '@aplomb/core';
import { and, asc, desc, eq, exists, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { sessionLogs, setLogs } from '@/db/schema/sessions';

export interface SessionSummary extends DaySession {
  id: string;
  date: LocalDate;
  startedAt: string;
  nameKey: string;
  /** 0 until the session is finished. */
  xp: number;
}

const MILLISECONDS_PER_MINUTE = 60_000;

export const SESSION_TABLES = [sessionLogs, setLogs];

const IS_SET_OF_SESSION = and(eq(setLogs.sessionLogId, sessionLogs.id), isNull(setLogs.deletedAt));

function selectSessions(database: Queryable, where?: SQL) {
  return database
    .select({
      id: sessionLogs.id,
      date: sessionLogs.date,
      startedAt: sessionLogs.startedAt,
      endedAt: sessionLogs.endedAt,
      isExtra: sessionLogs.isExtra,
      nameKey: sql<string>`${sessionLogs.prescription} ->> 'nameKey'`,
      plannedSetCount: sql<number>`(select total(value ->> 'sets') from json_each(${sessionLogs.prescription}, '$.items'))`,
      completedSetCount: database.$count(setLogs, IS_SET_OF_SESSION),
    })
    .from(sessionLogs)
    .where(and(isNull(sessionLogs.deletedAt), sql`json_valid(${sessionLogs.prescription})`, where));
}

function addXp(row: Omit<SessionSummary, 'xp'>): SessionSummary {
  return { ...row, xp: row.endedAt === null ? 0 : calculateSessionXp(row) };
}

/** The sessions that match where, oldest first. A session that closed without a set is left out. */
export async function findSessionSummaries(database: Queryable, where?: SQL): Promise<SessionSummary[]> {
  const rows = await selectSessions(database, where).orderBy(asc(sessionLogs.startedAt));
  return rows.filter((row) => row.endedAt === null || isFinishedSession(row)).map(addXp);
}

/** The latest limit finished sessions, newest first. */
export async function readFinishedSessions(database: Queryable, limit: number): Promise<SessionSummary[]> {
  const hasSet = exists(database.select({ id: setLogs.id }).from(setLogs).where(IS_SET_OF_SESSION));
  const rows = await selectSessions(database, and(isNotNull(sessionLogs.endedAt), hasSet))
    .orderBy(desc(sessionLogs.startedAt))
    .limit(limit);
  return rows.map(addXp);
}

export async function readSessionInProgress(database: Queryable): Promise<SessionSummary | null> {
  const sessions = await findSessionSummaries(database, isNull(sessionLogs.endedAt));
  return sessions.at(-1) ?? null;
}

/** At least 1 for a finished session, and 0 for one in progress. */
export function getDurationMinutes({
  startedAt,
  endedAt,
}: Pick<SessionSummary, 'startedAt' | 'endedAt'>): number {
  if (endedAt === null) return 0;
  return Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / MILLISECONDS_PER_MINUTE));
}
