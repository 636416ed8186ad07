import { createIncrementalTask } from '../scheduling';
import { buildInvertedIndex, INDEX_VERSION, type InvertedIndex, type SearchFields } from './invertedIndex';
import { findMatches, findPostings, type SearchMatches, type SearchTerm } from './matching';
import { findCorrections } from './spelling';

export interface SearchIndex<Item> {
  /** Indexes the items in short tasks, ahead of the first search. Resolves with the data to store. */
  buildInBackground(): Promise<InvertedIndex>;
  hasMatch(term: SearchTerm): boolean;
  findCorrections(word: string): string[];
  /** Returns the items that satisfy every term, best first. Equal ranks keep their original order. */
  findMatches(terms: SearchTerm[]): SearchMatches<Item>;
}

/**
 * A search first indexes whatever `buildInBackground` has not reached.
 * `storedIndex` is the result of an earlier build of the same `items`.
 */
export function createSearchIndex<Item>(
  items: Item[],
  fields: SearchFields<Item>,
  storedIndex?: InvertedIndex,
): SearchIndex<Item> {
  function* loadIndex() {
    return storedIndex?.version === INDEX_VERSION ? storedIndex : yield* buildInvertedIndex(items, fields);
  }

  const indexTask = createIncrementalTask(loadIndex());
  return {
    buildInBackground: indexTask.runInBackground,
    hasMatch: (term) => findPostings(indexTask.getResult(), term).length > 0,
    findCorrections: (word) => findCorrections(word, indexTask.getResult().vocabulary),
    findMatches: (terms) => findMatches(indexTask.getResult(), items, terms),
  };
}
