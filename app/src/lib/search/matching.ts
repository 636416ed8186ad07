import { type InvertedIndex, type Postings, RANKS } from './invertedIndex';
import { isMistypedPrefix } from './spelling';

// Worst first, so that an item's better rank overwrites its worse one.
const MATCH_RANKS = [RANKS.details, RANKS.keywords, RANKS.title, RANKS.titleStart];

/** One word of a query. An item satisfies it with any of these spellings. */
export interface SearchTerm {
  prefixes?: string[];
  wholeWords?: string[];
  /** The start of a word, with one typo after its first letter. */
  mistypedPrefix?: string;
  /** The first letter of a word in the title. Such a term is the only one of its query. */
  titleInitial?: string;
}

export interface SearchMatches<Item> {
  items: Item[];
  bestRank: number;
}

/** Returns the postings of each word that satisfies `term`. */
export function findPostings({ shards }: InvertedIndex, term: SearchTerm): Postings[] {
  const { prefixes = [], wholeWords = [], mistypedPrefix = '' } = term;
  const getEntries = (spelling: string) => shards[spelling.charAt(0)]?.entries ?? [];
  return [
    ...prefixes.flatMap((prefix) => getEntries(prefix).filter(({ word }) => word.startsWith(prefix))),
    ...wholeWords.flatMap((wholeWord) => getEntries(wholeWord).filter(({ word }) => word === wholeWord)),
    ...getEntries(mistypedPrefix).filter(({ word }) => isMistypedPrefix(mistypedPrefix, word)),
  ].map(({ postings }) => postings);
}

/** Returns each item's best rank in the postings of one term. */
function rankItems(termPostings: Postings[], itemCount: number): Float32Array {
  const bestRanks = new Float32Array(itemCount).fill(RANKS.none);
  for (const rank of MATCH_RANKS) {
    for (const postings of termPostings)
      postings[rank]?.forEach((itemIndex) => (bestRanks[itemIndex] = rank));
  }
  return bestRanks;
}

function addRanks(totalRanks: Float32Array, termRanks: Float32Array): Float32Array {
  return totalRanks.map((rank, itemIndex) => rank + (termRanks[itemIndex] ?? RANKS.none));
}

function findByTitleInitial<Item>(index: InvertedIndex, items: Item[], initial: string): SearchMatches<Item> {
  const postings = index.shards[initial]?.titlePostings ?? {};
  const bestIndexes = postings[RANKS.titleStart] ?? [];
  return {
    items: bestIndexes.concat(postings[RANKS.title] ?? []).map((itemIndex) => items[itemIndex] as Item),
    bestRank: bestIndexes.length > 0 ? RANKS.titleStart : RANKS.title,
  };
}

export function findMatches<Item>(
  index: InvertedIndex,
  items: Item[],
  terms: SearchTerm[],
): SearchMatches<Item> {
  if (terms[0]?.titleInitial) return findByTitleInitial(index, items, terms[0].titleInitial);

  const postingsByTerm = terms.map((term) => findPostings(index, term));
  if (terms.length === 0 || postingsByTerm.some((termPostings) => termPostings.length === 0))
    return { items: [], bestRank: RANKS.none };

  const itemRanks = postingsByTerm
    .map((termPostings) => rankItems(termPostings, items.length))
    .reduce(addRanks);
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
}
