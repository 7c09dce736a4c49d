import { eq } from 'drizzle-orm';

import { createApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Database } from '@/db/database';
import { countPendingRows, readRejectedEntries } from '@/db/outbox';
import { readRows } from '@/db/reads';
import { foodEntries } from '@/db/schema/nutrition';
import { updateRow, writeRows } from '@/db/writes';
import { createFoodEntry } from '@/testing/sync-rows';
import { createTestDatabase } from '@/testing/test-database';

import { startSyncEngine, type SyncEngine } from './engine';
import type { OutgoingChange } from './push';

const EMPTY_PAGE = { cursor: 0, hasMore: false, remainingCount: 0, changes: [], rejectedRows: [] };
const FREE_ENTITLEMENT = { status: 'free', productId: null, expiresAt: null, renews: false };

const handleSync = jest.fn<Promise<object>, [OutgoingChange[]]>();
let requestedPaths: string[];
let database: Database;
let engine: SyncEngine;

async function respond(request: Request): Promise<Response> {
  const { pathname } = new URL(request.url);
  requestedPaths.push(pathname);
  if (pathname === '/sync')
    return new Response(JSON.stringify(await handleSync((await request.json()).changes)));
  return new Response(JSON.stringify(pathname === '/entitlement' ? FREE_ENTITLEMENT : []));
}

const listPushedRows = () => handleSync.mock.calls.flatMap(([changes]) => changes.map(({ row }) => row));

beforeEach(async () => {
  database = await createTestDatabase();
  jest.useFakeTimers();
  requestedPaths = [];
  handleSync.mockReset().mockResolvedValue(EMPTY_PAGE);
  engine = await startSyncEngine(database, createApiClient({ baseUrl: 'http://localhost', fetch: respond }));
});

afterEach(() => {
  engine.stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the sync engine', () => {
  it('pushes a write without being asked', async () => {
    const entry = createFoodEntry();

    await writeRows(database, foodEntries, [entry]);
    await jest.runAllTimersAsync();

    expect(listPushedRows()).toMatchObject([entry]);
    expect(await countPendingRows(database)).toBe(0);
  });

  it('runs one more pass for all the requests made during a pass', async () => {
    handleSync.mockImplementationOnce(async () => {
      engine.requestSync();
      engine.requestSync();
      return EMPTY_PAGE;
    });

    engine.requestSync();
    await jest.runAllTimersAsync();

    expect(handleSync).toHaveBeenCalledTimes(2);
  });

  it('pushes an edit that was made while the row was in flight', async () => {
    const entry = createFoodEntry({ grams: 100 });
    handleSync.mockImplementationOnce(async (changes) => {
      await updateRow(database, foodEntries, entry.id, { grams: 200 });
      return { ...EMPTY_PAGE, changes };
    });

    await writeRows(database, foodEntries, [entry]);
    await jest.runAllTimersAsync();

    expect(listPushedRows()).toMatchObject([{ grams: 100 }, { grams: 200 }]);
  });

  it('does not store the echo of its own push', async () => {
    handleSync.mockImplementation(async (changes) => ({ ...EMPTY_PAGE, changes }));
    const writtenTableNames: string[] = [];
    database.subscribe((tableNames) => writtenTableNames.push(...tableNames));

    await writeRows(database, foodEntries, [createFoodEntry()]);
    await jest.runAllTimersAsync();

    expect(writtenTableNames.filter((name) => name === 'foodEntries')).toHaveLength(1);
  });

  it('splits the outbox into requests of at most 500 changes', async () => {
    await writeRows(
      database,
      foodEntries,
      Array.from({ length: 501 }, () => createFoodEntry()),
    );
    await jest.runAllTimersAsync();

    expect(handleSync.mock.calls.map(([changes]) => changes.length)).toEqual([500, 1]);
  });

  it('marks a corrupt pending row as rejected and pushes the others', async () => {
    const [validEntry, corruptEntry] = [createFoodEntry(), createFoodEntry()];

    await database.transaction(async (transaction) => {
      await writeRows(transaction, foodEntries, [validEntry, corruptEntry]);
      await transaction.update(foodEntries).set({ date: '' }).where(eq(foodEntries.id, corruptEntry.id));
    });
    await jest.runAllTimersAsync();

    expect(listPushedRows()).toMatchObject([validEntry]);
    expect(await readRejectedEntries(database)).toMatchObject([{ rowId: corruptEntry.id }]);
  });

  it('stores the known rows of a page that also has an unknown table', async () => {
    const row = { ...createFoodEntry(), updatedAt: '2027-01-10T12:00:00.000Z', deletedAt: null };
    const changes = ['sleepLogs', 'foodEntries'].map((table) => ({ table, row }));
    handleSync.mockResolvedValue({ ...EMPTY_PAGE, changes });

    await engine.syncNow();

    expect(await readRows(database, foodEntries)).toMatchObject([row]);
  });

  it('refreshes only the resource that an event names', async () => {
    await engine.syncNow();
    requestedPaths = [];

    engine.handleEvent('planChanged');
    await jest.runAllTimersAsync();

    expect(requestedPaths).toEqual(['/sync', '/plans/revisions']);
  });
});

describe('after a failed pass', () => {
  const networkError = new ApiError('network_unavailable', null, 'Injected failure');

  it('retries with growing delays until a pass succeeds', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const startMs = Date.now();
    const attemptTimesMs: number[] = [];
    handleSync.mockImplementation(async () => {
      attemptTimesMs.push(Date.now() - startMs);
      if (attemptTimesMs.length < 4) throw networkError;
      return EMPTY_PAGE;
    });

    engine.requestSync();
    await jest.runAllTimersAsync();

    expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000]);
    expect(engine.status.getState().error).toBeNull();
  });

  it('does not count the restore as complete', async () => {
    handleSync.mockRejectedValue(networkError);

    await expect(engine.syncNow()).rejects.toBe(networkError);

    expect(engine.status.getState()).toMatchObject({ lastSyncedAt: null, error: networkError });
  });

  it('does not retry once stopped', async () => {
    handleSync.mockRejectedValue(networkError);
    await expect(engine.syncNow()).rejects.toBe(networkError);

    engine.stop();
    await jest.runAllTimersAsync();

    expect(handleSync).toHaveBeenCalledTimes(1);
  });
});
