import MiniSearch from 'minisearch';

import { removeAmount, splitWords, stemWord } from './search-terms';

export interface SearchEntry<Item> {
  item: Item;
  name: string;
  synonyms?: readonly string[];
  isStaple?: boolean;
  /** A dish made of several foods ranks after the foods themselves. */
  isPrepared?: boolean;
}

export interface SearchIndex<Item> {
  search: (query: string) => Item[];
}

interface IndexedEntry<Item> {
  item: Item;
  isStaple: boolean;
  isPrepared: boolean;
  /** The name's words, joined by spaces. */
  nameText: string;
  /** The name's terms, joined by spaces. */
  nameKey: string;
  synonymKeys: string[];
}

interface Match<Item> {
  entry: IndexedEntry<Item>;
  isNameMatch: boolean;
  /** The query's terms, joined by spaces. After a typo, the matched terms stand for them. */
  queryKey: string;
}

const MAX_RESULT_COUNT = 50;
const STOP_WORDS = new Set('a and au aux d de des du en et l la le les of the with'.split(' '));

/** Tried in order until one has results, so that a correctly spelled query gets no approximate match. */
const TYPO_TOLERANCES = [
  { editCount: 0, minTermLength: 0 },
  { editCount: 1, minTermLength: 3 },
  // Swapping two letters costs two edits.
  { editCount: 2, minTermLength: 4 },
];

/** Each weight exceeds the sum of the ones after it. */
const RANK_WEIGHTS = {
  exactName: 64,
  exactStapleSynonym: 32,
  wholeWordInName: 16,
  nameMatch: 8,
  staple: 4,
  plain: 2,
  namePrefix: 1,
};

function listTerms(text: string): string[] {
  const words = splitWords(text);
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  // A lone stop word is the start of a longer word, as "la" is of "lait".
  return (significantWords.length > 0 ? significantWords : words).map(stemWord);
}

function calculateRank<Item>({ entry, isNameMatch, queryKey }: Match<Item>, queryText: string): number {
  return (
    (entry.nameKey === queryKey ? RANK_WEIGHTS.exactName : 0) +
    (entry.isStaple && entry.synonymKeys.includes(queryKey) ? RANK_WEIGHTS.exactStapleSynonym : 0) +
    (` ${entry.nameKey} `.includes(` ${queryKey} `) ? RANK_WEIGHTS.wholeWordInName : 0) +
    (isNameMatch ? RANK_WEIGHTS.nameMatch : 0) +
    (entry.isStaple ? RANK_WEIGHTS.staple : 0) +
    (entry.isPrepared ? 0 : RANK_WEIGHTS.plain) +
    (entry.nameText.startsWith(queryText) ? RANK_WEIGHTS.namePrefix : 0)
  );
}

export function createSearchIndex<Item>(entries: readonly SearchEntry<Item>[]): SearchIndex<Item> {
  const miniSearch = new MiniSearch({
    fields: ['name', 'synonyms'],
    tokenize: listTerms,
    processTerm: (term) => term,
  });
  miniSearch.addAll(
    entries.map(({ name, synonyms = [] }, id) => ({ id, name, synonyms: synonyms.join(' ') })),
  );
  const indexedEntries: IndexedEntry<Item>[] = entries.map(
    ({ item, name, synonyms = [], isStaple = false, isPrepared = false }) => ({
      item,
      isPrepared,
      isStaple,
      nameText: splitWords(name).join(' '),
      nameKey: listTerms(name).join(' '),
      synonymKeys: synonyms.map((synonym) => listTerms(synonym).join(' ')),
    }),
  );

  function findByInitial(letter: string): Match<Item>[] {
    return indexedEntries
      .filter(({ nameText }) => nameText.startsWith(letter))
      .map((entry) => ({ entry, isNameMatch: true, queryKey: letter }));
  }

  function findByTerms(query: string): Match<Item>[] {
    const typedKey = listTerms(query).join(' ');
    for (const { editCount, minTermLength } of TYPO_TOLERANCES) {
      const results = miniSearch.search(query, {
        combineWith: 'AND',
        prefix: true,
        fuzzy: (term) => term.length >= minTermLength && editCount,
      });
      if (results.length === 0) continue;

      return results.flatMap(({ id, match, terms }) => {
        const entry = indexedEntries[id];
        const isNameMatch = Object.values(match).some((fields) => fields.includes('name'));
        return entry ? [{ entry, isNameMatch, queryKey: editCount > 0 ? terms.join(' ') : typedKey }] : [];
      });
    }
    return [];
  }

  function search(typedQuery: string): Item[] {
    const query = removeAmount(typedQuery);
    const queryText = splitWords(query).join(' ');
    // One letter starts a word in up to half of all entries, which is slow to score and of no use to the user.
    const matches = queryText.length === 1 ? findByInitial(queryText) : findByTerms(query);
    return matches
      .map((match) => ({ entry: match.entry, rank: calculateRank(match, queryText) }))
      .sort(
        (first, second) =>
          second.rank - first.rank || first.entry.nameText.length - second.entry.nameText.length,
      )
      .slice(0, MAX_RESULT_COUNT)
      .map(({ entry }) => entry.item);
  }

  return { search };
}
