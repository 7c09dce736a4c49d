import type { Pool } from 'pg';
import type { SeededAccount } from '../../dev/seed/seed-account';
import { test, type App } from '../support/app';

const HISTORY_WEEKS = 10;

const ADAPTATIONS = [
  ['raised', 'push-up', 'decline-push-up'],
  ['lowered', 'pike-push-up', 'incline-pike-push-up'],
  ['repeated', 'side-lunge', 'side-lunge'],
  ['setAdded', 'single-leg-calf-raise', 'single-leg-calf-raise'],
  ['skipped', 'lying-leg-raise', 'lying-leg-raise'],
].map(([kind, exerciseId, nextExerciseId]) => ({
  weekIndex: HISTORY_WEEKS,
  kind,
  exerciseId,
  nextExerciseId,
}));

/** Also marks the plan as graded, so that the adaptation job leaves it as it is. */
function storeAdaptations(database: Pool, { plan }: SeededAccount) {
  return database.query(
    'UPDATE plans SET adaptations = $2, graded_week_count = $3, graded_sync_version = 1e9 WHERE id = $1',
    [plan?.id, JSON.stringify(ADAPTATIONS), HISTORY_WEEKS],
  );
}

async function openFirstSession(app: App): Promise<void> {
  await app.page
    .getByRole('button', { name: /\d+\smin,/ })
    .filter({ visible: true })
    .first()
    .click();
  await app.expectText('plan:day.warmUp');
}

test('paid plan', async ({ app, database }) => {
  await app.signIn('paid', {
    historyWeeks: HISTORY_WEEKS,
    prepare: (account) => storeAdaptations(database, account),
  });
  await app.openTab('plan');
  await app.expectText('plan:regenerate.title');
  await app.capture('plan-tab');
  await app.capture('plan-tab-full', { isFull: true });
  await app.pressButton('plan:adaptation.more', { count: ADAPTATIONS.length - 2 });
  await app.capture('plan-adaptations');
  await app.pressButton('common:actions.close');
  await openFirstSession(app);
  await app.capture('plan-day-today');
  await app.pressButton('plan:day.warmUp');
  await app.capture('plan-day-warm-up', { isFull: true });
  await app.pressButton('common:actions.back');

  await app.getControl('tab', 'plan:week', { number: 13 }).click();
  await app.capture('plan-week-future', { isFull: true });
  await app.pressButton('plan:thisWeek');
  for (const number of [9, 7]) await app.getControl('tab', 'plan:week', { number }).click();
  await app.capture('plan-week-past');
  await openFirstSession(app);
  await app.capture('plan-day-done');
});

test('free plan', async ({ app, page }) => {
  const { plan } = await app.signIn('free');
  await app.openTab('plan');
  await app.expectText('plan:regenerate.title');
  await app.capture('plan-tab-free', { isFull: true });
  await openFirstSession(app);
  await app.capture('plan-day-free');
  await page.goto('/plan-preview');
  await app.expectText('plan:preview.overline');
  await app.capture('plan-preview');
  await app.capture('plan-preview-full', { isFull: true });
  await page.goto(`/plan-days/${plan?.days[7]?.id}`);
  await app.expectText('plan:locked.title');
  await app.capture('plan-day-locked');
});

test('expired and finished plan', async ({ app, database }) => {
  await app.signIn('expired', {
    historyWeeks: 2,
    prepare: ({ plan }) =>
      database.query('UPDATE plans SET weeks = 2, end_date = start_date + 13 WHERE id = $1', [plan?.id]),
  });
  await app.openTab('plan');
  await app.expectText('plan:finished.title');
  await app.capture('plan-tab-expired');
});
