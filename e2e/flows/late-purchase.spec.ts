import { toLocalDate } from '@aplomb/core';
import { expect, test } from '../support/app';
import { seedPlan } from '../support/plans';

test('a first purchase after the plan has started restarts the plan', async ({ app }) => {
  const { api } = await app.signIn('new', {
    prepare: (account) => seedPlan(account, { requestOffset: -14, startOffset: -14, isPaid: false }),
  });

  await app.pressButton('home:free.action');
  await app.pressButton('paywall:startTrial');

  await expect
    .poll(async () => (await api.GET('/plans/active')).data?.startDate)
    .toBe(toLocalDate(Date.now()));
  await app.expectText('home:training.overline');
});
