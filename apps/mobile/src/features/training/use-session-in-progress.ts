import { useLocalQuery } from '@/hooks/use-local-query';

import { readSessionInProgress, SESSION_TABLES } from './session-summaries';

export function useSessionInProgress() {
  return useLocalQuery({ key: ['sessionInProgress'], tables: SESSION_TABLES, read: readSessionInProgress });
}
