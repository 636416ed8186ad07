import SearchableMap from 'minisearch/SearchableMap';
import { findCorrections } from './spelling';
import { splitWords } from './words';

const BACKGROUND_BATCH_SIZE = 200;

/** The rank of one term. A match's rank is the sum over its terms, and lower ranks are listed first. */
const RANKS = { titleStart: 0, title: 1, keywords: 2, details: 4, none: Infinity };
// Worst first, so that an item's better rank overwrites its worse one.
const TITLE_RANKS = [RANKS.title, RANKS.titleStart];
const ALL_RANKS = [RANKS.details, RANKS.keywords, ...TITLE_RANKS];

export interface SearchFields<Item> {
  getTitle(item: Item): string;
  getKeywords?(item: Item): string;
  getDetails?(item: Item): string;
}

/** One word of a query. An item satisfies it with any of these spellings. */
export interface SearchTerm {
  prefixes: string[];
  wholeWords: string[];
  isTitleOnly: boolean;
}

export interface SearchIndex<Item> {
  /** Indexes the items in short tasks, ahead of the first search. Returns the function that cancels it. */
  buildInBackground(): () => void;
  hasMatch(term: SearchTerm): boolean;
  findCorrections(word: string): string[];
  /** Returns the items that satisfy every term, best first. Equal ranks keep their original order. */
  findMatches(terms: SearchTerm[]): { items: Item[]; bestRank: number };
}

/** The indexes of the items that contain one word, by its rank in them. */
type Postings = Partial<Record<number, number[]>>;

/** Creates an inverted index. A search first indexes whatever `buildInBackground` has not reached. */
export function createSearchIndex<Item>(items: Item[], fields: SearchFields<Item>): SearchIndex<Item> {
  const vocabulary = new SearchableMap<Postings>();
  // Normalization is the costly step and most tokens repeat, so each distinct token is normalized once.
  const postingsByToken = new Map<string, Postings[]>();
  let indexedCount = 0;

  function resolveToken(token: string): Postings[] {
    const knownPostings = postingsByToken.get(token);
    if (knownPostings) return knownPostings;
    const postings = splitWords(token).map((word) => vocabulary.fetch(word, () => ({})));
    postingsByToken.set(token, postings);
    return postings;
  }

  function indexText(itemIndex: number, text: string | undefined, rank: number, firstWordRank = rank): void {
    let wordRank = firstWordRank;
    for (const token of text?.split(' ') ?? []) {
      for (const postings of resolveToken(token)) {
        (postings[wordRank] ??= []).push(itemIndex);
        wordRank = rank;
      }
    }
  }

  function indexItems(maxCount: number): void {
    for (const item of items.slice(indexedCount, indexedCount + maxCount)) {
      indexText(indexedCount, fields.getTitle(item), RANKS.title, RANKS.titleStart);
      indexText(indexedCount, fields.getKeywords?.(item), RANKS.keywords);
      indexText(indexedCount, fields.getDetails?.(item), RANKS.details);
      indexedCount++;
    }
  }

  function getVocabulary(): SearchableMap<Postings> {
    indexItems(items.length);
    return vocabulary;
  }

  function findPostings({ prefixes, wholeWords }: SearchTerm): Postings[] {
    return [
      ...prefixes.flatMap((prefix) => [...getVocabulary().atPrefix(prefix).values()]),
      ...wholeWords.map((word) => getVocabulary().get(word)).filter((postings) => postings !== undefined),
    ];
  }

  /** Returns each item's best rank for `term`. */
  function rankItems(term: SearchTerm): Float32Array {
    const termPostings = findPostings(term);
    const bestRanks = new Float32Array(items.length).fill(RANKS.none);
    for (const rank of term.isTitleOnly ? TITLE_RANKS : ALL_RANKS) {
      for (const postings of termPostings) {
        for (const itemIndex of postings[rank] ?? []) bestRanks[itemIndex] = rank;
      }
    }
    return bestRanks;
  }

  return {
    buildInBackground() {
      const interval = setInterval(() => {
        indexItems(BACKGROUND_BATCH_SIZE);
        if (indexedCount === items.length) clearInterval(interval);
      });
      return () => clearInterval(interval);
    },
    hasMatch: (term) => findPostings(term).length > 0,
    findCorrections: (word) => findCorrections(word, getVocabulary()),
    findMatches(terms) {
      if (terms.length === 0) return { items: [], bestRank: RANKS.none };
      const termRanks = terms.map(rankItems);
      // Ranks are small integers, so a bucket sort takes one pass.
      const itemsByRank: Item[][] = [];
      let bestRank = RANKS.none;
      items.forEach((item, itemIndex) => {
        let rank = 0;
        for (const ranks of termRanks) rank += ranks[itemIndex] ?? RANKS.none;
        if (rank === RANKS.none) return;
        (itemsByRank[rank] ??= []).push(item);
        bestRank = Math.min(bestRank, rank);
      });
      return { items: itemsByRank.flat(), bestRank };
    },
  };
}
