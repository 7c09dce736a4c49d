import type { Database } from '@/db/database';
import { storePlans } from '@/db/plans';
import { readRows } from '@/db/reads';
import { PROFILE_ID } from '@/db/row-ids';
import { profiles } from '@/db/schema/account';
import { photos } from '@/db/schema/photos';
import { checkIns } from '@/db/schema/progress';
import { writeRows } from '@/db/writes';
import { readTarget } from '@/features/nutrition/data/targets';
import { createCheckIn } from '@/testing/check-in-fixtures';
import { createPlan, TEST_PROFILE } from '@/testing/plan-fixtures';
import { readPhotos } from '@/testing/stored-photos';
import { createTestDatabase } from '@/testing/test-database';

import { deleteCheckIn, saveCheckIn, type CheckInInput } from './check-in-mutations';
import { readLatestCheckIn } from './check-in-queries';

const PHOTO_ID = '3f2b8c1e-5a4d-4e6f-8b7a-9c0d1e2f3a4b';

let database: Database;

function saveOnItsDate(fields: Partial<CheckInInput> & { date: string }) {
  return saveCheckIn(database, createCheckIn(fields), fields.date);
}

async function deleteLatestCheckIn(today: string): Promise<void> {
  const checkIn = await readLatestCheckIn(database);
  if (!checkIn) throw new Error('No check-in to delete');
  await deleteCheckIn(database, checkIn, today);
}

beforeEach(async () => {
  database = await createTestDatabase();
  await writeRows(database, profiles, [{ id: PROFILE_ID, ...TEST_PROFILE }]);
  await storePlans(database, [createPlan({ startDate: '2027-01-04' })]);
  await database
    .insert(photos)
    .values({ id: PHOTO_ID, kind: 'checkin', takenAt: '2027-01-11T08:00:00.000Z', state: 'uploaded' });
});

describe('saveCheckIn', () => {
  it('replaces the check-in of the same calendar week', async () => {
    await saveOnItsDate({ date: '2027-01-11', weightKg: 80 });
    await saveOnItsDate({ date: '2027-01-17', weightKg: 79 });

    expect(await readRows(database, checkIns)).toMatchObject([{ date: '2027-01-17', weightKg: 79 }]);
  });

  it('keeps a Sunday check-in when the next one is on Monday', async () => {
    await saveOnItsDate({ date: '2027-01-17' });
    await saveOnItsDate({ date: '2027-01-18' });

    expect(await readRows(database, checkIns)).toHaveLength(2);
  });

  it('leaves the target of past days unchanged', async () => {
    await saveOnItsDate({ date: '2027-01-11', weightKg: 80 });
    await saveOnItsDate({ date: '2027-01-18', weightKg: 79 });

    expect((await readTarget(database, '2027-01-17'))?.kcal).toBe(2092);
    expect((await readTarget(database, '2027-01-18'))?.kcal).toBe(2078);
  });

  it('keeps the target on the latest weight when an older check-in is corrected', async () => {
    await saveOnItsDate({ date: '2027-01-18', weightKg: 79 });

    await saveCheckIn(database, createCheckIn({ date: '2027-01-11', weightKg: 82 }), '2027-01-19');

    expect((await readTarget(database, '2027-01-19'))?.kcal).toBe(2078);
  });

  it('compares the first check-in with the start weight', async () => {
    const { previousWeight } = await saveOnItsDate({ date: '2027-01-11', weightKg: 79 });

    expect(previousWeight?.weightKg).toBe(80);
  });

  it('deletes the photo that a replacement removes', async () => {
    await saveOnItsDate({ date: '2027-01-11', photoId: PHOTO_ID });
    await saveOnItsDate({ date: '2027-01-12', photoId: null });

    expect(await readPhotos(database)).toEqual([]);
  });
});

describe('deleteCheckIn', () => {
  it('recomputes the target from the previous weight', async () => {
    await saveOnItsDate({ date: '2027-01-11', weightKg: 79 });

    await deleteLatestCheckIn('2027-01-12');

    expect((await readTarget(database, '2027-01-12'))?.kcal).toBe(2092);
  });

  it('deletes the photo of the check-in', async () => {
    await saveOnItsDate({ date: '2027-01-11', photoId: PHOTO_ID });

    await deleteLatestCheckIn('2027-01-12');

    expect(await readPhotos(database)).toEqual([]);
  });
});
