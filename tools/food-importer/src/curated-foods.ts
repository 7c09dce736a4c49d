import { AISLES, DIETARY_TAGS, FOOD_GROUPS, PORTION_NAMES } from '@aplomb/catalog';
import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

const nameSchema = v.pipe(v.string(), v.nonEmpty());
const positiveIntegerSchema = v.pipe(v.string(), v.toNumber(), v.integer(), v.minValue(1));
const listSchema = v.pipe(
  v.string(),
  v.transform((text) => (text === '' ? [] : text.split(';'))),
);

const curatedFoodSchema = v.object({
  ciqualCode: positiveIntegerSchema,
  id: v.pipe(v.string(), v.slug()),
  nameEn: nameSchema,
  nameFr: nameSchema,
  synonymsEn: listSchema,
  synonymsFr: listSchema,
  portionName: v.picklist(PORTION_NAMES),
  portionG: positiveIntegerSchema,
  group: v.picklist(FOOD_GROUPS),
  aisle: v.picklist(AISLES),
  contains: v.pipe(listSchema, v.array(v.picklist(DIETARY_TAGS))),
  isStaple: v.pipe(v.string(), v.parseBoolean()),
});

export type CuratedFood = v.InferOutput<typeof curatedFoodSchema>;

export function parseCuratedFoods(csvText: string): CuratedFood[] {
  const records: unknown[] = parse(csvText, { columns: true });
  return records.map((record, index) => {
    const result = v.safeParse(curatedFoodSchema, record);
    if (result.success) return result.output;
    throw new Error(`Curated table, line ${index + 2}: ${v.summarize(result.issues)}`);
  });
}
