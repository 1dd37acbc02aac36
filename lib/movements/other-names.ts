import type { Language } from '@/lib/text/language';

import { getMovementName } from './catalog';
import { getFuzzyCost, tokenizeText } from './search-terms';
import type { Movement } from './types';

const MAX_NAME_COUNT = 6;
const MAX_SPELLING_LENGTH_DIFFERENCE = 2;

function isSpellingVariant(firstName: string, secondName: string): boolean {
  const firstText = tokenizeText(firstName).compactText;
  const secondText = tokenizeText(secondName).compactText;
  return (
    Math.abs(firstText.length - secondText.length) <= MAX_SPELLING_LENGTH_DIFFERENCE &&
    getFuzzyCost(firstText, secondText) < Infinity
  );
}

function containsAllWords(candidate: string, name: string): boolean {
  const candidateWords = tokenizeText(candidate).words;
  return tokenizeText(name).words.every((word) => candidateWords.includes(word));
}

/** Returns other ways in which boards write `movement`, without respellings or extensions of a listed name. */
export function listOtherNames(movement: Movement, language: Language): string[] {
  const names = [getMovementName(movement, language)];
  for (const candidate of [movement.nameEn, movement.nameEs, ...movement.aliases]) {
    if (!names.some((name) => isSpellingVariant(candidate, name) || containsAllWords(candidate, name)))
      names.push(candidate);
  }
  return names.slice(1, MAX_NAME_COUNT + 1).map((name) => name.toLowerCase());
}
