import { toLocalDate, type EntitlementStatus } from '@aplomb/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes';
import { useOutcomes } from '../../../../dev/fakes/outcomes';
import type { Database } from '@/db/database';
import { storeEntitlement } from '@/db/entitlement';
import { storePlans, type PlanWithDays } from '@/db/plans';
import { PROFILE_ID } from '@/db/row-ids';
import { profiles } from '@/db/schema/account';
import type { Entitlement } from '@/db/schema/entitlement';
import { updateSyncState } from '@/db/sync-state';
import { writeRows } from '@/db/writes';
import { useAuthStore } from '@/features/auth/auth-store';
import { resetDraft } from '@/features/onboarding/draft-store';
import { updateDeviceSettings, useDeviceSettings } from '@/hooks/use-device-settings';
import { ServicesContext } from '@/services/services';
import { openSqlDriver } from './database-files';
import { mockServer, type Routes } from './mock-server';
import { createPlan, TEST_PROFILE } from './plan-fixtures';
import { createTestDatabase } from './test-database';

export const TEST_USER = { id: '7b0c1f52-4d3e-4a6b-9c1d-2e5f8a7b6c4d', email: 'trainee@example.com' };

/** Monday 11 January 2027, 09:00 local time. */
const DEFAULT_NOW = new Date(2027, 0, 11, 9);
const ROUTE_DIRECTORY = path.join(__dirname, '../app');

export function createEntitlement(
  status: EntitlementStatus,
  overrides: Partial<Entitlement> = {},
): Entitlement {
  const isFree = status === 'free';
  const expiresAt = status === 'expired' ? '2026-12-01T00:00:00.000Z' : '2030-01-01T00:00:00.000Z';
  return {
    status,
    productId: isFree ? null : 'pass_12',
    expiresAt: isFree ? null : expiresAt,
    renews: false,
    isTrialAvailable: isFree,
    firstEntitledAt: isFree ? null : '2020-01-01T00:00:00.000Z',
    ...overrides,
  };
}

interface AppOptions {
  url?: string;
  now?: Date;
  /** `new` is signed in without a profile or plan. */
  account?: 'signedOut' | 'new' | 'free' | 'active' | 'expired';
  /** Defaults to a plan that starts today. */
  plan?: PlanWithDays;
  deviceSettings?: Parameters<typeof updateDeviceSettings>[0];
  /** Without routes the app is offline. */
  routes?: Routes;
  /** Runs before launch, after the account's default rows are stored. */
  prepare?: (context: { database: Database; services: FakeServices }) => Promise<unknown>;
}

interface RenderedApp {
  services: FakeServices;
  /** A second connection to the account's database. Writes through it do not refresh the screens. */
  database: Database;
  getPathname: () => string;
  /** Unmounts the app and launches it again on the same storage. */
  restart: (url?: string) => Promise<void>;
}

async function launchApp(services: FakeServices, url: string): Promise<ReturnType<typeof renderRouter>> {
  const result = renderRouter(ROUTE_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(useAuthStore.getState().status).not.toBe('loading'));
  return result;
}

/** Launches the whole app on real SQLite, with the fakes from dev/ and Jest's fake timers. */
export async function renderApp(options: AppOptions = {}): Promise<RenderedApp> {
  const { url = '/', now = DEFAULT_NOW, account = 'active', routes = {} } = options;
  jest.useRealTimers();
  const database = await createTestDatabase(await openSqlDriver(`aplomb-${TEST_USER.id}.db`));
  jest.useFakeTimers({ now });
  mockServer(routes);
  resetDraft();
  useOutcomes.setState({}, true);
  useAuthStore.setState(useAuthStore.getInitialState());
  updateDeviceSettings({
    ...useDeviceSettings.getInitialState(),
    locale: 'en',
    units: 'kg',
    notifPermission: 'granted',
    ...options.deviceSettings,
  });
  const services = createFakeServices('http://localhost');

  if (account !== 'signedOut') {
    await services.tokenStore.write({ token: 'test-token', user: TEST_USER });
    await updateSyncState(database, { lastSyncedAt: now.toISOString() });
    await storeEntitlement(database, createEntitlement(account === 'new' ? 'free' : account));
  }
  if (account !== 'signedOut' && account !== 'new') {
    await writeRows(database, profiles, [{ id: PROFILE_ID, ...TEST_PROFILE }]);
    await storePlans(database, [
      options.plan ?? createPlan({ startDate: toLocalDate(now), isLocked: account === 'free' }),
    ]);
  }
  await options.prepare?.({ database, services });

  let result = await launchApp(services, url);
  return {
    services,
    database,
    getPathname: () => result.getPathname(),
    restart: async (restartUrl = '/') => {
      screen.unmount();
      await act(() => jest.advanceTimersByTimeAsync(0));
      result = await launchApp(services, restartUrl);
    },
  };
}
