import { getFoods, getFoodText } from '@aplomb/catalog';
import { describe, expect, it } from 'vitest';

import { LOCALES, type Locale } from '../basics';
import { searchFoods, searchRecipes } from './catalog-search';

function getFirstName(query: string, locale: Locale): string | undefined {
  const [food] = searchFoods(query, locale);
  return food && getFoodText(food, locale).name;
}

describe('searchFoods', () => {
  it.each([
    ['pates', 'Pâtes cuites'],
    ['epinard', 'Épinards'],
    ['CREME', 'Crème fraîche'],
    ['œuf', 'Œuf'],
    ['oeuf', 'Œuf'],
    ['flocons d’avoine', 'Flocons d’avoine'],
    ["  flocon d'avoine ", 'Flocons d’avoine'],
  ])('ignores case, accents, ligatures and punctuation in "%s"', (query, expectedName) => {
    expect(getFirstName(query, 'fr')).toBe(expectedName);
  });

  it.each([
    ['tomatoes', 'en', 'Tomato'],
    ['strawberry', 'en', 'Strawberries'],
    ['peaches', 'en', 'Peach'],
    ['poireaux', 'fr', 'Poireau'],
  ] as const)('ignores the plural in "%s"', (query, locale, expectedName) => {
    expect(getFirstName(query, locale)).toBe(expectedName);
  });

  it.each([
    ['bannana', 'en', 'Banana'],
    ['chikcen', 'en', 'Chicken breast, cooked'],
    ['tomatte', 'fr', 'Tomate'],
  ] as const)('tolerates the typo in "%s"', (query, locale, expectedName) => {
    expect(getFirstName(query, locale)).toBe(expectedName);
  });

  it.each([
    ['rice', 'en', 'White rice, cooked'],
    ['milk', 'en', 'Semi-skimmed milk'],
    ['b', 'en', 'Banana'],
    ['ban', 'en', 'Banana'],
    ['zucchini', 'en', 'Courgette'],
    ['burger', 'en', 'Hamburger'],
    ['corn', 'en', 'Sweetcorn'],
    ['potato', 'en', 'Potatoes, boiled'],
    ['skim milk', 'en', 'Skimmed milk'],
    ['riz cuit', 'fr', 'Riz blanc cuit'],
    ['poulet grillé', 'fr', 'Blanc de poulet cuit'],
    ['pomme', 'fr', 'Pomme'],
    ['poulet', 'fr', 'Blanc de poulet cuit'],
    ['the', 'fr', 'Thé'],
  ] as const)('ranks the plain food first for "%s"', (query, locale, expectedName) => {
    expect(getFirstName(query, locale)).toBe(expectedName);
  });

  it.each([
    ['2 eggs', 'en', 'Egg'],
    ['100g rice', 'en', 'White rice, cooked'],
    ['2 glasses of milk', 'en', 'Semi-skimmed milk'],
    ['1,5 kg de pommes', 'fr', 'Pomme'],
    ['verre d’eau', 'fr', 'Eau'],
  ] as const)('ignores the amount in "%s"', (query, locale, expectedName) => {
    expect(getFirstName(query, locale)).toBe(expectedName);
  });

  it('ranks a cut of chicken before a dish made with it', () => {
    const ids = searchFoods('chicken', 'en').map((food) => food.id);

    expect(ids.indexOf('chicken-thigh')).toBeLessThan(ids.indexOf('chicken-wrap'));
  });

  it.each(LOCALES)('finds every food first by its own %s name', (locale) => {
    const names = getFoods().map((food) => getFoodText(food, locale).name);

    expect(names.filter((name) => getFirstName(name, locale) !== name)).toEqual([]);
  });

  it.each(['', '  ', '(*', 'xyzzyq'])('finds nothing for "%s"', (query) => {
    expect(searchFoods(query, 'en')).toEqual([]);
  });
});

describe('searchRecipes', () => {
  it('finds a recipe by an ingredient that its name does not mention', () => {
    expect(searchRecipes('aubergine', 'en').map((recipe) => recipe.id)).toEqual(['turkey-ratatouille']);
  });
});
