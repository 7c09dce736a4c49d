import { useLocalQuery } from '@/hooks/use-local-query';

import { readPersonalRecords, type RecordFilter } from './personal-records';
import { SESSION_TABLES } from './session-summaries';

export function usePersonalRecords(filter: RecordFilter = {}) {
  return useLocalQuery({
    key: ['personalRecords', filter],
    tables: SESSION_TABLES,
    read: (database) => readPersonalRecords(database, filter),
  });
}
