import type { Database } from '@/db/database';
import { storeEntitlement } from '@/db/entitlement';
import { storePlans } from '@/db/plans';
import type { Entitlement } from '@/db/schema/entitlement';
import { sessionLogs, setLogs } from '@/db/schema/sessions';
import { writeRows } from '@/db/writes';
import { storeCheckIns } from '@/testing/check-in-fixtures';
import { createPlan } from '@/testing/plan-fixtures';
import { createEntitlement } from '@/testing/render-app';
import { createSessionRows } from '@/testing/sync-rows';
import { createTestDatabase } from '@/testing/test-database';

import { readReminderSources } from './reminder-sources';

const TODAY = '2027-01-11';

/** The plan trains on Monday, Wednesday, Friday and Saturday. The first check-in is due today. */
async function createAccountDatabase(entitlement: Entitlement, startDate = '2027-01-04'): Promise<Database> {
  const database = await createTestDatabase();
  const isLocked = entitlement.status === 'free';
  await storeEntitlement(database, entitlement);
  await storePlans(database, [
    createPlan({ startDate, isLocked, generatedAt: `${startDate}T12:00:00.000Z` }),
  ]);
  return database;
}

async function readTrainingDates(database: Database): Promise<string[]> {
  return Object.keys((await readReminderSources(database, TODAY))?.templatesByDate ?? {});
}

describe('readReminderSources', () => {
  it('leaves out today once its session is logged, and keeps later days', async () => {
    const database = await createAccountDatabase(createEntitlement('active'));
    const { session, sets } = createSessionRows(12, { date: TODAY });
    await writeRows(database, sessionLogs, [session]);
    await writeRows(database, setLogs, sets);

    expect((await readTrainingDates(database)).slice(0, 2)).toEqual(['2027-01-13', '2027-01-15']);
  });

  it('moves the check-in to next week once it is saved', async () => {
    const database = await createAccountDatabase(createEntitlement('active'));
    await storeCheckIns(database, [{ date: TODAY }]);

    expect(await readReminderSources(database, TODAY)).toMatchObject({ checkInDueDate: '2027-01-18' });
  });

  it('gives a free account the preview week and no check-in', async () => {
    const database = await createAccountDatabase(createEntitlement('free'), TODAY);

    expect(await readTrainingDates(database)).toEqual([
      '2027-01-11',
      '2027-01-13',
      '2027-01-15',
      '2027-01-16',
    ]);
    expect(await readReminderSources(database, TODAY)).toMatchObject({ checkInDueDate: null });
  });

  it('stops when a pass ends', async () => {
    const database = await createAccountDatabase(
      createEntitlement('active', { expiresAt: '2027-01-14T12:00:00.000Z' }),
    );

    expect(await readTrainingDates(database)).toEqual(['2027-01-11', '2027-01-13']);
  });

  it('has nothing for an expired account', async () => {
    const database = await createAccountDatabase(createEntitlement('expired'));

    expect(await readReminderSources(database, TODAY)).toBeNull();
  });
});
