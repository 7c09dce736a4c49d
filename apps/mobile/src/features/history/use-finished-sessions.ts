import { isNotNull } from 'drizzle-orm';

import { sessionLogs } from '@/db/schema/sessions';
import { findSessionSummaries, SESSION_TABLES } from '@/features/training/session-summaries';
import { useLocalQuery } from '@/hooks/use-local-query';

/** Newest first. */
export function useFinishedSessions() {
  return useLocalQuery({
    key: ['finishedSessions'],
    tables: SESSION_TABLES,
    read: async (database) =>
      (await findSessionSummaries(database, isNotNull(sessionLogs.endedAt))).reverse(),
  });
}
