import { test } from '../support/app';

test('library and exercise', async ({ app, page }) => {
  await app.signIn('paid');
  await app.openTab('plan');
  await app.pressButton('plan:library.title');
  await app.expectText('exercises:library.title');
  await app.capture('exercises-library');

  const searchField = page.getByRole('searchbox');
  await searchField.fill('zzzz');
  await app.capture('exercises-library-empty');
  await searchField.fill('push up');
  await app.capture('exercises-library-search');

  await page.getByRole('button', { name: /^(Push-ups?|Pompes),/ }).click();
  await app.expectText('exercises:mistake');
  await app.capture('exercises-exercise');
  await app.capture('exercises-exercise-full', { isFull: true });
});
