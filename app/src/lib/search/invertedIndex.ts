import { splitWords } from './words';

/** An index is stored on the device. Increment this with any change to its shape, its fields or `splitWords`. */
export const INDEX_VERSION = 1;

const ITEMS_PER_STEP = 100;

/** The rank of one term. A match's rank is the sum over its terms, and lower ranks are listed first. */
export const RANKS = { titleStart: 0, title: 1, keywords: 2, details: 4, none: Infinity };

export interface SearchFields<Item> {
  getTitle(item: Item): string;
  getKeywords?(item: Item): string;
  getDetails?(item: Item): string;
}

/** The indexes of the items that contain one word, by its rank in them. */
export type Postings = Partial<Record<number, number[]>>;

/** The part of an index for the words with one initial. */
export interface IndexShard {
  entries: { word: string; postings: Postings }[];
  /** The items that have such a word in their title, each listed once. */
  titlePostings: Postings;
}

/** Plain data, so that it can be stored as JSON. */
export interface InvertedIndex {
  version: number;
  shards: Record<string, IndexShard>;
  /** Every word, with a space on each side. Scanning one string is faster than a loop over the words. */
  vocabulary: string;
}

function addPosting(postings: Postings, rank: number, itemIndex: number): void {
  (postings[rank] ??= []).push(itemIndex);
}

/** Yields after each `ITEMS_PER_STEP` items. */
export function* buildInvertedIndex<Item>(
  items: Item[],
  fields: SearchFields<Item>,
): Generator<void, InvertedIndex> {
  const shards: InvertedIndex['shards'] = {};
  const postingsByWord = new Map<string, Postings>();

  function getShard(word: string): IndexShard {
    return (shards[word.charAt(0)] ??= { entries: [], titlePostings: {} });
  }

  function addWord(word: string): Postings {
    const postings = {};
    postingsByWord.set(word, postings);
    getShard(word).entries.push({ word, postings });
    return postings;
  }

  function indexWords(words: string[], rank: number, itemIndex: number): void {
    for (const word of words) addPosting(postingsByWord.get(word) ?? addWord(word), rank, itemIndex);
  }

  function indexTitle(words: string[], itemIndex: number): void {
    indexWords(words.slice(0, 1), RANKS.titleStart, itemIndex);
    indexWords(words.slice(1), RANKS.title, itemIndex);
    for (const initial of new Set(words.map((word) => word.charAt(0)))) {
      const rank = words[0]?.startsWith(initial) ? RANKS.titleStart : RANKS.title;
      addPosting(getShard(initial).titlePostings, rank, itemIndex);
    }
  }

  for (const [itemIndex, item] of items.entries()) {
    indexTitle(splitWords(fields.getTitle(item)), itemIndex);
    indexWords(splitWords(fields.getKeywords?.(item) ?? ''), RANKS.keywords, itemIndex);
    indexWords(splitWords(fields.getDetails?.(item) ?? ''), RANKS.details, itemIndex);
    if ((itemIndex + 1) % ITEMS_PER_STEP === 0) yield;
  }
  return { version: INDEX_VERSION, shards, vocabulary: ` ${[...postingsByWord.keys()].join(' ')} ` };
}
