import type SearchableMap from 'minisearch/SearchableMap';

const MIN_CORRECTABLE_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** A short word is near too many others, and a street number with one digit changed is another address. */
export function isCorrectable(word: string): boolean {
  return word.length >= MIN_CORRECTABLE_LENGTH && !/^\d+$/.test(word);
}

/** Returns `word` with each pair of adjacent letters swapped. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Returns the words of `vocabulary` that the mistyped `word` may have been. */
export function findCorrections(word: string, vocabulary: SearchableMap<unknown>): string[] {
  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  // A transposition is one typo but two edits. Looking each one up costs less than a wider fuzzy search.
  const transpositions = listTranspositions(word).filter((candidate) => vocabulary.has(candidate));
  return [...vocabulary.fuzzyGet(word, maxDistance).keys(), ...transpositions];
}
