import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { createApiClient, getResponseData } from '@/api/client';
import {
  createDefaultPreferences,
  readPreferences,
  recordDeviceState,
  updatePreferences,
} from '@/db/account';
import type { Database } from '@/db/database';
import { readEntitlement } from '@/db/entitlement';
import { countPendingRows, readRejectedEntries } from '@/db/outbox';
import { readActivePlan, readPlanDays, readPlans } from '@/db/plans';
import { readRows } from '@/db/reads';
import { foodEntries } from '@/db/schema/nutrition';
import { sessionLogs, setLogs } from '@/db/schema/sessions';
import { deleteRows, writeRows } from '@/db/writes';
import { startSyncEngine } from '@/sync/engine';
import { connectLiveUpdates } from '@/sync/live-updates';
import { createFoodEntry, createSessionRows } from '@/testing/sync-rows';
import { createTestDatabase } from '@/testing/test-database';

import {
  buyPass,
  startTemporaryApi,
  type TemporaryApi,
  type TestUser,
} from '../../dev/testing/temporary-api';
import { createDevice } from './device';

const POLL_OPTIONS = { timeout: 20_000 };

let server: TemporaryApi;
beforeAll(async () => {
  vi.stubGlobal('WebSocket', WebSocket);
  server = await startTemporaryApi();
  return server.stop;
}, 120_000);

async function startPhone({ api }: Pick<TestUser, 'api'>, existingDatabase?: Database) {
  const database = existingDatabase ?? (await createTestDatabase());
  const syncEngine = await startSyncEngine(database, api);
  onTestFinished(syncEngine.stop);
  return { database, syncEngine };
}

async function restorePhone(user: TestUser): Promise<Database> {
  const { database, syncEngine } = await startPhone(user);
  await syncEngine.syncNow();
  return database;
}

async function createPlan({ api }: TestUser) {
  const localDate = new Date().toISOString().slice(0, 10);
  return getResponseData(
    api.POST('/plans', {
      body: {
        id: randomUUID(),
        focus: 'mass',
        sessionsPerWeek: 3,
        horizonMonths: 3,
        weekdays: [1, 3, 5],
        equipment: ['floor'],
        activityLevel: 3,
        localDate,
        disclaimerAcknowledged: true,
      },
    }),
  );
}

describe('a new phone', () => {
  it('restores more rows than one request can carry, and reports its progress', async () => {
    const user = await server.createPaidUser();
    const oldPhone = await startPhone(user);
    await writeRows(
      oldPhone.database,
      foodEntries,
      Array.from({ length: 1201 }, () => createFoodEntry()),
    );
    await oldPhone.syncEngine.syncNow();
    const { database, syncEngine } = await startPhone(user);
    const totalCounts = new Set<number>();
    syncEngine.status.subscribe(
      ({ progress }) => progress && totalCounts.add(progress.pulledCount + progress.remainingCount),
    );

    await syncEngine.syncNow();

    expect(await readRows(database, foodEntries)).toHaveLength(1201);
    expect([...totalCounts]).toEqual([1201]);
  });

  it('restores the entitlement and the plan', async () => {
    const user = await server.createPaidUser();
    const plan = await createPlan(user);

    const database = await restorePhone(user);

    expect(await readEntitlement(database)).toMatchObject({ status: 'active' });
    expect(await readActivePlan(database)).toMatchObject({ id: plan.id });
    expect(await readPlanDays(database, plan.startDate, plan.endDate)).toMatchObject(plan.days);
  });

  it('does not overwrite the account’s preferences with its defaults', async () => {
    const user = await server.signIn();
    const defaults = createDefaultPreferences({ locale: 'en', units: 'kg' });
    const oldPhone = await startPhone(user);
    await updatePreferences(oldPhone.database, defaults, { reminderTime: '07:30' });
    await oldPhone.syncEngine.syncNow();
    const { database, syncEngine } = await startPhone(user);

    await recordDeviceState(database, defaults, 'granted');
    await syncEngine.syncNow();

    expect(await readPreferences(database)).toMatchObject({ reminderTime: '07:30' });
  });
});

