import { createEmail, test } from '../support/app';
import { answerOnboarding, readSignInLink } from '../support/onboarding';

test('sign-in', async ({ app, page, context }) => {
  const email = createEmail();
  await page.goto('/');
  await app.expectText('signIn:welcome.points.plan');
  await app.capture('sign-in-1-welcome');
  await app.pressButton('signIn:welcome.continueWithEmail');
  await app.pressButton('signIn:email.submit');
  await app.capture('sign-in-2-email-invalid');
  await app.getControl('textbox', 'signIn:email.label').fill(email);
  await context.setOffline(true);
  await app.pressButton('signIn:email.submit');
  await app.expectText('common:needsConnection.title');
  await app.capture('sign-in-3-offline');
  await context.setOffline(false);
  await app.pressButton('common:actions.retry');
  await app.getControl('textbox', 'signIn:code.label').fill('000000');
  await app.expectText('signIn:errors.invalid_code');
  await app.capture('sign-in-4-code-refused');
  await page.goto(`/open/sign-in#email=${encodeURIComponent(email)}&code=000001`);
  await app.expectText('signIn:link.refused');
  await app.capture('sign-in-5-link-refused');
  await page.goto(await readSignInLink(email));
  await app.expectText('onboarding:notifications.title');
  await app.capture('sign-in-6-notification-prompt');
  await page.goto('/open/sign-in#email=other%40example.com&code=000001');
  await app.expectText('signIn:link.switchTitle');
  await app.capture('sign-in-7-switch-account');
  await page.goto('/open/unknown');
  await app.expectText('common:notFound.title');
  await app.capture('sign-in-8-not-found');
});

test('onboarding', async ({ app, context }) => {
  await app.signIn('new');
  await answerOnboarding(app, (step) => app.capture(`onboarding-${step}`));
  await app.getControl('checkbox', 'onboarding:summary.acknowledge').click();
  await app.capture('onboarding-summary');
  await context.setOffline(true);
  await app.pressButton('onboarding:summary.submit');
  await app.expectText('common:needsConnection.title');
  await app.capture('onboarding-summary-offline');
  await context.setOffline(false);

  await app.pressButton('onboarding:summary.profile');
  await app.getControl('radio', 'onboarding:profile.unitSystems.lb').click();
  await app.getControl('textbox', 'onboarding:profile.age').fill('12');
  await app.getControl('textbox', 'onboarding:profile.height').fill('9');
  await app.getControl('textbox', 'onboarding:profile.startWeight').fill('66');
  await app.pressButton('common:actions.continue');
  await app.capture('onboarding-profile-errors', { isFull: true });

  await app.pressButton('common:actions.back');
  await app.pressButton('common:actions.back');
  for (const checkbox of (await app.page.getByRole('checkbox').all()).slice(2)) await checkbox.click();
  await app.pressButton('common:actions.continue');
  await app.capture('onboarding-weekdays-blocked');
});

test('welcome after a revoked token', async ({ app }) => {
  const { api } = await app.signIn('free');
  await api.POST('/auth/logout');
  await app.expectText('signIn:welcome.sessionExpired');
  await app.capture('sign-in-9-session-expired');
});
