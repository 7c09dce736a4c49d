import { test } from '../support/app';

test('offer and membership', async ({ app, page, context }) => {
  await app.signIn('free');
  await app.expectText('home:free.preview');
  await app.capture('home-free', { isFull: true });

  await context.setOffline(true);
  await app.pressButton('home:free.action');
  await app.expectText('common:needsConnection.title');
  await app.capture('paywall-offline');
  await context.setOffline(false);
  await app.pressButton('common:actions.close');

  await app.pressButton('home:free.action');
  await app.expectText('paywall:product.monthly');
  await app.capture('paywall-offer');
  await app.capture('paywall-offer-full', { isFull: true });
  await app.pressButton('paywall:restore');
  await app.expectText('paywall:outcome.nothingToRestore');
  await app.capture('paywall-nothing-to-restore');

  await app.pressButton('paywall:startTrial');
  await app.expectText('paywall:outcome.success');
  await app.capture('paywall-success');
  await page.goto('/paywall');
  await app.expectText('paywall:membership.trial.title');
  await app.capture('paywall-trial');
  await app.pressButton('paywall:manage');
  await app.expectText('paywall:membership.cancelled.title');
  await app.capture('paywall-subscription-cancelled');
});

test('loading and a failed purchase', async ({ app, page }) => {
  await app.setOutcomes({ billing: 'failed' });
  await app.signIn('free');
  const productsRoute = new Promise<() => Promise<void>>(
    (resolve) => void page.route('**/products', (route) => resolve(() => route.continue())),
  );
  await app.pressButton('home:free.action');
  await app.capture('paywall-loading');
  await (
    await productsRoute
  )();
  await app.getControl('radio', 'paywall:product.pass', { months: 3 }).click();
  await app.pressButton('paywall:buyPass');
  await app.expectText('paywall:outcome.failed');
  await app.capture('paywall-failed');
});

for (const outcome of ['cancelled', 'unavailable'] as const) {
  test(`a purchase that ends as ${outcome}`, async ({ app }) => {
    await app.setOutcomes({ billing: outcome });
    await app.signIn('free');
    await app.pressButton('home:free.action');
    await app.pressButton('paywall:startTrial');
    await app.expectText(`paywall:outcome.${outcome}`);
    await app.capture(`paywall-${outcome}`);
  });
}
