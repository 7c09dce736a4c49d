import { addDays, toLocalDate } from '@aplomb/core';
import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/app';
import { chooseRestrictions, openNutritionSection, pressRow, searchFood } from '../support/nutrition';

// Each of these instants falls on another date in UTC.
const LOCAL_TIMES = [
  { timezoneId: 'Europe/Paris', time: '00:30:00+01:00' },
  { timezoneId: 'America/Toronto', time: '21:00:00-05:00' },
];

for (const { timezoneId, time } of LOCAL_TIMES) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`a food logged offline at night in ${timezoneId} keeps its date on the server`, async ({
      app,
      page,
      context,
      database,
    }) => {
      const date = addDays(toLocalDate(Date.now()), 1);
      await page.clock.setSystemTime(`${date}T${time}`);
      const { user } = await app.signIn('paid', { historyWeeks: 0 });
      await app.openTab('nutrition');
      await context.setOffline(true);
      await app.pressButton('nutrition:diary.addFood');
      await searchFood(app, 'bananna');
      await pressRow(app, 'Banana');
      await app.pressButton('nutrition:entry.add');

      await context.setOffline(false);

      const query = 'SELECT date::text, kcal FROM food_entries WHERE user_id = $1';
      await expect
        .poll(async () => (await database.query(query, [user.id])).rows)
        .toEqual([{ date, kcal: 103 }]);
      await expect(page.getByLabel(/^Eaten, 103/)).toBeVisible();
    });
  });
}

test('a vegan shares next week’s shopping list, with an item checked', async ({ app, page }) => {
  await app.signIn('paid', { historyWeeks: 0 });
  await app.openTab('nutrition');
  await openNutritionSection(app, 'mealPlan');
  await chooseRestrictions(app, ['vegan']);
  await app.pressButton('common:actions.save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await openNutritionSection(app, 'shopping');
  await app.getControl('radio', 'nutrition:weeks.next').click();
  const tempeh = page.getByRole('checkbox', { name: /^Tempeh/ });
  await tempeh.click();
  await expect(tempeh).toBeChecked();

  const download = page.waitForEvent('download');
  await app.pressButton('nutrition:shopping.share');

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^☑ Tempeh · /m);
  expect(text).not.toMatch(/Chicken|Egg|Honey/);
});
