import { saveProfile } from '@/db/account';
import type { Database } from '@/db/database';
import { storePlans } from '@/db/plans';
import { createPlan, TEST_PROFILE } from '@/testing/plan-fixtures';
import { createTestDatabase } from '@/testing/test-database';

import { readCurrentProjection } from './current-projection';

const PLAN_START_DATE = '2027-01-04';

let database: Database;

async function readStartDate() {
  return (await readCurrentProjection(database))?.startDate;
}

beforeEach(async () => {
  database = await createTestDatabase();
  await storePlans(database, [createPlan({ startDate: PLAN_START_DATE })]);
  await saveProfile(database, TEST_PROFILE, PLAN_START_DATE);
});

describe('readCurrentProjection', () => {
  it('keeps its start date after a profile edit that leaves the target', async () => {
    await saveProfile(database, { ...TEST_PROFILE, maxPushUps: 31 }, '2027-03-01');

    expect(await readStartDate()).toBe(PLAN_START_DATE);
  });

  it('starts on the date of the last target change', async () => {
    await saveProfile(database, { ...TEST_PROFILE, targetWeightKg: 71 }, '2027-03-01');
    await saveProfile(database, { ...TEST_PROFILE, targetWeightKg: 71, maxPushUps: 31 }, '2027-04-01');

    expect(await readStartDate()).toBe('2027-03-01');
  });
});
