import type { App } from './app';

type SectionName = 'diary' | 'mealPlan' | 'recipes' | 'shopping';

export function openNutritionSection(app: App, name: SectionName): Promise<void> {
  return app.getControl('tab', `nutrition:sections.${name}`).click();
}

export function searchFood(app: App, query: string): Promise<void> {
  return app.getControl('searchbox', 'nutrition:addFood.search').fill(query);
}

/** Presses the first visible row whose label starts with name. */
export function pressRow(app: App, name: string): Promise<void> {
  return app.page
    .getByRole('button', { name: new RegExp(`^${name}, `) })
    .filter({ visible: true })
    .first()
    .click();
}

export async function chooseRestrictions(app: App, restrictions: readonly string[]): Promise<void> {
  await app.pressButton('nutrition:diet.title');
  for (const restriction of restrictions)
    await app.getControl('checkbox', `nutrition:restrictions.${restriction}.name`).click();
}