describe('cached plans', () => {
  it('are unlocked after a purchase', async () => {
    const user = await server.signIn();
    const plan = await createPlan(user);
    const { database, syncEngine } = await startPhone(user);
    await syncEngine.syncNow();

    await buyPass(user.api);
    await syncEngine.syncNow();

    const days = await readPlanDays(database, plan.startDate, plan.endDate);
    expect(days.filter((day) => day.isLocked)).toEqual([]);
  });

  it('have one active plan after a regeneration on another phone', async () => {
    const user = await server.createPaidUser();
    await createPlan(user);
    const { database, syncEngine } = await startPhone(user);
    await syncEngine.syncNow();

    const newPlan = await createPlan(user);
    await syncEngine.syncNow();

    const activePlans = (await readPlans(database)).filter(({ status }) => status === 'active');
    expect(activePlans).toMatchObject([{ id: newPlan.id }]);
  });
});

describe('a second phone', () => {
  it('receives a write and then its deletion through the WebSocket', async () => {
    const user = await server.createPaidUser();
    const firstPhone = await startPhone(user);
    const { database, syncEngine } = await startPhone(user);
    onTestFinished(connectLiveUpdates({ apiUrl: server.apiUrl, getToken: () => user.token, syncEngine }));
    await expect.poll(() => syncEngine.status.getState().lastSyncedAt, POLL_OPTIONS).not.toBeNull();
    const entry = createFoodEntry();

    await writeRows(firstPhone.database, foodEntries, [entry]);
    await expect.poll(() => readRows(database, foodEntries), POLL_OPTIONS).toMatchObject([entry]);

    await deleteRows(firstPhone.database, foodEntries, [entry.id]);
    await expect.poll(() => readRows(database, foodEntries), POLL_OPTIONS).toEqual([]);
  });
});

describe('a rejected row', () => {
  it('stays on the phone and blocks no other row', async () => {
    const user = await server.createPaidUser();
    const { database, syncEngine } = await startPhone(user);
    const invalidEntry = createFoodEntry({ grams: 5000 });
    const validEntry = createFoodEntry();

    await writeRows(database, foodEntries, [invalidEntry, validEntry]);
    await syncEngine.syncNow();

    expect(await readRejectedEntries(database)).toMatchObject([
      { rowId: invalidEntry.id, rejectionCode: 'invalid_row' },
    ]);
    expect(await readRows(database, foodEntries)).toHaveLength(2);
    expect(await readRows(await restorePhone(user), foodEntries)).toMatchObject([validEntry]);
  });

  it('uploads by itself once the account is entitled', async () => {
    const user = await server.signIn();
    const { database, syncEngine } = await startPhone(user);
    await writeRows(database, foodEntries, [createFoodEntry()]);
    await syncEngine.syncNow();

    await buyPass(user.api);
    await syncEngine.syncNow();

    await expect.poll(() => countPendingRows(database), POLL_OPTIONS).toBe(0);
    expect(await readRows(await restorePhone(user), foodEntries)).toHaveLength(1);
  });
});

describe('a finished session', () => {
  it('is stored once when it is saved twice and the first response is lost', async () => {
    const user = await server.createPaidUser();
    const device = await createDevice(server.apiUrl, user.token);
    const { session, sets } = createSessionRows(12);
    await writeRows(device.getDatabase(), setLogs, sets);
    await Promise.all([1, 2].map(() => writeRows(device.getDatabase(), sessionLogs, [session])));

    await device.sync({ type: 'dropResponse' });
    await device.sync();

    for (const database of [device.getDatabase(), await restorePhone(user)]) {
      expect(await readRows(database, sessionLogs)).toMatchObject([{ id: session.id, xpEarned: 170 }]);
      expect(await readRows(database, setLogs)).toHaveLength(12);
    }
  });

  it('survives a 401 and uploads with the next token of the same account', async () => {
    const user = await server.createPaidUser();
    await user.api.POST('/auth/logout');
    const onUnauthorized = vi.fn();
    const api = createApiClient({ baseUrl: server.apiUrl, getToken: () => user.token, onUnauthorized });
    const { database, syncEngine } = await startPhone({ api });
    await writeRows(database, sessionLogs, [createSessionRows(12).session]);
    await expect(syncEngine.syncNow()).rejects.toMatchObject({ status: 401 });
    syncEngine.stop();

    const sameUser = await server.signIn(user.email);
    await (await startPhone(sameUser, database)).syncEngine.syncNow();

    expect(onUnauthorized).toHaveBeenCalled();
    expect(await readRows(await restorePhone(sameUser), sessionLogs)).toHaveLength(1);
  });
});
