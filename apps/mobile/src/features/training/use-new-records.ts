import { listNewRecords, type NewRecord } from '@aplomb/core';

import type { StoredSession } from './session-store';
import { usePersonalRecords } from './use-personal-records';

/** The sets of session that beat a record from before it. Empty while those records load. */
export function useNewRecords({ log, sets }: StoredSession): NewRecord[] {
  const exerciseIds = [...new Set(sets.map((set) => set.exerciseId))];
  const { data: previousRecords = [] } = usePersonalRecords({ exerciseIds, before: log.startedAt });
  return listNewRecords(sets, new Map(previousRecords.map(({ exerciseId, value }) => [exerciseId, value])));
}
