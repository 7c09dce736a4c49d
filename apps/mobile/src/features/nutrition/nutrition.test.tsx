import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { readRows } from '@/db/reads';
import { customFoods, foodEntries } from '@/db/schema/nutrition';
import { writeRows } from '@/db/writes';
import { renderApp } from '@/testing/render-app';
import { createFoodEntry } from '@/testing/sync-rows';

import { refreshNutritionTarget } from './data/meal-planning';
import { readMeals } from './data/meals';

const TODAY = '2027-01-11';
const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync });

async function press(role: 'button' | 'radio' | 'checkbox' | 'tab', ...names: (string | RegExp)[]) {
  for (const name of names) await user.press(await screen.findByRole(role, { name }));
}

async function enterText(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

async function expectEatenKcal(kcalText: string) {
  expect(await screen.findByLabelText(`Eaten, ${kcalText} kcal`)).toBeOnTheScreen();
}

function prepareApple(date: string) {
  return ({ database }: { database: Database }) =>
    writeRows(database, foodEntries, [createFoodEntry({ date })]);
}

describe('logging food', () => {
  it('acceptance check 9: 150 g of a food at 165 kcal per 100 g shows 248 kcal and updates the daily total', async () => {
    await renderApp({ url: '/nutrition' });
    await press('button', 'Add food', 'Create a food from its label');
    await enterText('Name', 'Farm chicken');
    await enterText('Calories', '165');
    await press('button', 'Save');

    await enterText('Amount', '150');
    await press('button', 'Add');

    expect(await screen.findByRole('button', { name: 'Farm chicken, 150 g, 248 kcal' })).toBeOnTheScreen();
    await expectEatenKcal('248');
  });

  it('keeps 3 portions of 50 g at 150 g and 210 kcal when the entry is saved again', async () => {
    const { database, getPathname } = await renderApp({ url: '/nutrition' });
    await press('button', 'Add food');
    await enterText('Search foods', 'eggs');
    await press('button', /^Egg, 1/);
    await press('radio', '3');
    await press('button', 'Add');

    await press('button', 'Egg, 3 pieces · 150 g, 210 kcal', 'Save');

    await waitFor(() => expect(getPathname()).toBe('/nutrition'));
    expect(await readRows(database, foodEntries)).toMatchObject([{ grams: 150, kcal: 210 }]);
  });

  it('refuses more than 2000 g in place', async () => {
    const { database } = await renderApp({ url: '/nutrition/entry?foodId=apple&grams=100' });

    await enterText('Amount', '2001');
    await press('button', 'Add');

    expect(screen.getByText('Grams: enter 1 to 2,000 g.')).toBeOnTheScreen();
    expect(await readRows(database, foodEntries)).toEqual([]);
  });

  it('converts a label that gives its values per portion', async () => {
    const { database } = await renderApp({ url: '/nutrition/custom-food?name=Bar' });
    await press('radio', 'Per portion');
    await enterText('Calories', '200');
    await enterText('Protein', '20,5');
    await enterText('Portion weight', '50');

    await press('button', 'Save');

    await screen.findByLabelText('Amount');
    expect(await readRows(database, customFoods)).toMatchObject([
      { name: 'Bar', kcalPer100g: 400, proteinPer100g: 41, portionG: 50 },
    ]);
  });

  it('restores a deleted entry with Undo', async () => {
    await renderApp({ url: '/nutrition', prepare: prepareApple(TODAY) });
    await press('button', /^Apple, 150/, 'Delete');
    await expectEatenKcal('0');

    await press('button', 'Undo');

    await expectEatenKcal('80');
  });

  it('repeats yesterday’s meal', async () => {
    await renderApp({ url: '/nutrition', prepare: prepareApple('2027-01-10') });

    await press('button', 'Lunch, Same as yesterday · 80 kcal');

    await expectEatenKcal('80');
  });

  it('logs a recent food to a past day', async () => {
    const { database } = await renderApp({ url: '/nutrition', prepare: prepareApple('2027-01-02') });

    await press('button', 'Previous day', 'Add food: Dinner', 'Add 150 g: Apple');

    await screen.findByText('Apple added');
    expect(await readRows(database, foodEntries)).toContainEqual(
      expect.objectContaining({ date: '2027-01-10', mealType: 'dinner' }),
    );
  });

  it('dates a food by the new day when midnight has passed', async () => {
    const { database } = await renderApp({ url: '/nutrition/add', now: new Date(2027, 0, 11, 23, 59) });
    await screen.findByText('Today · Dinner');
    await act(() => jest.advanceTimersByTimeAsync(90_000));

    await press('button', /^Add 1.*: Apple$/);

    await screen.findByText('Apple added');
    expect(await readRows(database, foodEntries)).toMatchObject([{ date: '2027-01-12' }]);
  });
});

describe('planned meals', () => {
  it('logs a meal as eaten in one tap', async () => {
    const { database } = await renderApp({ url: '/nutrition' });

    await press('button', 'Log as eaten: Lunch');

    await screen.findByText('Lunch logged');
    expect((await readMeals(database, TODAY, TODAY)).map((meal) => meal.isEaten)).toEqual([
      false,
      true,
      false,
      false,
    ]);
  });

  it('swaps a meal for an alternative', async () => {
    await renderApp({ url: '/nutrition' });

    await press('button', 'Swap: Dinner', /^Show all/, /^Lentil bolognese/);

    expect(await screen.findByRole('button', { name: /^Planned, Lentil bolognese/ })).toBeOnTheScreen();
  });
});

describe('access', () => {
  it('sends a free user to the Paywall', async () => {
    const { getPathname } = await renderApp({ url: '/nutrition/add', account: 'free' });

    await press('button', /^Unlock/);

    expect(getPathname()).toBe('/paywall');
  });

  it('shows an expired user the meals and opens the Paywall instead of logging one', async () => {
    const { database, getPathname } = await renderApp({
      url: '/nutrition',
      account: 'expired',
      prepare: (context) => refreshNutritionTarget(context.database, TODAY),
    });

    await press('button', 'Log as eaten: Lunch');

    expect(getPathname()).toBe('/paywall');
    expect(await readRows(database, foodEntries)).toEqual([]);
  });
});
