import { act, screen, waitFor } from '@testing-library/react-native';
import type { Database } from '@/db/database';
import { storeEntitlement } from '@/db/entitlement';
import { finishSession } from '@/features/training/session-store';
import { createPlan } from '@/testing/plan-fixtures';
import { createEntitlement, renderApp } from '@/testing/render-app';
import { logSets, startPlannedSession } from '@/testing/session-fixtures';

const PLAN = { ...createPlan({ startDate: '2027-01-04' }), generatedAt: '2027-01-03T12:00:00.000Z' };
const ENTITLEMENT = createEntitlement('active', { firstEntitledAt: new Date(2027, 0, 5, 1).toISOString() });

/** Returns the handler of POST /plans. */
async function launchAfterLatePurchase(prepareLogs?: (database: Database) => Promise<void>) {
  const createPlanRoute = jest.fn(() => new Promise(() => undefined));
  await renderApp({
    plan: PLAN,
    routes: {
      'POST /plans': createPlanRoute,
      'POST /sync': () => ({ cursor: 0, hasMore: false, remainingCount: 0, changes: [], rejectedRows: [] }),
      'GET /entitlement': () => ENTITLEMENT,
      'GET /plans/revisions': () => [PLAN],
      'GET /photos': () => [],
      'GET /projections': () => [],
    },
    async prepare({ database }) {
      await storeEntitlement(database, ENTITLEMENT);
      await prepareLogs?.(database);
    },
  });
  await screen.findByRole('tab', { name: 'Home' });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return createPlanRoute;
}

it('restarts a plan whose first day passed before the first purchase', async () => {
  const createPlanRoute = await launchAfterLatePurchase();

  await waitFor(() => expect(createPlanRoute).toHaveBeenCalledTimes(1));
});

it('keeps a plan with a finished session when a time zone change makes the purchase look late', async () => {
  const createPlanRoute = await launchAfterLatePurchase(async (database) => {
    const sessionLogId = await startPlannedSession(database, '2027-01-04');
    await logSets(database, sessionLogId, 1);
    await finishSession(database, sessionLogId);
  });

  expect(createPlanRoute).not.toHaveBeenCalled();
});
