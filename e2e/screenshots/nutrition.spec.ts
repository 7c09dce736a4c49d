import { expect, test, type App } from '../support/app';
import { chooseRestrictions, openNutritionSection, pressRow, searchFood } from '../support/nutrition';

function pressForMeal(app: App, key: string, mealType: string): Promise<void> {
  return app.pressButton(key, { meal: app.t(`nutrition:mealTypes.${mealType}`) });
}

test('diary and food logging', async ({ app, page, context }) => {
  const isFrench = app.locale === 'fr';
  await app.signIn('paid', { historyWeeks: 2 });
  await app.openTab('nutrition');
  await pressForMeal(app, 'nutrition:diary.markEaten', 'breakfast');
  await pressForMeal(app, 'nutrition:diary.markEaten', 'lunch');
  await app.getControl('button', 'nutrition:days.previous').scrollIntoViewIfNeeded();
  await expect(page.getByLabel(app.t('nutrition:diary.markEaten', { meal: '' }))).toHaveCount(2);
  await expect(app.getControl('button', 'common:actions.undo')).toBeHidden();
  await app.capture('nutrition-01-diary');
  await app.capture('nutrition-02-diary-full', { isFull: true });
  await app.pressButton('nutrition:intake.target');
  await app.capture('nutrition-03-target');
  await app.pressButton('common:actions.close');
  await pressForMeal(app, 'nutrition:swap.open', 'dinner');
  await app.capture('nutrition-04-swap');
  await app.pressButton('common:actions.close');

  await context.setOffline(true);
  await app.pressButton('nutrition:diary.addFood');
  await app.capture('nutrition-05-add-offline');
  await context.setOffline(false);
  await searchFood(app, isFrench ? 'poulet' : 'chicken');
  await app.capture('nutrition-06-search');
  await pressRow(app, isFrench ? 'Blanc de poulet cuit' : 'Chicken breast, cooked');
  await app.capture('nutrition-07-entry');
  await app.getControl('radio', 'nutrition:entry.grams').click();
  await app.getControl('textbox', 'nutrition:entry.amount').fill('2500');
  await app.capture('nutrition-08-entry-invalid');
  await app.pressButton('common:actions.back');
  await searchFood(app, 'Zorblax');
  await app.capture('nutrition-09-search-empty');
  await app.pressButton('nutrition:addFood.empty.action');
  await app.getControl('textbox', 'nutrition:customFood.calories').fill('1650');
  await app.pressButton('common:actions.save');
  await app.capture('nutrition-10-custom-food-invalid');
});

test('meal plan, recipes and shopping list', async ({ app, page }) => {
  await app.signIn('paid', { historyWeeks: 0 });
  await app.openTab('nutrition');
  await openNutritionSection(app, 'mealPlan');
  await app.getControl('radio', 'nutrition:weeks.next').click();
  await app.expectText('nutrition:mealPlan.dayTotal');
  await app.capture('nutrition-11-meal-plan', { isFull: true });
  await pressRow(app, app.t('nutrition:mealTypes.lunch'));
  await app.capture('nutrition-12-recipe', { isFull: true });
  await app.pressButton('common:actions.back');
  await openNutritionSection(app, 'recipes');
  await app.capture('nutrition-13-recipes');
  await app.getControl('searchbox', 'nutrition:recipes.search').fill('Zorblax');
  await app.capture('nutrition-14-recipes-empty');
  await openNutritionSection(app, 'shopping');
  await app.getControl('radio', 'nutrition:weeks.next').click();
  await page.getByRole('checkbox').nth(1).click();
  await app.capture('nutrition-15-shopping');

  await openNutritionSection(app, 'mealPlan');
  await chooseRestrictions(app, ['vegan', 'glutenFree']);
  await app.capture('nutrition-16-diet');
  await app.pressButton('common:actions.save');
  await pressForMeal(app, 'nutrition:swap.open', 'dinner');
  await page.getByRole('dialog').getByRole('button', { name: /kcal/ }).last().click();
  await app.expectText('nutrition:mealPlan.shortfallAdvice');
  await app.capture('nutrition-17-shortfall', { isFull: true });
});

for (const kind of ['free', 'expired'] as const) {
  test(`nutrition when ${kind}`, async ({ app }) => {
    await app.signIn(kind, { historyWeeks: 2 });
    await app.openTab('nutrition');
    await app.expectText(kind === 'free' ? 'nutrition:locked.title' : 'nutrition:intake.eaten');
    await app.capture(`nutrition-18-${kind}`);
  });
}
