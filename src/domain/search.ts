import { sortByDistance, type Coordinates } from './geo';

/** What a rider can type to find a pole or a station. */
export interface SearchFields {
  number: number;
  name: string;
}

interface SearchEntry<Item> extends Coordinates {
  item: Item;
  number: string;
  /** The normalised words of the name, each after a space. */
  text: string;
}

/** Entries in the order of the results, so that a keystroke is one pass with no sort. */
export type SearchIndex<Item> = readonly SearchEntry<Item>[];

/** The operators abbreviate these words in some names and not in others. */
const EXPANSIONS = new Map([
  ['av', 'avenida'],
  ['avda', 'avenida'],
  ['cno', 'camino'],
  ['ctra', 'carretera'],
  ['fte', 'frente'],
  ['p', 'paseo'],
  ['pl', 'plaza'],
  ['pol', 'poligono'],
  ['pso', 'paseo'],
  ['pza', 'plaza'],
]);

/** Riders type these around a name that may not have them: "calle del Coso", "poste 507". */
const OPTIONAL_WORDS = new Set([
  ...EXPANSIONS.keys(),
  ...['avenida', 'c', 'calle', 'paseo', 'plaza'],
  ...['de', 'del', 'el', 'la', 'las', 'los', 'y'],
  ...['n', 'no', 'num', 'numero', 'parada', 'pole', 'poste'],
]);

const RANKS = { exactNumber: 0, numberPrefix: 1, wordPrefixes: 2, fragments: 3 } as const;
type Rank = (typeof RANKS)[keyof typeof RANKS];

/** Lower-case words and numbers, without accents, punctuation or leading zeros. */
function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return plainText.match(/[a-z]+|[1-9]\d*|0(?!\d)/g) ?? [];
}

function isNumeric(word: string): boolean {
  return /^\d/.test(word);
}

/** An index in number order. */
export function createSearchIndex<Item extends Coordinates>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): SearchIndex<Item> {
  return items
    .map((item) => ({ item, ...getFields(item) }))
    .sort((a, b) => a.number - b.number)
    .map(({ item, number, name }) => {
      const words = splitWords(name);
      const expansions = words.flatMap((word) => EXPANSIONS.get(word) ?? []);
      const text = ` ${[...words, ...expansions].join(' ')}`;
      return { item, lat: item.lat, lon: item.lon, number: String(number), text };
    });
}

export function sortSearchIndex<Item>(index: SearchIndex<Item>, origin: Coordinates): SearchIndex<Item> {
  return sortByDistance(origin, index);
}

function createRanker(words: string[]): (entry: SearchEntry<unknown>) => Rank | null {
  const significantWords = words.filter((word) => !OPTIONAL_WORDS.has(word));
  const requiredWords = significantWords.length > 0 ? significantWords : words;
  const number = requiredWords.length === 1 ? requiredWords.find(isNumeric) : undefined;
  const prefixes = words.map((word) => ` ${word}`);
  // "35" is a fragment of "135" only by accident, so a number has to start a word.
  const fragments = requiredWords.map((word) => ({ word, pattern: isNumeric(word) ? ` ${word}` : word }));

  return (entry) => {
    if (number && entry.number.startsWith(number)) {
      return entry.number === number ? RANKS.exactNumber : RANKS.numberPrefix;
    }
    for (const { word, pattern } of fragments) {
      if (!entry.text.includes(pattern) && entry.number !== word) return null;
    }
    return prefixes.every((prefix) => entry.text.includes(prefix)) ? RANKS.wordPrefixes : RANKS.fragments;
  };
}

/**
 * The exact number, then numbers that start with `query`, then names with its words in any order.
 * Each group keeps the order of `index`.
 */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = splitWords(query);
  if (words.length === 0) return [];

  const getRank = createRanker(words);
  const groups: [Item[], Item[], Item[], Item[]] = [[], [], [], []];
  for (const entry of index) {
    const rank = getRank(entry);
    if (rank !== null) groups[rank].push(entry.item);
  }
  return groups.flat();
}
