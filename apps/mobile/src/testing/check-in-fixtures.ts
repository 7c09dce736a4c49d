import type { Queryable } from '@/db/database';
import { checkIns } from '@/db/schema/progress';
import { writeRows } from '@/db/writes';
import { getCheckInId, type CheckInInput } from '@/features/check-in/check-in-mutations';

type CheckInFixture = Pick<CheckInInput, 'date'> & Partial<CheckInInput>;

export function createCheckIn(fields: CheckInFixture): CheckInInput {
  return { weightKg: 80, waistCm: null, energy: 3, photoId: null, ...fields };
}

export function storeCheckIns(database: Queryable, fixtures: CheckInFixture[]): Promise<void> {
  return writeRows(
    database,
    checkIns,
    fixtures.map((fields) => ({ ...createCheckIn(fields), id: getCheckInId(fields.date) })),
  );
}
