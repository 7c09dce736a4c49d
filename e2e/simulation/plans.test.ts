import { randomUUID } from 'node:crypto';

import { addDays, toLocalDate } from '@aplomb/core';
import { beforeAll, expect, it } from 'vitest';

import { getResponseData, type ApiClient } from '@/api/client';
import { readDaySummaries } from '@/features/training/day-summaries';
import { readTrainingStats } from '@/features/training/training-stats';
import { startSyncEngine } from '@/sync/engine';
import { createTestDatabase } from '@/testing/test-database';

import { seedAccount } from '../../dev/seed/seed-account';
import { startTemporaryApi, type TemporaryApi } from '../../dev/testing/temporary-api';

const HISTORY_WEEKS = 3;

let server: TemporaryApi;
beforeAll(async () => {
  server = await startTemporaryApi();
  return server.stop;
}, 120_000);

/** Restores the account on a new phone, and returns what that phone derives from its plans and logs. */
async function restoreHistory(api: ApiClient, today: string) {
  const database = await createTestDatabase();
  const syncEngine = await startSyncEngine(database, api);
  await syncEngine.syncNow();
  syncEngine.stop();
  const range = { startDate: addDays(today, -HISTORY_WEEKS * 7), endDate: addDays(today, -1), today };
  return { stats: await readTrainingStats(database, today), days: await readDaySummaries(database, range) };
}

it('restores the same days, XP and streak on a new phone after a regeneration', async () => {
  const today = toLocalDate(Date.now());
  const email = `${randomUUID()}@example.com`;
  const { api } = await seedAccount({
    apiUrl: server.apiUrl,
    email,
    locale: 'en',
    kind: 'paid',
    historyWeeks: HISTORY_WEEKS,
  });
  const expectedHistory = await restoreHistory(api, today);

  await getResponseData(
    api.POST('/plans', {
      body: {
        id: randomUUID(),
        focus: 'mobility',
        sessionsPerWeek: 2,
        horizonMonths: 3,
        weekdays: [1, 4],
        equipment: ['floor'],
        activityLevel: 3,
        localDate: today,
        disclaimerAcknowledged: true,
      },
    }),
  );

  expect(expectedHistory.stats.streak).toBeGreaterThan(0);
  expect(await restoreHistory(api, today)).toEqual(expectedHistory);
}, 60_000);
