import { getRecipe } from '@aplomb/catalog';
import { fitsRestrictions, sumMeals, type DietaryRestriction } from '@aplomb/core';

import { createDefaultPreferences } from '@/db/account';
import type { Database } from '@/db/database';
import { storePlans } from '@/db/plans';
import { readRows } from '@/db/reads';
import { deriveRowId, PREFERENCES_ID, PROFILE_ID } from '@/db/row-ids';
import { preferences, profiles } from '@/db/schema/account';
import { mealPlanItems } from '@/db/schema/nutrition';
import { checkIns } from '@/db/schema/progress';
import { writeRows } from '@/db/writes';
import { createPlan, TEST_PROFILE } from '@/testing/plan-fixtures';
import { createTestDatabase } from '@/testing/test-database';

import { createMealEntry, readFoodEntries, saveFoodEntries } from './food-entries';
import { applyRestrictionChange, refreshNutritionTarget } from './meal-planning';
import { readMeals, readRestrictions, saveMeal } from './meals';
import { readShoppingList, saveShoppingCheck } from './shopping-list';
import { readTarget } from './targets';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const NEXT_MONDAY = '2027-01-18';
const NEXT_SUNDAY = '2027-01-24';
const HAM_LUNCH = {
  date: MONDAY,
  mealType: 'lunch',
  recipe: getRecipe('ham-lentil-salad'),
  servings: 1.25,
} as const;

let database: Database;

async function checkIn(date: string, weightKg: number) {
  await writeRows(database, checkIns, [{ id: deriveRowId('checkIns', date), date, weightKg, energy: 3 }]);
  return refreshNutritionTarget(database, date);
}

async function setRestrictions(dietaryRestrictions: DietaryRestriction[], today = MONDAY) {
  const previousRestrictions = await readRestrictions(database);
  await writeRows(database, preferences, [
    { ...createDefaultPreferences({ locale: 'en', units: 'kg' }), id: PREFERENCES_ID, dietaryRestrictions },
  ]);
  await applyRestrictionChange(database, { today, previousRestrictions });
}

async function readMondayLunch() {
  return (await readMeals(database, MONDAY, MONDAY))[1];
}

async function eatMondayLunch() {
  await saveFoodEntries(database, [createMealEntry(await readMondayLunch())]);
}

async function findShoppingItem(foodId: string) {
  return (await readShoppingList(database, MONDAY)).find(({ food }) => food.id === foodId);
}

beforeEach(async () => {
  database = await createTestDatabase();
  await storePlans(database, [createPlan({ startDate: MONDAY })]);
  await writeRows(database, profiles, [{ ...TEST_PROFILE, id: PROFILE_ID, startWeightKg: 85 }]);
});

describe('targets', () => {
  it('uses the start weight until the first check-in', async () => {
    expect((await refreshNutritionTarget(database, MONDAY))?.current.kcal).toBe(2162);
  });

  it('applies a new target from its date on and leaves past days theirs', async () => {
    await checkIn(MONDAY, 80);
    await checkIn(NEXT_MONDAY, 78);

    expect((await readTarget(database, '2027-01-17'))?.kcal).toBe(2092);
    expect((await readTarget(database, NEXT_MONDAY))?.kcal).toBe(2064);
  });

  it('returns the previous and the current target', async () => {
    await checkIn(MONDAY, 80);

    expect(await checkIn(NEXT_MONDAY, 78)).toMatchObject({
      previous: { kcal: 2092 },
      current: { kcal: 2064 },
      hasChanged: true,
    });
  });
});

describe('meal planning', () => {
  it('plans from today to the end of next week', async () => {
    await refreshNutritionTarget(database, TUESDAY);

    const meals = await readMeals(database, MONDAY, '2027-01-31');
    expect(meals).toHaveLength(13 * 4);
    expect([meals.at(0)?.date, meals.at(-1)?.date]).toEqual([TUESDAY, NEXT_SUNDAY]);
  });

  it('writes nothing when nothing has changed', async () => {
    await refreshNutritionTarget(database, MONDAY);
    const listener = jest.fn();
    database.subscribe(listener);

    await refreshNutritionTarget(database, TUESDAY);

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps a swap', async () => {
    await refreshNutritionTarget(database, MONDAY);
    await saveMeal(database, HAM_LUNCH);

    await refreshNutritionTarget(database, MONDAY);

    expect(await readMondayLunch()).toMatchObject(HAM_LUNCH);
  });

  it('adjusts the uneaten meals to a new target', async () => {
    await refreshNutritionTarget(database, MONDAY);

    await checkIn(MONDAY, 110);

    expect(Math.abs(sumMeals(await readMeals(database, TUESDAY, TUESDAY)).kcal - 2512)).toBeLessThanOrEqual(
      125,
    );
  });

  it('leaves an eaten meal as it is under a new target', async () => {
    await refreshNutritionTarget(database, MONDAY);
    await eatMondayLunch();
    const eatenLunch = await readMondayLunch();

    await checkIn(MONDAY, 110);

    expect(await readMondayLunch()).toEqual(eatenLunch);
  });

  it('replaces every excluded meal except the eaten one under a new restriction', async () => {
    await refreshNutritionTarget(database, MONDAY);
    await saveMeal(database, HAM_LUNCH);
    await eatMondayLunch();

    await setRestrictions(['vegan']);

    const items = await readRows(database, mealPlanItems);
    expect(items.filter(({ recipeId }) => !fitsRestrictions(getRecipe(recipeId), ['vegan']))).toMatchObject([
      { date: MONDAY, mealType: 'lunch' },
    ]);
  });

  it('brings recipes back when a restriction is lifted', async () => {
    await refreshNutritionTarget(database, MONDAY);
    await setRestrictions(['vegan']);

    await setRestrictions([]);

    const meals = await readMeals(database, MONDAY, NEXT_SUNDAY);
    expect(meals.some(({ recipe }) => !fitsRestrictions(recipe, ['vegan']))).toBe(true);
  });

  it('logs a meal once when it is marked as eaten twice', async () => {
    await refreshNutritionTarget(database, MONDAY);

    await eatMondayLunch();
    await eatMondayLunch();

    expect(await readFoodEntries(database, MONDAY)).toHaveLength(1);
  });
});

describe('shopping list', () => {
  it('follows a swap', async () => {
    await saveMeal(database, HAM_LUNCH);

    await saveMeal(database, { ...HAM_LUNCH, recipe: getRecipe('salmon-rice-bowl'), servings: 1 });

    expect(await findShoppingItem('ham')).toBeUndefined();
    expect(await findShoppingItem('salmon')).toMatchObject({ grams: 140 });
  });

  it('unchecks only the item whose quantity a swap increases', async () => {
    await saveMeal(database, HAM_LUNCH);
    await saveShoppingCheck(database, { weekStart: MONDAY, foodId: 'ham', grams: 130, checked: true });
    await saveShoppingCheck(database, { weekStart: MONDAY, foodId: 'carrot', grams: 100, checked: true });

    await saveMeal(database, {
      date: TUESDAY,
      mealType: 'snack',
      recipe: getRecipe('ham-tomato-toast'),
      servings: 1,
    });

    expect(await findShoppingItem('ham')).toMatchObject({ grams: 210, checked: false });
    expect(await findShoppingItem('carrot')).toMatchObject({ checked: true });
  });

  it('leaves out a past, uneaten meal that a new restriction excludes', async () => {
    await saveMeal(database, HAM_LUNCH);

    await setRestrictions(['noPork'], TUESDAY);

    expect(await findShoppingItem('ham')).toBeUndefined();
  });
});
