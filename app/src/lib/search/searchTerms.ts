import type { SearchIndex, SearchTerm } from './searchIndex';
import { isCorrectable } from './spelling';
import { listInflections, parseQuery } from './words';

/** Words contain no ASCII punctuation, so they need no escaping. */
function buildWordStartPattern(spellings: string[]): RegExp {
  return new RegExp(` (?:${spellings.join('|')})`);
}

/** Each word matches as a prefix. Its spelling is corrected only when none of `indexes` has it as typed. */
export function buildSearchTerms(query: string, indexes: SearchIndex<unknown>[]): SearchTerm[] {
  const words = parseQuery(query);
  // A single letter starts a word in nearly every description.
  const isTitleOnly = words.join('').length === 1;

  return words.map((word) => {
    // The trailing space matches an inflection as a whole word: "cars" finds "car" but not "care".
    const inflections = listInflections(word).map((inflection) => `${inflection} `);
    const term = { pattern: buildWordStartPattern([word, ...inflections]), isTitleOnly };
    if (!isCorrectable(word) || indexes.some((index) => index.hasMatch(term))) return term;
    const corrections = indexes.flatMap((index) => index.findCorrections(word));
    return { pattern: buildWordStartPattern([word, ...corrections]), isTitleOnly };
  });
}
