import { createSpellChecker } from './spelling';
import { splitWords, toSearchText } from './words';

const PREPARATION_BATCH_SIZE = 200;

/** Ranks of one query word; a match's rank is their sum, and lower ranks are listed first. */
const RANKS = { titleStart: 0, title: 1, keywords: 2, details: 4, none: Infinity };

export interface SearchFields<Item> {
  getTitle(item: Item): string;
  getKeywords?(item: Item): string;
  getDetails?(item: Item): string;
}

export interface SearchTerm {
  /** Substrings of a search text, any of which satisfies the term. */
  patterns: string[];
  isTitleOnly: boolean;
}

export type SearchIndex<Item> = ReturnType<typeof createSearchIndex<Item>>;

/** Returns a function that normalizes one field of an item on first use. */
function createTextReader<Item>(getText: (item: Item) => string = () => '') {
  const searchTexts = new Map<Item, string>();
  return function readText(item: Item): string {
    let searchText = searchTexts.get(item);
    if (searchText === undefined) {
      searchText = toSearchText(getText(item));
      searchTexts.set(item, searchText);
    }
    return searchText;
  };
}

/**
 * Creating an index does no work. A search scans normalized text, which is computed on first use:
 * at thousands of records, an inverted index would take too long to build before the first keystroke.
 */
export function createSearchIndex<Item>(items: readonly Item[], fields: SearchFields<Item>) {
  const readTitle = createTextReader(fields.getTitle);
  const readKeywords = createTextReader(fields.getKeywords);
  const readDetails = createTextReader(fields.getDetails);
  const spellChecker = createSpellChecker();
  let preparedCount = 0;

  function prepareItems(itemCount: number): void {
    const batch = items.slice(preparedCount, preparedCount + itemCount);
    for (const item of batch)
      splitWords(readTitle(item) + readKeywords(item) + readDetails(item)).forEach(spellChecker.addWord);
    preparedCount += batch.length;
  }

  function getRank(item: Item, { patterns, isTitleOnly }: SearchTerm): number {
    const containsTerm = (searchText: string) => patterns.some((pattern) => searchText.includes(pattern));
    const title = readTitle(item);
    if (containsTerm(title))
      return patterns.some((pattern) => title.startsWith(pattern)) ? RANKS.titleStart : RANKS.title;
    if (isTitleOnly) return RANKS.none;
    if (containsTerm(readKeywords(item))) return RANKS.keywords;
    return containsTerm(readDetails(item)) ? RANKS.details : RANKS.none;
  }

  return {
    /** Does ahead of time, in short tasks, the work that a search would. Returns the function that cancels it. */
    prepareInBackground(): () => void {
      const interval = setInterval(() => {
        prepareItems(PREPARATION_BATCH_SIZE);
        if (preparedCount === items.length) clearInterval(interval);
      }, 0);
      return () => clearInterval(interval);
    },

    hasMatch: (term: SearchTerm) => items.some((item) => getRank(item, term) !== RANKS.none),

    findCorrections(word: string): string[] {
      prepareItems(items.length);
      return spellChecker.findCorrections(word);
    },

    /** Returns the items that satisfy every term, best first. Equal ranks keep their order in `items`. */
    findMatches(terms: SearchTerm[]): { item: Item; rank: number }[] {
      if (terms.length === 0) return [];
      let matches = items.map((item) => ({ item, rank: 0 }));
      for (const term of terms) {
        for (const match of matches) match.rank += getRank(match.item, term);
        matches = matches.filter(({ rank }) => rank !== RANKS.none);
      }
      return matches.sort((first, second) => first.rank - second.rank);
    },
  };
}
