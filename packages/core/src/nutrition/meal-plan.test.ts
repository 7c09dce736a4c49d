import { getRecipe } from '@aplomb/catalog';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays, listDates } from '../basics';
import { planMeals, type MealPlanRequest } from './meal-plan';
import { calculateShortfall, sumMeals, type PlannedMeal } from './meals';
import type { Nutrients } from './nutrients';
import { DIETARY_RESTRICTIONS, fitsRestrictions } from './restrictions';
import { buildShoppingList } from './shopping-list';
import { createMeal } from './test-builders';

const WEEK_START = '2027-01-11';
const TARGET: Nutrients = { kcal: 2092, proteinG: 160, carbsG: 219, fatG: 64 };

function planWeek({
  target = TARGET,
  weekStart = WEEK_START,
  ...request
}: Partial<MealPlanRequest> & { target?: Nutrients; weekStart?: string } = {}) {
  return planMeals({
    days: listDates(weekStart, 7).map((date) => ({ date, target })),
    restrictions: [],
    ...request,
  });
}

function sumByDate(meals: PlannedMeal[]): Nutrients[] {
  const dates = [...new Set(meals.map((meal) => meal.date))];
  return dates.map((date) => sumMeals(meals.filter((meal) => meal.date === date)));
}

function listRecipeIds(meals: PlannedMeal[]): string[] {
  return meals.map((meal) => meal.recipe.id);
}

describe('planMeals', () => {
  it('plans four meals a day', () => {
    const mondayMeals = planWeek().filter((meal) => meal.date === WEEK_START);

    expect(mondayMeals.map((meal) => meal.mealType)).toEqual(['breakfast', 'lunch', 'snack', 'dinner']);
  });

  it('gives the same plan for the same request', () => {
    expect(planWeek()).toEqual(planWeek());
  });

  it('gives another week other meals', () => {
    expect(listRecipeIds(planWeek({ weekStart: '2027-01-18' }))).not.toEqual(listRecipeIds(planWeek()));
  });

  it('uses at least 16 recipes in a week', () => {
    expect(new Set(listRecipeIds(planWeek())).size).toBeGreaterThanOrEqual(16);
  });

  it('reuses ingredients, so that a week needs at most 55 foods', () => {
    expect(buildShoppingList(planWeek()).length).toBeLessThanOrEqual(55);
  });

  it('plans the rest of the day around a fixed meal', () => {
    const fixedMeal = createMeal({ servings: 2 });

    const meals = planMeals({
      days: [{ date: WEEK_START, target: TARGET }],
      restrictions: [],
      fixedMeals: [fixedMeal],
    });

    expect(meals.map((meal) => meal.mealType)).toEqual(['breakfast', 'snack', 'dinner']);
    expect(Math.abs(sumMeals([fixedMeal, ...meals]).kcal - 2092)).toBeLessThanOrEqual(104);
  });

  it('keeps the recipes when the target changes slightly', () => {
    const currentMeals = planWeek();

    const meals = planWeek({ target: { kcal: 2064, proteinG: 156, carbsG: 220, fatG: 62 }, currentMeals });

    expect(listRecipeIds(meals)).toEqual(listRecipeIds(currentMeals));
  });

  it('keeps a swap when the protein target is out of reach either way', () => {
    const request = {
      restrictions: ['vegetarian'],
      target: { kcal: 1300, proteinG: 130, carbsG: 78, fatG: 52 },
    } as const;
    const swappedLunch = createMeal({ recipe: getRecipe('lentil-tomato-soup'), servings: 0.75 });
    const currentMeals = planWeek(request).map((meal, index) => (index === 1 ? swappedLunch : meal));

    const meals = planWeek({ ...request, target: { ...request.target, kcal: 1295 }, currentMeals });

    expect(listRecipeIds(meals)).toEqual(listRecipeIds(currentMeals));
  });

  it('replaces only the meal that a new restriction excludes', () => {
    const currentMeals = planWeek({ restrictions: ['noPork'] });
    const hamLunch = createMeal({ recipe: getRecipe('ham-lentil-salad') });

    const meals = planWeek({
      restrictions: ['noPork'],
      currentMeals: currentMeals.map((meal, index) => (index === 1 ? hamLunch : meal)),
    });

    expect(listRecipeIds(meals)).not.toContain('ham-lentil-salad');
    expect(listRecipeIds(meals.slice(2))).toEqual(listRecipeIds(currentMeals.slice(2)));
  });
});

