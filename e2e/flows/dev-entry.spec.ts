import { expect, test } from '@playwright/test';
import { createSignInPath } from '../../dev/post-dev-route';
import { seedAccount } from '../../dev/seed/seed-account';
import { createEmail } from '../support/app';
import { API_URL } from '../support/environment';

test('the dev panel signs in as a test login', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 844 });
  await page.goto('/');

  await page.getByRole('button', { name: /paid@example.com/ }).click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();

  await expect(page.getByText('Today’s session')).toBeVisible();
});

test('Apple sign-in creates an account from a token that the server verifies', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();

  await expect(page.getByText('What’s your goal?')).toBeVisible();
});

test('the dev panel expires a subscription', async ({ page }) => {
  const email = createEmail();
  await seedAccount({ apiUrl: API_URL, email, locale: 'en', kind: 'paid', historyWeeks: 1 });
  await page.setViewportSize({ width: 1100, height: 844 });
  await page.goto(await createSignInPath(API_URL, email, 'en'));
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(page.getByText('Today’s session')).toBeVisible();

  await page.getByRole('button', { name: 'Expire the subscription now' }).click();

  await expect(page.getByText('Your access has ended')).toBeVisible();
});
