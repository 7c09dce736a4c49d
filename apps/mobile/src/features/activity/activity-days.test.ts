import type { ActivityDay } from '@aplomb/core';

import { createTestDatabase } from '@/testing/test-database';

import { createFakeActivity } from '../../../../../dev/fakes/activity';
import { importActivityDays, readRecentActivityDays } from './activity-days';

const TODAY = '2027-01-11';

function createActivity(days: ActivityDay[]) {
  return { ...createFakeActivity(), readDays: async () => days };
}

describe('importActivityDays', () => {
  it('imports the 30 days up to today', async () => {
    const database = await createTestDatabase();

    await importActivityDays(database, createFakeActivity(), TODAY);

    expect(await readRecentActivityDays(database, TODAY)).toHaveLength(30);
  });

  it('replaces a day that is read again', async () => {
    const database = await createTestDatabase();

    await importActivityDays(
      database,
      createActivity([{ date: TODAY, steps: 3000, activeKcal: 110 }]),
      TODAY,
    );
    await importActivityDays(
      database,
      createActivity([{ date: TODAY, steps: 4000, activeKcal: 150 }]),
      TODAY,
    );

    expect(await readRecentActivityDays(database, TODAY)).toMatchObject([{ steps: 4000, activeKcal: 150 }]);
  });

  it('does not write an unchanged day again', async () => {
    const database = await createTestDatabase();
    const activity = createActivity([{ date: TODAY, steps: 4000, activeKcal: 150 }]);
    await importActivityDays(database, activity, TODAY);
    const firstRows = await readRecentActivityDays(database, TODAY);

    await importActivityDays(database, activity, TODAY);

    expect(await readRecentActivityDays(database, TODAY)).toEqual(firstRows);
  });
});