describe('calculateShortfall', () => {
  it('reports nothing within the bounds', () => {
    expect(calculateShortfall({ ...TARGET, kcal: 2000, proteinG: 144 }, TARGET)).toEqual({
      kcalDifference: 0,
      missingProteinG: 0,
    });
  });

  it('reports the whole difference outside the bounds', () => {
    expect(calculateShortfall({ ...TARGET, kcal: 1900, proteinG: 120 }, TARGET)).toEqual({
      kcalDifference: -192,
      missingProteinG: 40,
    });
  });
});

describe('for targets of 1300 to 4000 kcal', () => {
  const OPTIONS = { seed: 1, numRuns: 80 };
  const weekStartArbitrary = fc.nat(200).map((weekCount) => addDays(WEEK_START, 7 * weekCount));
  const restrictionsArbitrary = fc.subarray([...DIETARY_RESTRICTIONS]);

  function createTargetArbitrary(maxProteinPercent: number): fc.Arbitrary<Nutrients> {
    return fc
      .tuple(fc.integer({ min: 1300, max: 4000 }), fc.integer({ min: 10, max: maxProteinPercent }))
      .map(([kcal, proteinPercent]) => {
        const proteinG = Math.floor((kcal * proteinPercent) / 400);
        const fatG = Math.floor(proteinG * 0.4);
        return { kcal, proteinG, fatG, carbsG: Math.round((kcal - 4 * proteinG - 9 * fatG) / 4) };
      });
  }

  const requestArbitrary = fc.record({
    target: createTargetArbitrary(52),
    restrictions: restrictionsArbitrary,
    weekStart: weekStartArbitrary,
  });

  function meetsCalorieBound(meals: PlannedMeal[], target: Nutrients): boolean {
    return sumByDate(meals).every(({ kcal }) => Math.abs(kcal - target.kcal) <= 0.05 * target.kcal);
  }

  function meetsProteinBound(meals: PlannedMeal[], target: Nutrients): boolean {
    return sumByDate(meals).every(({ proteinG }) => proteinG >= 0.9 * target.proteinG);
  }

  it('is within 5% of the calories every day, under any restrictions', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => meetsCalorieBound(planWeek(request), request.target)),
      OPTIONS,
    );
  });

  it('reaches 90% of a protein target of up to 35% of the energy, without restrictions', () => {
    fc.assert(
      fc.property(createTargetArbitrary(35), weekStartArbitrary, (target, weekStart) =>
        meetsProteinBound(planWeek({ target, weekStart }), target),
      ),
      OPTIONS,
    );
  });

  it('meets both bounds when it adjusts any earlier plan to a new target', () => {
    fc.assert(
      fc.property(requestArbitrary, createTargetArbitrary(35), (earlierRequest, target) => {
        const meals = planWeek({
          target,
          weekStart: earlierRequest.weekStart,
          currentMeals: planWeek(earlierRequest),
        });
        return meetsCalorieBound(meals, target) && meetsProteinBound(meals, target);
      }),
      OPTIONS,
    );
  });

  it('never violates a restriction, also when it adjusts an unrestricted plan', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) =>
        planWeek({ ...request, currentMeals: planWeek({ ...request, restrictions: [] }) }).every(
          ({ recipe }) => fitsRestrictions(recipe, request.restrictions),
        ),
      ),
      OPTIONS,
    );
  });

  it('uses quarter servings', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) =>
        planWeek(request).every(({ servings }) => Number.isInteger(servings * 4)),
      ),
      OPTIONS,
    );
  });

  it('never serves a recipe two days in a row', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) =>
        listRecipeIds(planWeek(request)).every((id, index, ids) => id !== ids[index + 4]),
      ),
      OPTIONS,
    );
  });
});
