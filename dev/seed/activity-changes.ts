import { countDaysBetween, listDates, type LocalDate } from '@aplomb/core';
import { deriveRowId } from '@aplomb/mobile/src/db/row-ids';

import { createActivityDay } from './activity-days';
import { createRowVersion, toTimestamp, type Change } from './changes';

const LAST_READ_HOUR = 23;

/** The days that the fake Activity would have returned, from startDate to the day before endDate. */
export function createActivityChanges(startDate: LocalDate, endDate: LocalDate): Change[] {
  return listDates(startDate, countDaysBetween(startDate, endDate)).map((date) => ({
    table: 'activityDays',
    row: {
      ...createRowVersion(deriveRowId('activityDays', date), toTimestamp(date, LAST_READ_HOUR)),
      ...createActivityDay(date),
      source: 'health',
    },
  }));
}
