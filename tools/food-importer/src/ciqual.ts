import type { NutrientsPer100g } from '@aplomb/catalog';
import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

const ciqualRowSchema = v.object({
  ciqual_code: v.pipe(v.string(), v.toNumber()),
  name_fr: v.string(),
  subgroup_fr: v.string(),
  kcal_per_100g: v.string(),
  protein_per_100g: v.string(),
  carbs_per_100g: v.string(),
  fat_per_100g: v.string(),
});

export type CiqualRow = v.InferOutput<typeof ciqualRowSchema>;

export function parseCiqualTable(csvText: string): Map<number, CiqualRow> {
  const rows = v.parse(v.array(ciqualRowSchema), parse(csvText, { columns: true, bom: true }));
  return new Map(rows.map((row) => [row.ciqual_code, row]));
}

/** `traces` and `< bound` are below the quantification limit and count as 0. `-` is unknown and throws. */
function parseNutrientValue(text: string): number {
  if (text === 'traces' || text.startsWith('<')) return 0;
  if (!/^\d+(\.\d+)?$/.test(text)) throw new Error(`Nutrient value "${text}" is not a number`);
  return Number(text);
}

export function getNutrients(row: CiqualRow): NutrientsPer100g {
  return {
    kcalPer100g: parseNutrientValue(row.kcal_per_100g),
    proteinPer100g: parseNutrientValue(row.protein_per_100g),
    carbsPer100g: parseNutrientValue(row.carbs_per_100g),
    fatPer100g: parseNutrientValue(row.fat_per_100g),
  };
}
