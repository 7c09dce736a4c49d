import { randomUUID } from 'node:crypto';

import { addDays, addMonths, toLocalDate, type Locale } from '@aplomb/core';

import { createAccountChanges } from '../../dev/seed/account-changes';
import { toTimestamp, type Change } from '../../dev/seed/changes';
import { createCheckIns } from '../../dev/seed/check-ins';
import { PERSONAS } from '../../dev/seed/personas';
import type { SeededAccount } from '../../dev/seed/seed-account';
import { postReceipt, pushChanges } from '../../dev/seed/seed-client';
import { test, type App } from '../support/app';
import { attachCheckInPhoto, fillCheckIn } from '../support/check-in';

async function scrollToText(app: App, key: string): Promise<void> {
  await app.page
    .getByText(app.t(key), { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Without session logs, whose restore would dominate the run. */
async function seedYearOfCheckIns(account: SeededAccount, locale: Locale): Promise<void> {
  const today = toLocalDate(Date.now());
  const startDate = addDays(today, -357);
  const { focus, sessionsPerWeek, equipment, activityLevel } = PERSONAS[locale];
  await postReceipt(account, {
    productId: 'pass_12',
    purchasedAt: toTimestamp(startDate, 0),
    expiresAt: toTimestamp(addMonths(startDate, 12), 0),
  });
  await account.api.POST('/plans', {
    body: {
      id: randomUUID(),
      focus,
      sessionsPerWeek,
      equipment,
      activityLevel,
      horizonMonths: 12,
      weekdays: [1, 2, 4, 5],
      localDate: startDate,
      disclaimerAcknowledged: true,
    },
  });
  await pushChanges(account, [
    ...createAccountChanges(locale, startDate, today),
    ...createCheckIns(PERSONAS[locale], startDate, today).map((row): Change => ({ table: 'checkIns', row })),
  ]);
}

test('progress with ten weeks of history', async ({ app, page }) => {
  await app.signIn('paid');
  await app.openTab('progress');
  await app.expectText('progress:weight.status.onTrack.label');
  await app.capture('progress-1-tab');
  await app.pressButton('progress:calendar.previousMonth');
  await page
    .getByRole('button', { name: new RegExp(`, ${app.t('progress:calendar.status.done')}$`) })
    .first()
    .waitFor();
  await scrollToText(app, 'progress:calendar.title');
  await app.capture('progress-2-calendar');
  await scrollToText(app, 'progress:comparison.title');
  await app.capture('progress-3-comparison');
  await scrollToText(app, 'progress:strength.title');
  await app.capture('progress-4-strength');
  await app.pressButton('activity:connect');
  await scrollToText(app, 'activity:title');
  await app.capture('progress-5-activity');
  await app.getControl('radio', 'activity:days', { dayCount: 30 }).click();
  await page.getByRole('slider').last().click();
  await app.capture('progress-6-activity-month');
  await app.pressButton('progress:comparator.title');
  await app.capture('progress-7-comparator');
  await app.pressButton('common:actions.back');
  await app.pressButton('progress:strength.seeAll');
  await app.capture('progress-8-progressions');
  await app.getControl('radio', 'progress:strength.records').click();
  await app.capture('progress-9-records');
});

test('check-in', async ({ app, context }) => {
  await app.signIn('paid');
  await app.openTab('progress');
  await app.pressButton('progress:checkIns.action');
  await app.capture('check-in-1-empty');
  await app.pressButton('checkIn:form.save');
  await app.capture('check-in-2-invalid');
  await fillCheckIn(app, '120');
  await app.pressButton('checkIn:form.save');
  await app.capture('check-in-3-jump');
  await app.pressButton('checkIn:jump.cancel');
  await fillCheckIn(app, app.locale === 'fr' ? '65,1' : '83.1');
  await attachCheckInPhoto(app);
  await app.capture('check-in-4-filled');
  await context.setOffline(true);
  await app.pressButton('checkIn:form.save');
  await app.expectText('checkIn:result.title');
  await app.capture('check-in-5-saved-offline');
  await context.setOffline(false);
  await app.pressButton('common:actions.done');
  await app.pressButton('progress:checkIns.title');
  await app.capture('check-in-6-history');
});

test('progress on day one', async ({ app, page }) => {
  await app.setOutcomes({ activity: 'denied' });
  await app.signIn('paid', { historyWeeks: 0 });
  await app.openTab('progress');
  await app.pressButton('activity:connect');
  await app.expectText('activity:states.denied.title');
  await app.capture('progress-day-one', { isFull: true });
  await app.pressButton('progress:checkIns.title');
  await app.capture('check-in-history-empty');
  await page.goto('/compare');
  await app.expectText('progress:comparator.empty.title');
  await app.capture('progress-comparator-empty');
});

test('progress after a year', async ({ app }) => {
  await app.signIn('new', { prepare: (account) => seedYearOfCheckIns(account, app.locale) });
  await app.openTab('progress');
  await app.getControl('radio', 'progress:period.year').click();
  await app.expectText('progress:weight.projectedRange');
  await app.capture('progress-year');
});

for (const kind of ['free', 'expired'] as const) {
  test(`progress when ${kind}`, async ({ app }) => {
    await app.signIn(kind);
    await app.openTab('progress');
    await app.expectText('progress:weight.projectedRange');
    await app.capture(`progress-${kind}`);
  });
}

for (const outcome of ['denied', 'empty', 'unavailable'] as const) {
  test(`health data that is ${outcome}`, async ({ app }) => {
    await app.setOutcomes({ activity: outcome });
    await app.signIn('paid', { historyWeeks: 0 });
    await app.openTab('progress');
    if (outcome !== 'unavailable') await app.pressButton('activity:connect');
    await app.expectText(`activity:states.${outcome}.title`);
    await scrollToText(app, 'activity:title');
    await app.capture(`progress-activity-${outcome}`);
  });
}
