import { foldText } from '@fingerpost/domain/text';

// A word ends at whitespace, ASCII punctuation, a dash, a quotation mark or a bullet.
const WORD = /[^\s!-/:-@[-`{-~\u2010-\u2027]+/g;
const STOP_WORDS = new Set(['a', 'an', 'and', 'at', 'for', 'in', 'is', 'my', 'of', 'on', 'the', 'to']);
const MIN_INFLECTION_LENGTH = 3;

/** Returns ["joes", "cafe"] for "Joe’s Café". */
export function splitWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

/** Returns the distinct words of `query`, without its stop words unless it has no others. */
export function parseQuery(query: string): string[] {
  const words = [...new Set(splitWords(query))];
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Returns the singular and plural forms of `word` that a prefix match would miss. */
export function listInflections(word: string): string[] {
  return [
    word.replace(/s$/, ''),
    word.replace(/es$/, ''),
    word.replace(/ies$/, 'y'),
    word.replace(/y$/, 'ies'),
  ].filter((form) => form !== word && form.length >= MIN_INFLECTION_LENGTH);
}
