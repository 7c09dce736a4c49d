import { photos } from '@/db/schema/photos';
import { markPhotoDeleted } from '@/features/photos/photo-rows';
import { storeCheckIns } from '@/testing/check-in-fixtures';
import { createTestDatabase } from '@/testing/test-database';

import { readProgressPhotos } from './progress-photos';

const DATES = ['2026-12-21', '2026-12-28', '2027-01-04'];

/** The id of each photo is the date of its check-in. */
async function createDatabaseWithPhotos() {
  const database = await createTestDatabase();
  await database
    .insert(photos)
    .values(DATES.map((date) => ({ id: date, kind: 'checkin' as const, takenAt: `${date}T08:00:00.000Z` })));
  await storeCheckIns(
    database,
    DATES.map((date) => ({ date, photoId: date })),
  );
  return database;
}

describe('readProgressPhotos', () => {
  it.each([
    { order: 'oldestFirst', expectedIds: ['2026-12-21', '2026-12-28'] },
    { order: 'newestFirst', expectedIds: ['2027-01-04', '2026-12-28'] },
  ] as const)('reads a page $order', async ({ order, expectedIds }) => {
    const page = await readProgressPhotos(await createDatabaseWithPhotos(), order, 2);

    expect(page.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('does not count a deleted photo against the limit', async () => {
    const database = await createDatabaseWithPhotos();
    await markPhotoDeleted(database, '2026-12-21');

    expect(await readProgressPhotos(database, 'oldestFirst', 1)).toMatchObject([{ id: '2026-12-28' }]);
  });
});
