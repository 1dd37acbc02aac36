import { WORD_SYNONYMS } from '@/content/movements/catalog/name-words';
import { COMMON_MOVEMENT_IDS, HYROX_MOVEMENT_IDS } from '@/content/movements/collections';
import { SEARCH_KEYWORDS } from '@/content/movements/search-keywords';
import { splitList } from '@/lib/text/split-list';

import { MOVEMENTS, findMovements } from './catalog';
import { tokenizeText } from './search-terms';
import type { Movement } from './types';

const synonymsByTerm = new Map(
  Object.entries(WORD_SYNONYMS).map(([words, list]) => [tokenizeText(words).compactText, splitList(list)]),
);

/** A name or an alias. */
export type IndexedName = { terms: string[]; wordCount: number; compactText: string; isAlias: boolean };

export type IndexedMovement = { movement: Movement; names: IndexedName[]; terms: string[] };

function indexName(name: string, isAlias: boolean): IndexedName {
  const { words, compactText } = tokenizeText(name);
  // Joined neighbours let `pullup` match inside `strict pull-up`.
  const wordPairs = words.slice(1).map((word, index) => `${words[index]}${word}`);
  return { terms: [...words, ...wordPairs], wordCount: words.length, compactText, isAlias };
}

function indexMovement(movement: Movement): IndexedMovement {
  const names = [
    ...[movement.nameEs, movement.nameEn].map((name) => indexName(name, false)),
    ...movement.aliases.map((alias) => indexName(alias, true)),
  ];
  const traits = [movement.category, ...movement.equipment, movement.patterns[0]];
  const terms = [
    ...names.flatMap((name) => name.terms),
    ...traits.flatMap((trait) => SEARCH_KEYWORDS[trait] ?? []).flatMap(splitList),
    ...(HYROX_MOVEMENT_IDS.includes(movement.id) ? ['hyrox'] : []),
  ];
  const synonyms = terms.flatMap((term) => synonymsByTerm.get(term) ?? []);
  return { movement, names, terms: [...new Set([...terms, ...synonyms])] };
}

/** Every movement, the common ones first. */
export const SEARCH_INDEX: readonly IndexedMovement[] = [
  ...new Set([...findMovements(COMMON_MOVEMENT_IDS), ...MOVEMENTS]),
].map(indexMovement);

export const INDEXED_TERMS: readonly string[] = [...new Set(SEARCH_INDEX.flatMap(({ terms }) => terms))];
