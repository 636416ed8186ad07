import SearchableMap from 'minisearch/SearchableMap';

const MIN_CORRECTABLE_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const TRANSPOSITION_DISTANCE = 2;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** A short word is near too many others, and a street number with one digit changed is another address. */
export function isCorrectable(word: string): boolean {
  return word.length >= MIN_CORRECTABLE_LENGTH && !/^\d+$/.test(word);
}

/** A vocabulary that suggests what a mistyped word may have been. */
export function createSpellChecker() {
  const knownWords = new Set<string>();
  const radixTree = new SearchableMap<true>();

  function addWord(word: string): void {
    // Most words repeat, and a set lookup costs a fraction of a tree insertion.
    if (knownWords.has(word)) return;
    knownWords.add(word);
    radixTree.set(word, true);
  }

  function findCorrections(word: string): string[] {
    const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
    // Swapping two letters is one typo but two edits, so those candidates are found by their letters.
    return [...radixTree.fuzzyGet(word, TRANSPOSITION_DISTANCE)]
      .filter(
        ([candidate, [, distance]]) =>
          distance <= maxDistance || sortLetters(candidate) === sortLetters(word),
      )
      .map(([candidate]) => candidate);
  }

  return { addWord, findCorrections };
}
