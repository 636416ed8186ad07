import type SearchableMap from 'minisearch/SearchableMap';

const MIN_CORRECTABLE_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** A short word is near too many others, and a street number with one digit changed is another address. */
export function isCorrectable(word: string): boolean {
  return word.length >= MIN_CORRECTABLE_LENGTH && !/^\d+$/.test(word);
}

/** Returns `word` with the letters at `index` and `index + 1` swapped. */
function transposeLetters(word: string, index: number): string {
  return word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
}

function listTranspositions(word: string): string[] {
  return Array.from({ length: word.length - 1 }, (_, index) => transposeLetters(word, index));
}

/** Returns the words of `vocabulary` that the mistyped `word` may have been. */
export function findCorrections(word: string, vocabulary: SearchableMap<unknown>): string[] {
  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  // A transposition is one typo but two edits. Looking each one up costs less than a wider fuzzy search.
  const transpositions = listTranspositions(word).filter((candidate) => vocabulary.has(candidate));
  return [...vocabulary.fuzzyGet(word, maxDistance).keys(), ...transpositions];
}

/** Returns whether `prefix` is the start of `word` with one typo, as "pharam" is of "pharmacy". */
export function isMistypedPrefix(prefix: string, word: string): boolean {
  let typoIndex = 0;
  while (typoIndex < prefix.length && prefix[typoIndex] === word[typoIndex]) typoIndex++;

  const isOmission = word.startsWith(prefix.slice(typoIndex), typoIndex + 1);
  if (isOmission || word.startsWith(transposeLetters(prefix, typoIndex))) return true;

  // The other typos discard a letter, and the rest must still be long enough to identify a word.
  const suffix = prefix.slice(typoIndex + 1);
  const isInsertion = word.startsWith(suffix, typoIndex);
  const isSubstitution = word.startsWith(suffix, typoIndex + 1);
  return prefix.length > MIN_CORRECTABLE_LENGTH && (isInsertion || isSubstitution);
}
