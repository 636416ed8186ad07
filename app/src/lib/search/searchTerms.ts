import type { SearchTerm } from './matching';
import type { SearchIndex } from './searchIndex';
import { isCorrectable } from './spelling';
import { listInflections, parseQuery } from './words';

/** Each word matches as a prefix. Its spelling is corrected only when none of `indexes` has it as typed. */
export function buildSearchTerms(query: string, indexes: SearchIndex<unknown>[]): SearchTerm[] {
  const words = parseQuery(query);
  // A single letter starts a word in nearly every description.
  if (words.join('').length === 1) return [{ titleInitial: words[0] }];

  return words.map((word) => {
    // An inflection matches only as a whole word: "cars" finds "car" but not "care".
    const term = { prefixes: [word], wholeWords: listInflections(word) };
    if (!isCorrectable(word) || indexes.some((index) => index.hasMatch(term))) return term;
    const corrections = new Set(indexes.flatMap((index) => index.findCorrections(word)));
    return corrections.size > 0 ? { prefixes: [...corrections] } : { mistypedPrefix: word };
  });
}
