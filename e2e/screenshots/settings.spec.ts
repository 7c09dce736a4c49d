import type { Route } from '@playwright/test';

import { expect, test } from '../support/app';
import { API_URL } from '../support/environment';
import { blockApi, reconnect } from '../support/network';

const SYNC_URL = `${API_URL}/sync`;

test('settings', async ({ app, page, context }) => {
  await app.setOutcomes({ exactAlarms: 'denied' });
  await app.signIn('paid', { historyWeeks: 0 });
  await app.pressButton('common:actions.settings');
  await app.expectText('sync:summary.synced');
  await app.capture('settings', { isFull: true });

  await app.pressButton('settings:reminderTime.title');
  await app.capture('settings-reminder-time');
  await app.pressButton('common:actions.close');

  await app.pressButton('settings:profile.title');
  await app.capture('settings-profile', { isFull: true });
  await app.getControl('textbox', 'onboarding:profile.startWeight').fill('29,9');
  await app.pressButton('common:actions.save');
  await app.capture('settings-profile-invalid');
  await app.getControl('textbox', 'onboarding:profile.startWeight').fill('72,4');
  await app.pressButton('common:actions.save');
  await app.expectText('settings:profile.saved');
  await expect(page.getByText(app.t('settings:profile.saved'))).not.toBeInViewport();

  await app.pressButton('sync:title');
  await app.capture('settings-sync');
  await app.pressButton('common:actions.back');

  await app.pressButton('settings:about.title');
  await app.capture('settings-about', { isFull: true });
  await app.pressButton('common:actions.back');

  await app.pressButton('settings:deletePhotos.title');
  await app.capture('settings-delete-photos');
  await app.pressButton('common:actions.cancel');

  await blockApi(context);
  await app.getControl('switch', 'settings:notifications.title').click();
  await app.pressButton('settings:export.title');
  await app.capture('settings-offline');

  await app.pressButton('settings:signOut.title');
  await app.capture('settings-sign-out-unsynced');
  await app.pressButton('common:actions.cancel');

  await app.pressButton('sync:title');
  await app.capture('settings-sync-offline');
  await app.pressButton('common:actions.back');

  await app.pressButton('settings:deleteAccount.title');
  await app.capture('settings-delete-account');
  await app.getControl('textbox', 'settings:deleteAccount.emailLabel').fill('someone@example.com');
  await app.pressButton('settings:deleteAccount.submit');
  await app.capture('settings-delete-account-mismatch');
  await app.pressButton('common:actions.back');

  await reconnect(context);
  await page.route(SYNC_URL, async (route) => {
    const { cursor, changes } = route.request().postDataJSON();
    const rejectedRows = changes.map(({ table, row }: { table: string; row: { id: string } }) => ({
      table,
      id: row.id,
      code: 'entitlement_expired',
    }));
    await route.fulfill({ json: { cursor, hasMore: false, remainingCount: 0, changes: [], rejectedRows } });
  });
  await app.getControl('switch', 'settings:notifications.title').click();
  await app.pressButton('sync:title');
  await app.expectText('sync:rejected.title');
  await app.capture('settings-sync-rejected', { isFull: true });
});

test('restore, then settings of an expired account without the notification permission', async ({
  app,
  page,
}) => {
  const secondPage = page.waitForRequest(
    (request) => request.url() === SYNC_URL && request.postDataJSON()?.cursor > 0,
  );
  const heldRoutes: Route[] = [];
  await page.route(SYNC_URL, (route) =>
    route.request().postDataJSON().cursor > 0 ? heldRoutes.push(route) : route.fallback(),
  );
  await app.setOutcomes({ notificationPermission: 'denied' });
  const signIn = app.signIn('expired');

  await secondPage;
  await app.capture('restore');
  await page.route(SYNC_URL, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await app.capture('restore-offline');
  await page.unrouteAll();
  await signIn;

  await app.pressButton('common:actions.settings');
  await app.capture('settings-expired-denied', { isFull: true });
});
