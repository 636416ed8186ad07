import { createSpellChecker } from './spelling';
import { splitWords, toSearchText } from './words';

const PREPARATION_BATCH_SIZE = 50;
const PREPARATION_INTERVAL_MS = 4;

/** The rank of one term. A match's rank is the sum over its terms, and lower ranks are listed first. */
const RANKS = { titleStart: 0, title: 1, keywords: 2, details: 4, none: Infinity };

export interface SearchFields<Item> {
  getTitle(item: Item): string;
  getKeywords?(item: Item): string;
  getDetails?(item: Item): string;
}

export interface SearchTerm {
  pattern: RegExp;
  isTitleOnly: boolean;
}

export interface SearchIndex<Item> {
  /** Does a search's work ahead of time, in short tasks. Returns the function that cancels it. */
  prepareInBackground(): () => void;
  hasMatch(term: SearchTerm): boolean;
  findCorrections(word: string): string[];
  /** Returns the items that satisfy every term, best first. Equal ranks keep their original order. */
  findMatches(terms: SearchTerm[]): { item: Item; rank: number }[];
}

/** An item with the search text of each field that has been read. */
interface Entry<Item> {
  item: Item;
  title?: string;
  keywords?: string;
  details?: string;
}

/**
 * A search scans text that is normalized on first use. With thousands of items, an inverted index
 * would take too long to build before the first keystroke.
 */
export function createSearchIndex<Item>(items: Item[], fields: SearchFields<Item>): SearchIndex<Item> {
  const entries = items.map((item): Entry<Item> => ({ item }));
  const spellChecker = createSpellChecker();
  let normalizedCount = 0;
  let vocabularyEntryCount = 0;

  const readTitle = (entry: Entry<Item>) => (entry.title ??= toSearchText(fields.getTitle(entry.item)));
  const readKeywords = (entry: Entry<Item>) =>
    (entry.keywords ??= toSearchText(fields.getKeywords?.(entry.item)));
  const readDetails = (entry: Entry<Item>) =>
    (entry.details ??= toSearchText(fields.getDetails?.(entry.item)));
  const readAllText = (entry: Entry<Item>) => readTitle(entry) + readKeywords(entry) + readDetails(entry);

  function extendVocabulary(entryCount: number): void {
    const batch = entries.slice(vocabularyEntryCount, vocabularyEntryCount + entryCount);
    for (const entry of batch) splitWords(readAllText(entry)).forEach(spellChecker.addWord);
    vocabularyEntryCount += batch.length;
  }

  /** Every search needs the text but only a typo needs the vocabulary, so the text comes first. */
  function prepareBatch(): void {
    const batch = entries.slice(normalizedCount, normalizedCount + PREPARATION_BATCH_SIZE);
    batch.forEach(readAllText);
    normalizedCount += batch.length;
    if (batch.length === 0) extendVocabulary(PREPARATION_BATCH_SIZE);
  }

  function getRank(entry: Entry<Item>, { pattern, isTitleOnly }: SearchTerm): number {
    const title = readTitle(entry);
    if (pattern.test(title)) return title.search(pattern) === 0 ? RANKS.titleStart : RANKS.title;
    if (isTitleOnly) return RANKS.none;
    if (pattern.test(readKeywords(entry))) return RANKS.keywords;
    return pattern.test(readDetails(entry)) ? RANKS.details : RANKS.none;
  }

  function getTotalRank(entry: Entry<Item>, terms: SearchTerm[]): number {
    let rank = 0;
    for (const term of terms) if (rank !== RANKS.none) rank += getRank(entry, term);
    return rank;
  }

  return {
    prepareInBackground() {
      const interval = setInterval(() => {
        prepareBatch();
        if (vocabularyEntryCount === entries.length) clearInterval(interval);
      }, PREPARATION_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    hasMatch: (term) => entries.some((entry) => getRank(entry, term) !== RANKS.none),
    findCorrections(word) {
      extendVocabulary(entries.length);
      return spellChecker.findCorrections(word);
    },
    findMatches(terms) {
      if (terms.length === 0) return [];
      const matches = [];
      for (const entry of entries) {
        const rank = getTotalRank(entry, terms);
        if (rank !== RANKS.none) matches.push({ item: entry.item, rank });
      }
      return matches.sort((first, second) => first.rank - second.rank);
    },
  };
}
