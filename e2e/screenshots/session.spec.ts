import { randomUUID } from 'node:crypto';

import { toLocalDate } from '@aplomb/core';

import { createRowVersion } from '../../dev/seed/changes';
import type { SeededAccount } from '../../dev/seed/seed-account';
import { pushChanges } from '../../dev/seed/seed-client';
import { expect, test, type App } from '../support/app';
import { goToNextSet, logSets, playWorkout, startTodaysSession } from '../support/workout';

/** Starts a session with a per-side hold and one of the longest exercise names, whatever the plan prescribes. */
function startSessionWithHolds(account: SeededAccount): Promise<void> {
  const startedAt = new Date().toISOString();
  const items = [
    { exerciseId: 'side-plank', sets: 2, targetSeconds: 20, restSec: 60 },
    { exerciseId: 'foot-assisted-ring-pull-up', sets: 5, targetReps: 8, restSec: 12 },
  ];
  const row = {
    ...createRowVersion(randomUUID(), startedAt),
    planDayId: randomUUID(),
    date: toLocalDate(Date.now()),
    startedAt,
    isExtra: false,
    xpEarned: 0,
    prescription: {
      id: 'holds',
      nameKey: 'upperBodyA',
      format: 'sets' as const,
      estimatedMinutes: 20,
      items,
      warmUpItems: [],
    },
  };
  return pushChanges(account, [{ table: 'sessionLogs', row }]);
}

function pressButtonContaining(app: App, text: string | RegExp): Promise<void> {
  return app.page.getByRole('button', { name: text }).filter({ visible: true }).first().click();
}

test('a whole session', async ({ app, page }) => {
  await app.signIn('paid');
  await startTodaysSession(app);
  await app.expectText('session:warmUp.skip');
  await app.capture('session-01-warm-up');
  await goToNextSet(app);
  await app.capture('session-02-set');
  await app.pressButton('session:swap.open');
  await app.capture('session-03-swap');
  await app.pressButton('common:actions.close');
  const input = page.getByRole('textbox');
  await input.fill('999');
  await app.capture('session-04-invalid');
  await input.fill('16');
  await app.pressButton('session:set.log');
  await expect(page.getByRole('timer')).toBeVisible();
  await app.capture('session-05-rest');
  await logSets(app, 2);
  await pressButtonContaining(app, app.t('session:header.overview', { sets: '' }));
  await app.capture('session-06-overview');
  await app.pressButton('common:actions.close');
  await app.pressButton('session:header.minimize');
  await app.openTab('plan');
  await app.capture('session-07-resume-bar');
  await pressButtonContaining(app, /3\/\d+ s/);
  await playWorkout(app);
  await app.capture('session-08-summary');
  await page.waitForTimeout(3000);
  await app.capture('session-09-summary-full', { isFull: true });
});

test('holds and a partial session', async ({ app, page }) => {
  await app.setOutcomes({ exactAlarms: 'denied' });
  await app.signIn('paid', { historyWeeks: 0, prepare: startSessionWithHolds });
  await page.goto('/session');
  await app.expectText('session:hold.start');
  await app.capture('session-10-hold-ready');
  await app.pressButton('session:hold.start');
  await app.capture('session-11-hold-lead-in');
  await page.waitForTimeout(6000);
  await app.capture('session-12-hold-running');
  await app.pressButton('session:hold.nextSide');
  await app.expectText('session:hold.side', { number: 2 });
  await page.waitForTimeout(3000);
  await app.pressButton('session:hold.pause');
  await app.capture('session-13-hold-paused');
  await app.pressButton('session:hold.stop');
  await app.capture('session-14-hold-measured');
  await app.pressButton('session:set.log');
  await app.capture('session-15-rest-exact-alarm');
  await logSets(app, 1);
  await goToNextSet(app);
  await app.capture('session-16-long-name');
  await app.pressButton('session:header.finish');
  await app.capture('session-17-finish-early');
  await app.pressButton('session:finish.cancel');
  await pressButtonContaining(app, app.t('session:header.overview', { sets: '' }));
  await pressButtonContaining(app, app.t('session:overview.skip', { name: '' }));
  await app.pressButton('common:actions.close');
  await app.capture('session-18-complete-with-skip');
  await app.pressButton('session:finish.confirm');
  await app.expectText('session:summary.partial');
  await app.capture('session-19-summary-partial');
});

test('history and achievements', async ({ app, page }) => {
  const { plan } = await app.signIn('paid');
  await page.goto('/history');
  await expect(page.getByRole('button', { name: /XP/ }).first()).toBeVisible();
  await app.capture('history-1-list');
  await pressButtonContaining(app, /\+\d+\sXP/);
  await app.capture('history-2-detail', { isFull: true });
  await pressButtonContaining(app, /^Corr/);
  await app.capture('history-3-correction');
  await page.goto(`/exercises/${plan?.days[63]?.template?.items[0]?.exerciseId}`);
  await app.expectText('history:exercise.record');
  await app.capture('history-4-exercise', { isFull: true });
  await page.goto('/achievements');
  await app.expectText('achievements:categories.volume');
  await app.capture('achievements-1-grid');
  await app.capture('achievements-2-full', { isFull: true });
  await app.pressButton('achievements:badges.streak30.name');
  await app.capture('achievements-3-locked');
});

test('empty history and achievements', async ({ app, page }) => {
  await app.signIn('free');
  await page.goto('/history');
  await app.expectText('history:empty.title');
  await app.capture('history-5-empty');
  await page.goto(`/history/${randomUUID()}`);
  await app.expectText('history:notFound.title');
  await app.capture('history-6-not-found');
  await page.goto('/achievements');
  await app.expectText('achievements:categories.volume');
  await app.capture('achievements-4-empty');
});

test('expired history', async ({ app, page }) => {
  await app.signIn('expired');
  await page.goto('/history');
  await pressButtonContaining(app, /\+\d+\sXP/);
  await app.capture('history-7-expired');
});
