const MIN_PLURAL_LENGTH = 4;
const LEADING_QUANTITY = /^\s*\d+([.,]\d+)?\s*(g|kg|ml|cl)?\s+(?=[^\s%])/i;
const LEADING_CONTAINER =
  /^\s*(glass|cup|bowl|slice|verre|tasse|bol|tranche)e?s?\s+(of\s+|de\s+|d['’])(?=\S)/i;

/** "2 eggs" and "glass of milk" name the foods "eggs" and "milk". */
export function removeAmount(query: string): string {
  return query.replace(LEADING_QUANTITY, '').replace(LEADING_CONTAINER, '');
}

/** Lower-case words without accents, ligatures or punctuation. Unicode decomposition leaves œ and æ intact. */
export function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '');
}

/** Maps the singular and the plural of an English or French word to the same term. */
export function stemWord(word: string): string {
  if (word.length < MIN_PLURAL_LENGTH) return word;
  return word
    .replace(/[sx]$/, '')
    .replace(/(...)(ie|y)$/, '$1i') // berries, berry
    .replace(/(..(?:o|ch|sh))e$/, '$1'); // tomatoes, peaches, radishes
}
