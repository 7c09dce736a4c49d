import { PREFERENCES_ID } from '@/db/row-ids';

import { pushChanges } from '../../dev/seed/seed-client';
import { expect, test } from '../support/app';
import { blockApi, reconnect } from '../support/network';
import { playWorkout, startTodaysSession } from '../support/workout';

test('a workout finished offline survives a reload, and each set reaches the server once', async ({
  app,
  page,
  context,
  database,
}) => {
  const account = await app.signIn('paid', { historyWeeks: 0 });
  const countServerSets = async () => {
    const { rows } = await database.query(
      `SELECT count(*)::int AS "rowCount", count(DISTINCT (item_index, set_index))::int AS "setCount"
       FROM set_logs WHERE user_id = $1`,
      [account.user.id],
    );
    return rows[0];
  };
  await blockApi(context);
  await startTodaysSession(app);
  const setCount = await playWorkout(app);

  await page.goto('/settings/sync');
  await app.expectText('common:needsConnection.title');
  expect(await countServerSets()).toEqual({ rowCount: 0, setCount: 0 });
  await reconnect(context);

  await app.expectText('sync:summary.synced');
  expect(await countServerSets()).toEqual({ rowCount: setCount, setCount });
});

test('a language change on another phone applies at once', async ({ app, page }) => {
  const account = await app.signIn('free');
  await app.pressButton('common:actions.settings');
  await app.expectText('sync:summary.synced');

  await pushChanges(account, [
    {
      table: 'preferences',
      row: {
        id: PREFERENCES_ID,
        updatedAt: new Date().toISOString(),
        deletedAt: null,
        locale: 'fr',
        units: 'kg',
        timeZone: 'UTC',
        notificationsEnabled: true,
        notifPermission: 'granted',
        reminderTime: '18:00',
        dietaryRestrictions: [],
      },
    },
  ]);

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
});
