import { addDays, type LocalDate } from '@aplomb/core';
import { between } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { readRows } from '@/db/reads';
import { deriveRowId } from '@/db/row-ids';
import { activityDays, type ActivityDay } from '@/db/schema/progress';
import { writeRows } from '@/db/writes';
import type { Activity } from '@/services/activity';

// The longest chart period, and also how far back Health Connect lets a newly connected app read.
const RECENT_DAY_COUNT = 30;

function getFirstRecentDate(today: LocalDate): LocalDate {
  return addDays(today, 1 - RECENT_DAY_COUNT);
}

export function readRecentActivityDays(database: Queryable, today: LocalDate): Promise<ActivityDay[]> {
  return readRows(database, activityDays, {
    where: between(activityDays.date, getFirstRecentDate(today), today),
  });
}

/** Copies the recent days from the health store, and returns their count. Unchanged days are not written again. */
export async function importActivityDays(
  database: Queryable,
  activity: Activity,
  today: LocalDate,
): Promise<number> {
  const days = await activity.readDays(getFirstRecentDate(today), today);
  const storedDays = new Map((await readRecentActivityDays(database, today)).map((day) => [day.date, day]));
  const changedDays = days.filter(({ date, steps, activeKcal }) => {
    const storedDay = storedDays.get(date);
    return storedDay?.steps !== steps || storedDay.activeKcal !== activeKcal;
  });
  if (changedDays.length > 0) {
    await writeRows(
      database,
      activityDays,
      changedDays.map((day) => ({
        ...day,
        id: deriveRowId('activityDays', day.date),
        source: 'health' as const,
      })),
    );
  }
  return days.length;
}
