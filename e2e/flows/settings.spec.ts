import { expect, test } from '../support/app';

test('a trainee exports their data, then deletes their photos and their account', async ({
  app,
  page,
  database,
}) => {
  const { user } = await app.signIn('paid', { historyWeeks: 0 });
  const countRows = async (query: string) => (await database.query(query, [user.id])).rowCount;
  await app.pressButton('common:actions.settings');

  const download = page.waitForEvent('download');
  await app.pressButton('settings:export.title');
  expect((await download).suggestedFilename()).toBe('aplomb-export.zip');

  await app.pressButton('settings:deletePhotos.title');
  await app.pressButton('common:actions.delete');
  await app.expectText('settings:deletePhotos.none');
  await expect.poll(() => countRows('SELECT 1 FROM photos WHERE user_id = $1')).toBe(0);

  await app.pressButton('settings:deleteAccount.title');
  await app.getControl('textbox', 'settings:deleteAccount.emailLabel').fill(user.email);
  await app.pressButton('settings:deleteAccount.submit');
  await app.expectText('settings:deleteAccount.done');
  await expect(page).toHaveURL('/welcome');
  expect(await countRows('SELECT 1 FROM users WHERE id = $1')).toBe(0);
});
