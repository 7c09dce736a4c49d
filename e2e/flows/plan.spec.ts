import { expect, test } from '../support/app';

test('acceptance check 4: week 2 is blurred for a free user, and a tap opens the Paywall', async ({
  app,
  page,
}) => {
  await app.signIn('free');
  await app.openTab('plan');
  const week = app.getControl('button', 'plan:week', { number: 2 });
  await expect(week.getByTestId('week-blur')).toHaveCSS('backdrop-filter', /blur\(\d/);

  await week.click();

  await expect(page).toHaveURL(/\/paywall$/);
});

test('regeneration needs a connection, and replaces the plan on Retry', async ({ app, page, context }) => {
  await app.signIn('paid', { historyWeeks: 1 });
  await app.openTab('plan');
  await app.pressButton('plan:regenerate.title');
  await expect(app.getControl('radio', 'common:focus.definition')).toBeChecked();
  await app.getControl('radio', 'common:focus.skills').click();
  for (const step of ['focus', 'sessions', 'horizon', 'weekdays', 'equipment', 'profile', 'level']) {
    await app.expectText(`onboarding:steps.${step}.title`);
    await app.pressButton('common:actions.continue');
  }

  await context.setOffline(true);
  await app.pressButton('onboarding:regeneration.submit');
  await app.pressButton('onboarding:regeneration.confirm');
  await app.expectText('common:needsConnection.title');
  await context.setOffline(false);
  await app.pressButton('common:actions.retry');

  await expect(page).toHaveURL(/\/plan$/);
  await expect(page.getByRole('heading', { name: app.t('common:focus.skills') })).toBeVisible();
  await app.expectText('plan:weekOf', { number: 1, count: 26 });
});
