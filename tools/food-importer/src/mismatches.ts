import type { DietaryTag } from '@aplomb/catalog';

import type { CiqualRow } from './ciqual';
import type { CuratedFood } from './curated-foods';

const RAW_PATTERN = /\b(crue?s?|secs?|seches?)\b/;
const COOKED_PATTERN = /\b(cuite?s?|bouillie?s?|rotie?s?|grillee?s?|poelee?s?|braisee?s?)\b/;
const MIN_WORD_LENGTH = 3;
const NON_IDENTIFYING_WORDS = new Set(['aux', 'des', 'san', 'avec', 'pour', 'nature']);

/** Patterns on the normalized Ciqual subgroup and name that imply a tag. */
const IMPLIED_TAGS: { tag: DietaryTag; pattern: RegExp; exception?: RegExp }[] = [
  {
    tag: 'meat',
    pattern: /^(viandes|charcuteries)|\b(boeuf|poulet|volaille|porc)\b/,
    exception: /saucisse vegetale/,
  },
  { tag: 'pork', pattern: /\b(porc|jambon|lardons?|bacon|chorizo)\b/, exception: /jambon de (poulet|dinde)/ },
  { tag: 'fish', pattern: /^mollusques|\b(poissons?|thon|saumon|huitre)\b/ },
  {
    tag: 'dairy',
    pattern: /^(fromages|laits|cremes|beurres|produits laitiers)|\bfromages?\b/,
    exception: /au soja/,
  },
  { tag: 'egg', pattern: /\boeufs?\b/ },
  {
    tag: 'gluten',
    pattern:
      /^(viennoiseries|biscuits sucres|sandwichs|pizzas)|\b(ble|avoine|orge|seigle|pain|seitan|biere)\b/,
    exception: /sans gluten|galette de \w+ (complet )?souffle/,
  },
  {
    tag: 'nuts',
    pattern: /\b(amandes?|noisettes?|noix|cacahuetes?|arachide|pistache)\b/,
    exception: /coco|saint-jacques/,
  },
];

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '');
}

function listIdentifyingWords(text: string): string[] {
  return normalizeText(text)
    .split(/[^a-z]+/)
    .filter((word) => word.length >= MIN_WORD_LENGTH && !RAW_PATTERN.test(word) && !COOKED_PATTERN.test(word))
    .map((word) => word.replace(/[sx]$/, ''))
    .filter((word) => !NON_IDENTIFYING_WORDS.has(word));
}

function hasCommonWord(food: CuratedFood, row: CiqualRow): boolean {
  const ciqualWords = listIdentifyingWords(row.name_fr);
  return listIdentifyingWords([food.nameFr, ...food.synonymsFr].join(' ')).some((word) =>
    ciqualWords.some((ciqualWord) => ciqualWord.startsWith(word)),
  );
}

function getCookingState(name: string): 'cooked' | 'raw' | null {
  const text = normalizeText(name);
  if (COOKED_PATTERN.test(text)) return 'cooked';
  return RAW_PATTERN.test(text) ? 'raw' : null;
}

function listImpliedTags(row: CiqualRow): DietaryTag[] {
  const texts = [row.subgroup_fr, row.name_fr].map(normalizeText).join(' | ');
  return IMPLIED_TAGS.filter(({ pattern, exception }) => pattern.test(texts) && !exception?.test(texts)).map(
    ({ tag }) => tag,
  );
}

/** Reasons to believe that food has the wrong Ciqual code or lacks a dietary tag. */
export function listMismatches(food: CuratedFood, row: CiqualRow): string[] {
  const mismatches: string[] = [];
  if (!hasCommonWord(food, row)) mismatches.push('no word in common');

  const foodState = getCookingState(food.nameFr);
  const rowState = getCookingState(row.name_fr);
  if (foodState && rowState && foodState !== rowState)
    mismatches.push(`${foodState} food on a ${rowState} row`);

  for (const tag of listImpliedTags(row)) {
    if (!food.contains.includes(tag)) mismatches.push(`missing tag ${tag}`);
  }
  return mismatches;
}
