import type { Food, FoodText } from '@aplomb/catalog';

import { getNutrients, type CiqualRow } from './ciqual';
import type { CuratedFood } from './curated-foods';
import { listMismatches } from './mismatches';

interface FoodCatalog {
  foods: Food[];
  englishTexts: Record<string, FoodText>;
  frenchTexts: Record<string, FoodText>;
}

function buildFood(curatedFood: CuratedFood, row: CiqualRow | undefined): Food {
  if (!row) throw new Error('code is not in the Ciqual table');
  const mismatches = listMismatches(curatedFood, row);
  if (mismatches.length > 0) throw new Error(`${mismatches.join(', ')} ("${row.name_fr}")`);

  const { id, ciqualCode, portionName, portionG, group, aisle, contains, isStaple } = curatedFood;
  return {
    id,
    nameKey: id,
    ciqualCode,
    ...getNutrients(row),
    portionName,
    portionG,
    group,
    aisle,
    contains,
    isStaple,
  };
}

/** Throws one error that lists every curated food that cannot be imported. */
export function buildCatalog(curatedFoods: CuratedFood[], ciqualRows: Map<number, CiqualRow>): FoodCatalog {
  const catalog: FoodCatalog = { foods: [], englishTexts: {}, frenchTexts: {} };
  const problems: string[] = [];

  for (const curatedFood of curatedFoods) {
    const { id, ciqualCode, nameEn, nameFr, synonymsEn, synonymsFr } = curatedFood;
    try {
      catalog.foods.push(buildFood(curatedFood, ciqualRows.get(ciqualCode)));
    } catch (error) {
      problems.push(`${id} (${ciqualCode}): ${error instanceof Error ? error.message : String(error)}`);
    }
    catalog.englishTexts[id] = { name: nameEn, synonyms: synonymsEn };
    catalog.frenchTexts[id] = { name: nameFr, synonyms: synonymsFr };
  }

  if (problems.length > 0) throw new Error(problems.join('\n'));
  return catalog;
}
