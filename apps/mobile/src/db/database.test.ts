import { createSqlJsDriver } from '@/testing/sql-js-driver';
import { createFoodEntry } from '@/testing/sync-rows';
import { createTestDatabase } from '@/testing/test-database';

import type { Queryable } from './database';
import { applyMigrations } from './migrate';
import { readRows } from './reads';
import { foodEntries } from './schema/nutrition';
import { outbox } from './schema/sync';
import { writeRows } from './writes';

describe('a transaction that fails', () => {
  async function writeAndFail(database: Queryable): Promise<void> {
    await writeRows(database, foodEntries, [createFoodEntry()]);
    throw new Error('Injected failure');
  }

  it('stores neither the row nor its outbox entry', async () => {
    const database = await createTestDatabase();

    await expect(database.transaction(writeAndFail)).rejects.toThrow('Injected failure');

    expect(await readRows(database, foodEntries)).toEqual([]);
    expect(await database.select().from(outbox)).toEqual([]);
  });

  it('does not roll back a concurrent write', async () => {
    const database = await createTestDatabase();
    const entry = createFoodEntry();

    await Promise.allSettled([database.transaction(writeAndFail), writeRows(database, foodEntries, [entry])]);

    expect(await readRows(database, foodEntries)).toMatchObject([entry]);
  });
});

describe('subscribe', () => {
  it('reports the tables of a transaction once', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await writeRows(database, foodEntries, [createFoodEntry(), createFoodEntry()]);

    expect(listener.mock.calls).toEqual([[new Set(['foodEntries', 'outbox'])]]);
  });
});

describe('applyMigrations', () => {
  const m0000 = "CREATE TABLE notes (body text);--> statement-breakpoint\nINSERT INTO notes VALUES ('kept');";
  const m0001 = 'ALTER TABLE notes ADD rank integer DEFAULT 7;';

  it('applies only the new migration to an existing file', async () => {
    const driver = await createSqlJsDriver();
    await applyMigrations(driver, { migrations: { m0000 } });

    await applyMigrations(driver, { migrations: { m0000, m0001 } });

    expect(await driver.execute('SELECT * FROM notes', [])).toEqual([['kept', 7]]);
  });

  it('leaves no part of a failed migration', async () => {
    const driver = await createSqlJsDriver();
    const migrations = { m0000, m0001: `${m0001}--> statement-breakpoint\nINVALID SQL` };

    await expect(applyMigrations(driver, { migrations })).rejects.toThrow();

    expect(await driver.execute('SELECT * FROM notes', [])).toEqual([['kept']]);
  });
});
