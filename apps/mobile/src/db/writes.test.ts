import { eq, sql } from 'drizzle-orm';

import { createFoodEntry, createSessionRows } from '@/testing/sync-rows';
import { createTestDatabase } from '@/testing/test-database';

import type { Database } from './database';
import { countPendingRows } from './outbox';
import { readRow, readRows } from './reads';
import { deriveRowId } from './row-ids';
import { foodEntries } from './schema/nutrition';
import { sessionLogs } from './schema/sessions';
import { deleteRows, updateRow, writeGeneratedRows, writeRows } from './writes';

const NOW = '2027-01-10T12:00:00.000Z';
const entry = createFoodEntry();
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
});
afterEach(() => jest.restoreAllMocks());

describe('writeRows', () => {
  it('stamps the row and reads omitted fields as null', async () => {
    await writeRows(database, foodEntries, [entry]);

    expect(await readRow(database, foodEntries, entry.id)).toMatchObject({ updatedAt: NOW, recipeId: null });
  });

  it('queues a row once, however often it is written', async () => {
    await writeRows(database, foodEntries, [entry]);
    await writeRows(database, foodEntries, [entry]);

    expect(await countPendingRows(database)).toBe(1);
  });

  it('refuses a row that a read would leave out', async () => {
    const write = writeRows(database, foodEntries, [{ ...entry, date: 'Invalid Date' }]);

    await expect(write).rejects.toThrow('does not match the schema of foodEntries');
  });

  it('restores a deleted row', async () => {
    await writeRows(database, foodEntries, [entry]);
    await deleteRows(database, foodEntries, [entry.id]);

    await writeRows(database, foodEntries, [entry]);

    expect(await readRows(database, foodEntries)).toMatchObject([entry]);
  });
});

describe('writeGeneratedRows', () => {
  it('counts updatedAt from the epoch', async () => {
    await writeGeneratedRows(database, foodEntries, [entry]);
    await writeGeneratedRows(database, foodEntries, [entry]);

    expect(await readRows(database, foodEntries)).toMatchObject([{ updatedAt: '1970-01-01T00:00:00.001Z' }]);
  });
});

describe('updateRow', () => {
  it('keeps the fields that the patch omits', async () => {
    await writeRows(database, foodEntries, [entry]);

    await updateRow(database, foodEntries, entry.id, { grams: 200 });

    expect(await readRows(database, foodEntries)).toMatchObject([{ ...entry, grams: 200 }]);
  });

  it('throws for an unknown id', async () => {
    await expect(updateRow(database, foodEntries, entry.id, { grams: 200 })).rejects.toThrow('has no row');
  });
});

describe('deleteRows', () => {
  it('leaves a tombstone that reads skip', async () => {
    await writeRows(database, foodEntries, [entry]);

    await deleteRows(database, foodEntries, [entry.id]);

    expect(await readRows(database, foodEntries)).toEqual([]);
    expect(await database.select().from(foodEntries)).toMatchObject([
      { deletedAt: '2027-01-10T12:00:00.001Z' },
    ]);
  });
});

describe('readRows', () => {
  it.each([
    ['an invalid date', { date: 'Invalid Date' }],
    ['corrupt JSON', { prescription: sql`'{"id":'` }],
  ])('leaves out a stored row with %s', async (_, corruption) => {
    const { session: validSession } = createSessionRows(3);
    const { session: corruptSession } = createSessionRows(3);
    await writeRows(database, sessionLogs, [validSession, corruptSession]);

    await database.update(sessionLogs).set(corruption).where(eq(sessionLogs.id, corruptSession.id));

    expect(await readRows(database, sessionLogs)).toMatchObject([{ id: validSession.id }]);
  });
});

describe('deriveRowId', () => {
  it('is the UUID v5 of the table name and the key in the URL namespace', () => {
    expect(deriveRowId('mealPlanItems', '2027-01-04', 'lunch')).toBe('448ab0ec-d955-55d0-85a0-5b31231546a5');
  });
});
