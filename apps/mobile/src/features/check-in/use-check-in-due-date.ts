import { getCheckInDueDate, type LocalDate } from '@aplomb/core';

import { plans } from '@/db/schema/plans';
import { checkIns } from '@/db/schema/progress';
import { useLocalQuery } from '@/hooks/use-local-query';

import { readDayOneDate, readLatestCheckIn } from './check-in-queries';

/** Null while loading, and without a plan. */
export function useCheckInDueDate(): LocalDate | null {
  const { data } = useLocalQuery({
    key: ['checkInDueDate'],
    tables: [checkIns, plans],
    read: async (database) => {
      const [dayOneDate, latestCheckIn] = await Promise.all([
        readDayOneDate(database),
        readLatestCheckIn(database),
      ]);
      return dayOneDate === null ? null : getCheckInDueDate(dayOneDate, latestCheckIn?.date ?? null);
    },
  });
  return data ?? null;
}
