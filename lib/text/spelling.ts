import { distance } from 'fastest-levenshtein';

const TWO_EDIT_MIN_LENGTH = 9;

const sortLetters = (word: string) => [...word].sort().join('');

/** Returns whether `word` is one edit or one transposition from `candidate`; a long word may have two edits. */
export function isMisspelling(word: string, candidate: string): boolean {
  const maxDistance = word.length >= TWO_EDIT_MIN_LENGTH ? 2 : 1;
  if (Math.abs(word.length - candidate.length) > maxDistance) return false;
  const editDistance = distance(word, candidate);
  return editDistance <= maxDistance || (editDistance === 2 && sortLetters(word) === sortLetters(candidate));
}

/** Returns a function that lists the entries of `vocabulary` with a word's initial that it may misspell, nearest first. */
export function createSpellingSuggester(vocabulary: Iterable<string>): (word: string) => string[] {
  const wordsByInitial = new Map<string, string[]>();
  for (const word of new Set(vocabulary)) {
    wordsByInitial.set(word.charAt(0), [...(wordsByInitial.get(word.charAt(0)) ?? []), word]);
  }
  return (word) =>
    (wordsByInitial.get(word.charAt(0)) ?? [])
      .filter((entry) => isMisspelling(word, entry))
      .sort((first, second) => distance(word, first) - distance(word, second));
}
