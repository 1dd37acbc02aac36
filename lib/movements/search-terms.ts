import { normalizeText } from '@/lib/text/normalize-text';
import { isMisspelling } from '@/lib/text/spelling';

const STOP_WORDS = new Set('a al and con de del el en la las los of on the to with y'.split(' '));

const PREFIX_COST = 2;
const EDIT_COST = 3;
const MIN_LENGTH_FOR_MISSPELLING = 4;
const MIN_LENGTH_FOR_MISSPELLED_PREFIX = 5;

export type TokenizedText = {
  /** Excludes stop words and numbers, unless the text has no other word. */
  words: string[];
  /** All the words without separators, which makes `wall ball`, `wall-ball` and `wallball` equal. */
  compactText: string;
};

/** Returns how far a typed `word` is from an indexed `term`: 0 for a match, Infinity when unrelated. */
export type TermCostFunction = (word: string, term: string) => number;

export function tokenizeText(text: string): TokenizedText {
  const allWords =
    normalizeText(text)
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  const words = allWords.filter((word) => !STOP_WORDS.has(word) && !/^\d/.test(word));
  return { words: words.length > 0 ? words : [...allWords], compactText: allWords.join('') };
}

function isPluralOf(plural: string, singular: string): boolean {
  return plural.startsWith(singular) && /^e?s$/.test(plural.slice(singular.length));
}

/** Accepts the same word in singular or plural, or the start of `term`. */
export const getLiteralCost: TermCostFunction = (word, term) => {
  if (word === term || isPluralOf(word, term) || isPluralOf(term, word)) return 0;
  return term.startsWith(word) ? PREFIX_COST : Infinity;
};

const getEditCost: TermCostFunction = (word, term) => (isMisspelling(word, term) ? EDIT_COST : Infinity);

/** Also accepts a misspelling of `term` or of its start. */
export const getFuzzyCost: TermCostFunction = (word, term) => {
  const literalCost = getLiteralCost(word, term);
  if (literalCost < Infinity || word.length < MIN_LENGTH_FOR_MISSPELLING) return literalCost;
  const canBePrefix = word.length >= MIN_LENGTH_FOR_MISSPELLED_PREFIX && word.length < term.length;
  const canBePlural = word.length > MIN_LENGTH_FOR_MISSPELLING && word.endsWith('s');
  return Math.min(
    getEditCost(word, term),
    canBePlural ? getEditCost(word.slice(0, -1), term) : Infinity,
    canBePrefix ? PREFIX_COST + getEditCost(word, term.slice(0, word.length)) : Infinity,
  );
};
