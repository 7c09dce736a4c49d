import foodRecords from '../../data/foods.json';
import englishTexts from '../../locales/en/foods.json';
import frenchTexts from '../../locales/fr/foods.json';
import { parseMember } from '../parse-member';
import { AISLES, DIETARY_TAGS, FOOD_GROUPS, PORTION_NAMES, type Food, type FoodText } from './types';

const TEXTS: Record<'en' | 'fr', Record<string, FoodText>> = { en: englishTexts, fr: frenchTexts };

// Both are built on first use, to keep the work out of app launch.
let foods: readonly Food[] | undefined;
let foodsById: Map<string, Food> | undefined;

export function getFoods(): readonly Food[] {
  foods ??= foodRecords.map((record) => ({
    ...record,
    portionName: parseMember(PORTION_NAMES, record.portionName),
    group: parseMember(FOOD_GROUPS, record.group),
    aisle: parseMember(AISLES, record.aisle),
    contains: record.contains.map((value) => parseMember(DIETARY_TAGS, value)),
  }));
  return foods;
}

/** For an id that may come from another version of the app, such as one in a synced row. */
export function findFood(id: string): Food | undefined {
  foodsById ??= new Map(getFoods().map((food) => [food.id, food]));
  return foodsById.get(id);
}

export function getFood(id: string): Food {
  const food = findFood(id);
  if (!food) throw new Error(`Unknown food id "${id}"`);
  return food;
}

export function getFoodText({ nameKey }: Food, locale: keyof typeof TEXTS): FoodText {
  const text = TEXTS[locale][nameKey];
  if (!text) throw new Error(`No text for food "${nameKey}" in locale "${locale}"`);
  return text;
}
