import { readFileSync } from 'node:fs';
import { getFoods } from '@aplomb/catalog';
import { describe, expect, it } from 'vitest';

import { buildCatalog } from './build-catalog';
import { parseCiqualTable } from './ciqual';
import { parseCuratedFoods } from './curated-foods';

const CIQUAL_ROWS = parseCiqualTable(
  [
    'ciqual_code,name_fr,subgroup_fr,kcal_per_100g,protein_per_100g,carbs_per_100g,fat_per_100g',
    '1,"Banane, crue",fruits,87.6,1.06,19.7,< 0.5',
    '2,"Saumon, élevage, cru",poissons crus,193,20.5,traces,12.4',
    '3,"Banane, sèche",fruits,-,3,70,1',
  ].join('\n'),
);

function importFood({ ciqualCode = 1, nameFr = 'Banane', contains = '', aisle = 'produce' }) {
  const curatedFoods = parseCuratedFoods(
    [
      'ciqualCode,id,nameEn,nameFr,synonymsEn,synonymsFr,portionName,portionG,group,aisle,contains,isStaple',
      `${ciqualCode},food,Food,${nameFr},,,piece,100,fruit,${aisle},${contains},no`,
    ].join('\n'),
  );
  return buildCatalog(curatedFoods, CIQUAL_ROWS).foods[0];
}

describe('buildCatalog', () => {
  it('copies the published nutrients and keeps the code', () => {
    expect(importFood({})).toMatchObject({ ciqualCode: 1, kcalPer100g: 87.6, proteinPer100g: 1.06 });
  });

  it('reads a value under the quantification limit as 0', () => {
    expect(importFood({})?.fatPer100g).toBe(0);
  });

  it('reads traces as 0', () => {
    expect(importFood({ ciqualCode: 2, nameFr: 'Saumon', contains: 'fish' })?.carbsPer100g).toBe(0);
  });

  it.each([
    ['an unknown nutrient', { ciqualCode: 3 }, 'Nutrient value "-"'],
    ['an unknown code', { ciqualCode: 4 }, 'not in the Ciqual table'],
    ['the code of another food', { nameFr: 'Pomme' }, 'no word in common'],
    ['a cooked food on a raw row', { nameFr: 'Banane cuite' }, 'cooked food on a raw row'],
    ['a fish without its tag', { ciqualCode: 2, nameFr: 'Saumon' }, 'missing tag fish'],
    ['an unknown aisle', { aisle: 'toys' }, 'line 2'],
  ])('rejects %s', (_, fields, expectedMessage) => {
    expect(() => importFood(fields)).toThrow(expectedMessage);
  });
});

it('the bundled catalog is up to date with the curated table', () => {
  const curatedFoods = parseCuratedFoods(
    readFileSync(new URL('../curated-foods.csv', import.meta.url), 'utf8'),
  );

  expect(getFoods()).toMatchObject(
    curatedFoods.map(({ id, ciqualCode, portionG, aisle, contains }) => ({
      id,
      ciqualCode,
      portionG,
      aisle,
      contains,
    })),
  );
});
