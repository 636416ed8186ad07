import type { SearchIndex, SearchTerm } from './searchIndex';
import { listInflections, parseQuery } from './words';

/** Each word matches as a prefix. Its spelling is corrected only when none of `indexes` has it as typed. */
export function buildSearchTerms(query: string, indexes: SearchIndex<unknown>[]): SearchTerm[] {
  const words = parseQuery(query);
  // A single letter starts a word in nearly every description.
  const isTitleOnly = words.join('').length === 1;

  return words.map((word) => {
    const term = { patterns: [` ${word}`, ...listInflections(word).map((form) => ` ${form} `)], isTitleOnly };
    if (isTitleOnly || indexes.some((index) => index.hasMatch(term))) return term;
    const corrections = indexes.flatMap((index) => index.findCorrections(word));
    return { patterns: corrections.map((correction) => ` ${correction}`), isTitleOnly };
  });
}
