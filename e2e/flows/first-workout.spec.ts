import { createEmail, expect, test } from '../support/app';
import { answerOnboarding, readSignInLink } from '../support/onboarding';
import { playWorkout } from '../support/workout';

test('a new user goes from Welcome to a workout whose sets are in PostgreSQL', async ({
  app,
  page,
  database,
}) => {
  const email = createEmail();
  await page.goto('/');
  await app.pressButton('signIn:welcome.continueWithEmail');
  await app.getControl('textbox', 'signIn:email.label').fill(email);
  await app.pressButton('signIn:email.submit');
  await page.goto(await readSignInLink(email));

  await app.expectText('onboarding:notifications.title');
  await app.pressButton('common:actions.continue');
  await answerOnboarding(app);
  // A restart keeps the answers.
  await page.reload();
  await app.getControl('checkbox', 'onboarding:summary.acknowledge').click();
  await app.pressButton('onboarding:summary.submit');

  await app.pressButton('photos:skip');
  await app.pressButton('projection:seePlan');
  await app.pressButton('plan:preview.unlock');
  await app.pressButton('paywall:startTrial');

  await app.pressButton('home:training.action');
  const setCount = await playWorkout(app);
  await app.pressButton('common:actions.done');

  await expect(app.getControl('button', 'home:streak', { count: 1 })).toBeVisible();
  await expect(
    app.getControl('button', 'achievements:level.open', { level: 1, xp: setCount * 10 + 50 }),
  ).toBeVisible();
  const countSetRows = async () =>
    (
      await database.query('SELECT 1 FROM set_logs JOIN users ON users.id = user_id WHERE email = $1', [
        email,
      ])
    ).rowCount;
  await expect.poll(countSetRows).toBe(setCount);
});
