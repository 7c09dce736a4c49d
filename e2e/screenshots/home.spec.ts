import { test } from '../support/app';
import { seedPlan } from '../support/plans';
import { logSets, playWorkout } from '../support/workout';

test('home through a training day', async ({ app }) => {
  await app.signIn('paid');
  await app.expectText('home:training.overline');
  await app.capture('home-training');
  await app.capture('home-training-full', { isFull: true });

  await app.pressButton('home:training.action');
  await logSets(app, 2);
  await app.pressButton('session:header.minimize');
  await app.expectText('home:inProgress.overline');
  await app.capture('home-in-progress');

  await app.pressButton('home:inProgress.action');
  await app.pressButton('session:header.finish');
  await app.pressButton('session:finish.confirm');
  await app.pressButton('common:actions.done');
  await app.expectText('home:partial.overline');
  await app.capture('home-partial');

  await app.pressButton('home:partial.action');
  await playWorkout(app);
  await app.pressButton('common:actions.done');
  await app.expectText('home:done.overline');
  await app.capture('home-done');
});

test('home on a rest day', async ({ app }) => {
  await app.signIn('new', {
    prepare: (account) => seedPlan(account, { requestOffset: -3, startOffset: -3, isPaid: true }),
  });
  await app.expectText('home:rest.title');
  await app.capture('home-rest');
  await app.pressButton('home:extra.action');
  await app.capture('home-extra-session');
});

test('home before the plan starts', async ({ app }) => {
  await app.signIn('new', {
    prepare: (account) => seedPlan(account, { requestOffset: 0, startOffset: 1, isPaid: true }),
  });
  await app.expectText('home:extra.action');
  await app.capture('home-not-started');
});

test('home after the plan ends', async ({ app }) => {
  await app.signIn('new', {
    prepare: (account) => seedPlan(account, { requestOffset: -92, startOffset: -92, isPaid: true }),
  });
  await app.expectText('plan:finished.title');
  await app.capture('home-finished');
  await app.pressButton('plan:finished.action');
  for (let step = 0; step < 5; step++) await app.pressButton('common:actions.continue');
  await app.capture('regeneration-profile');
  for (let step = 0; step < 2; step++) await app.pressButton('common:actions.continue');
  await app.pressButton('onboarding:regeneration.submit');
  await app.capture('regeneration-confirm');
  await app.pressButton('onboarding:regeneration.confirm');
  await app.expectText('plan:regenerate.title');
  await app.capture('regeneration-done');
});

test('home after expiry', async ({ app }) => {
  await app.signIn('expired');
  await app.expectText('paywall:expired.title');
  await app.capture('home-expired', { isFull: true });
});
