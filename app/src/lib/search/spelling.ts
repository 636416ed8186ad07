import { distance } from 'fastest-levenshtein';

const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTABLE_LENGTH = 60;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** A short word is near too many others, and a street number with one digit changed is another address. */
export function isCorrectable(word: string): boolean {
  return (
    word.length >= MIN_CORRECTABLE_LENGTH && word.length <= MAX_CORRECTABLE_LENGTH && !/^\d+$/.test(word)
  );
}

/** Returns `word` with the letters at `index` and `index + 1` swapped. */
function transposeLetters(word: string, index: number): string {
  return word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
}

function listTranspositions(word: string): string[] {
  return Array.from({ length: word.length - 1 }, (_, index) => transposeLetters(word, index));
}

function splitEvenly(word: string, pieceCount: number): string[] {
  const getOffset = (pieceIndex: number) => Math.round((pieceIndex * word.length) / pieceCount);
  return Array.from({ length: pieceCount }, (_, index) => word.slice(getOffset(index), getOffset(index + 1)));
}

function findWordsContaining(piece: string, vocabulary: string): string[] {
  const words = [];
  let offset = vocabulary.indexOf(piece);
  while (offset !== -1) {
    const endOffset = vocabulary.indexOf(' ', offset);
    words.push(vocabulary.slice(vocabulary.lastIndexOf(' ', offset) + 1, endOffset));
    offset = vocabulary.indexOf(piece, endOffset);
  }
  return words;
}

/** Returns the words that the mistyped `word` may have been. `vocabulary` is that of an `InvertedIndex`. */
export function findCorrections(word: string, vocabulary: string): string[] {
  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  // With more pieces than edits, a correction contains at least one piece unchanged.
  const edits = splitEvenly(word, maxDistance + 1)
    .flatMap((piece) => findWordsContaining(piece, vocabulary))
    .filter((candidate) => Math.abs(candidate.length - word.length) <= maxDistance)
    .filter((candidate) => distance(word, candidate) <= maxDistance);
  // A transposition is one typo but two edits.
  const transpositions = listTranspositions(word).filter((candidate) =>
    vocabulary.includes(` ${candidate} `),
  );
  return [...edits, ...transpositions];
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
