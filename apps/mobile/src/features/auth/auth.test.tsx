import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { countPendingRows } from '@/db/outbox';
import { foodEntries } from '@/db/schema/nutrition';
import { updateSyncState } from '@/db/sync-state';
import { writeRows } from '@/db/writes';
import type { OutgoingChange } from '@/sync/push';
import { hasDatabaseFile } from '@/testing/database-files';
import { createErrorResponse, type Routes } from '@/testing/mock-server';
import { createEntitlement, renderApp, TEST_USER } from '@/testing/render-app';
import { createFoodEntry } from '@/testing/sync-rows';

const OTHER_USER = { id: '11111111-2222-4333-8444-555555555555', email: 'other@example.com' };

/** A server that accepts every row, and records the ids that each token pushed. */
function createRoutes(pushedIdsByToken: Record<string, string[]> = {}): Routes {
  return {
    'POST /sync': ({ changes }: { changes: OutgoingChange[] }, request) => {
      const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
      pushedIdsByToken[token] = [...(pushedIdsByToken[token] ?? []), ...changes.map(({ row }) => row.id)];
      return { cursor: 0, hasMore: false, remainingCount: 0, changes: [], rejectedRows: [] };
    },
    'GET /entitlement': () => createEntitlement('active'),
    'GET /plans/revisions': () => [],
    'GET /photos': () => [],
    'GET /projections': () => [],
  };
}

describe('launch', () => {
  it('shows local data while the server never responds', async () => {
    await renderApp({ routes: { 'POST /sync': () => new Promise(() => undefined) } });

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('holds a new phone on the restore screen until the server answers', async () => {
    const routes: Routes = {};
    await renderApp({
      account: 'new',
      routes,
      prepare: ({ database }) => updateSyncState(database, { lastSyncedAt: null }),
    });
    await screen.findByText('Needs connection');
    expect(screen.getByText('Loading your account')).toBeOnTheScreen();

    Object.assign(routes, createRoutes());
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(screen.queryByText('Loading your account')).toBeNull());
  });
});

describe('after a 401', () => {
  it('erases the data of an account that was deleted on another phone', async () => {
    const deletePhotos = jest.fn(async () => undefined);

    await renderApp({
      routes: { 'POST /sync': () => createErrorResponse(401, 'account_deleted') },
      prepare: async ({ services }) => Object.assign(services.photoStore, { deleteAll: deletePhotos }),
    });

    await waitFor(() => expect(deletePhotos).toHaveBeenCalledWith(TEST_USER.id));
    expect(hasDatabaseFile(`aplomb-${TEST_USER.id}.db`)).toBe(false);
  });

  it('uploads unsynced rows once to the same account, and never to another', async () => {
    const entry = createFoodEntry();
    const routes: Routes = { 'POST /sync': () => createErrorResponse(401, 'unauthorized') };
    const { services, database, getPathname, restart } = await renderApp({
      routes,
      prepare: (context) => writeRows(context.database, foodEntries, [entry]),
    });
    await waitFor(() => expect(getPathname()).toBe('/welcome'));
    const pushedIdsByToken: Record<string, string[]> = {};
    Object.assign(routes, createRoutes(pushedIdsByToken));

    for (const user of [OTHER_USER, TEST_USER]) {
      await services.tokenStore.write({ token: user.email, user });
      await restart();
      await waitFor(() => expect(pushedIdsByToken[user.email]).toBeDefined());
      await act(() => jest.advanceTimersByTimeAsync(1000));
    }

    expect(pushedIdsByToken[OTHER_USER.email]).not.toContain(entry.id);
    expect(pushedIdsByToken[TEST_USER.email]?.filter((id) => id === entry.id)).toHaveLength(1);
    expect(await countPendingRows(database)).toBe(0);
  });
});
