import SearchableMap from 'minisearch/SearchableMap';
import { findCorrections, isMistypedPrefix } from './spelling';
import { splitWords } from './words';

const BACKGROUND_BATCH_SIZE = 200;

/** The rank of one term. A match's rank is the sum over its terms, and lower ranks are listed first. */
const RANKS = { titleStart: 0, title: 1, keywords: 2, details: 4, none: Infinity };
// Worst first, so that an item's better rank overwrites its worse one.
const MATCH_RANKS = [RANKS.details, RANKS.keywords, RANKS.title, RANKS.titleStart];

export interface SearchFields<Item> {
  getTitle(item: Item): string;
  getKeywords?(item: Item): string;
  getDetails?(item: Item): string;
}

/** One word of a query. An item satisfies it with any of these spellings. */
export interface SearchTerm {
  prefixes?: string[];
  wholeWords?: string[];
  /** The start of a word, with one typo after its first letter. */
  mistypedPrefix?: string;
  /** The first letter of a word in the title. */
  titleInitial?: string;
}

export interface SearchIndex<Item> {
  /** Indexes the items in short tasks, ahead of the first search. Later calls wait for the same build. */
  buildInBackground(): Promise<void>;
  hasMatch(term: SearchTerm): boolean;
  findCorrections(word: string): string[];
  /** Returns the items that satisfy every term, best first. Equal ranks keep their original order. */
  findMatches(terms: SearchTerm[]): { items: Item[]; bestRank: number };
}

/** The indexes of the items that contain one word, by its rank in them. */
type Postings = Partial<Record<number, number[]>>;

function addPosting(postings: Postings, rank: number, itemIndex: number): void {
  (postings[rank] ??= []).push(itemIndex);
}

function addRanks(totalRanks: Float32Array, termRanks: Float32Array): Float32Array {
  return totalRanks.map((rank, itemIndex) => rank + (termRanks[itemIndex] ?? RANKS.none));
}

/** Creates an inverted index. A search first indexes whatever `buildInBackground` has not reached. */
export function createSearchIndex<Item>(items: Item[], fields: SearchFields<Item>): SearchIndex<Item> {
  const vocabulary = new SearchableMap<Postings>();
  // Most words repeat, and a hash lookup is faster than the vocabulary's tree.
  const postingsByWord = new Map<string, Postings>();
  const wordsByInitial: Partial<Record<string, string[]>> = {};
  const titleInitials: Partial<Record<string, Postings>> = {};
  let indexedCount = 0;
  let backgroundBuild: Promise<void> | undefined;

  function addWord(word: string): Postings {
    const postings = {};
    vocabulary.set(word, postings);
    postingsByWord.set(word, postings);
    (wordsByInitial[word.charAt(0)] ??= []).push(word);
    return postings;
  }

  function indexWord(itemIndex: number, word: string, rank: number): void {
    addPosting(postingsByWord.get(word) ?? addWord(word), rank, itemIndex);
  }

  function indexTitle(itemIndex: number, title: string): void {
    splitWords(title).forEach((word, wordIndex) => {
      const rank = wordIndex === 0 ? RANKS.titleStart : RANKS.title;
      indexWord(itemIndex, word, rank);
      addPosting((titleInitials[word.charAt(0)] ??= {}), rank, itemIndex);
    });
  }

  function indexText(itemIndex: number, text: string | undefined, rank: number): void {
    for (const word of splitWords(text ?? '')) indexWord(itemIndex, word, rank);
  }

  function indexItems(maxCount: number): void {
    for (const item of items.slice(indexedCount, indexedCount + maxCount)) {
      indexTitle(indexedCount, fields.getTitle(item));
      indexText(indexedCount, fields.getKeywords?.(item), RANKS.keywords);
      indexText(indexedCount, fields.getDetails?.(item), RANKS.details);
      indexedCount++;
    }
  }

  function indexRemainingItems(): void {
    indexItems(items.length);
  }

  function indexInBatches(): Promise<void> {
    return new Promise((resolve) => {
      const interval = setInterval(() => {
        indexItems(BACKGROUND_BATCH_SIZE);
        if (indexedCount < items.length) return;
        clearInterval(interval);
        resolve();
      });
    });
  }

  function getWordsWithSameInitial(prefix: string): string[] {
    return wordsByInitial[prefix.charAt(0)] ?? [];
  }

  function findPostings(term: SearchTerm): Postings[] {
    const { prefixes = [], wholeWords = [], mistypedPrefix = '', titleInitial = '' } = term;
    indexRemainingItems();
    const words = [
      ...wholeWords,
      ...prefixes.flatMap((prefix) =>
        getWordsWithSameInitial(prefix).filter((word) => word.startsWith(prefix)),
      ),
      ...getWordsWithSameInitial(mistypedPrefix).filter((word) => isMistypedPrefix(mistypedPrefix, word)),
    ];
    return [...words.map((word) => postingsByWord.get(word)), titleInitials[titleInitial]].filter(
      (postings) => postings !== undefined,
    );
  }

  /** Returns each item's best rank for `term`. */
  function rankItems(term: SearchTerm): Float32Array {
    const termPostings = findPostings(term);
    const bestRanks = new Float32Array(items.length).fill(RANKS.none);
    for (const rank of MATCH_RANKS) {
      for (const postings of termPostings) {
        for (const itemIndex of postings[rank] ?? []) bestRanks[itemIndex] = rank;
      }
    }
    return bestRanks;
  }

  return {
    buildInBackground: () => (backgroundBuild ??= indexInBatches()),
    hasMatch: (term) => findPostings(term).length > 0,
    findCorrections(word) {
      indexRemainingItems();
      return findCorrections(word, vocabulary);
    },
    findMatches(terms) {
      if (terms.length === 0) return { items: [], bestRank: RANKS.none };
      const itemRanks = terms.map(rankItems).reduce(addRanks);
      const matches: Item[] = [];
      let bestRank = RANKS.none;
      // Ranks are small integers, and a native scan for each is faster than one pass in script.
      for (let rank = 0; rank <= terms.length * RANKS.details; rank++) {
        let itemIndex = itemRanks.indexOf(rank);
        if (itemIndex !== -1) bestRank = Math.min(bestRank, rank);
        while (itemIndex !== -1) {
          matches.push(items[itemIndex] as Item);
          itemIndex = itemRanks.indexOf(rank, itemIndex + 1);
        }
      }
      return { items: matches, bestRank };
    },
  };
}
