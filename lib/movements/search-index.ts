import { COMMON_MOVEMENT_IDS, HYROX_MOVEMENT_IDS } from '@/content/movements/collections';

import { MOVEMENTS } from './catalog';
import { findMovements } from './find-movements';
import { tokenizeText } from './search-terms';
import type { Equipment, Movement } from './types';

/** Words that athletes combine with the name of any movement that uses the equipment. */
const EQUIPMENT_KEYWORDS: Partial<Record<Equipment, readonly string[]>> = {
  barbell: ['barbell', 'bb', 'barra'],
  dumbbells: ['dumbbell', 'db', 'mancuerna'],
  kettlebell: ['kettlebell', 'kb', 'pesa', 'rusa'],
  rings: ['ring', 'anilla', 'aro'],
  jumpRope: ['rope', 'cuerda'],
  box: ['box', 'cajon'],
  sandbag: ['sandbag', 'costal'],
  band: ['band', 'liga'],
};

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
  const terms = new Set([
    ...names.flatMap((name) => name.terms),
    ...movement.equipment.flatMap((equipment) => EQUIPMENT_KEYWORDS[equipment] ?? []),
    ...(HYROX_MOVEMENT_IDS.includes(movement.id) ? ['hyrox'] : []),
  ]);
  return { movement, names, terms: [...terms] };
}

/** Every movement, the common ones first. */
export const SEARCH_INDEX: readonly IndexedMovement[] = [
  ...new Set([...findMovements(COMMON_MOVEMENT_IDS), ...MOVEMENTS]),
].map(indexMovement);

export const INDEXED_TERMS: readonly string[] = [...new Set(SEARCH_INDEX.flatMap(({ terms }) => terms))];
