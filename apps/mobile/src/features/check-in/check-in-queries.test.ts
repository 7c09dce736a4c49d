import { storeCheckIns } from '@/testing/check-in-fixtures';
import { createTestDatabase } from '@/testing/test-database';

import { readCheckInHistory } from './check-in-queries';

describe('readCheckInHistory', () => {
  it('gives the last row of a page the weight of the check-in before it', async () => {
    const database = await createTestDatabase();
    await storeCheckIns(database, [
      { date: '2026-12-28', weightKg: 81 },
      { date: '2027-01-04', weightKg: 80 },
    ]);

    expect(await readCheckInHistory(database, 1)).toMatchObject([
      { checkIn: { weightKg: 80 }, previousWeightKg: 81 },
    ]);
  });
});
