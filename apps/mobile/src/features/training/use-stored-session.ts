import { sessionProgresses } from '@/db/schema/training';
import { useLocalQuery } from '@/hooks/use-local-query';

import { readSession } from './session-store';
import { SESSION_TABLES } from './session-summaries';

export function useStoredSession(sessionLogId: string | null) {
  return useLocalQuery({
    key: ['session', sessionLogId],
    tables: [...SESSION_TABLES, sessionProgresses],
    read: async (database) => (sessionLogId === null ? null : readSession(database, sessionLogId)),
  });
}
