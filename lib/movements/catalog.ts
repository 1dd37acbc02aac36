import { CATALOG_BY_CATEGORY } from '@/content/movements/catalog';
import type { Language } from '@/lib/text/language';

import { MOVEMENT_CATEGORIES, type Movement } from './types';

export const MOVEMENTS: readonly Movement[] = MOVEMENT_CATEGORIES.flatMap((category) =>
  CATALOG_BY_CATEGORY[category].map((entry) => ({ ...entry, category })),
);

const movementsById = new Map(MOVEMENTS.map((movement) => [movement.id, movement]));

export function findMovement(movementId: string | undefined): Movement | undefined {
  return movementId === undefined ? undefined : movementsById.get(movementId);
}

export function getMovementName(movement: Movement, language: Language): string {
  return language === 'es' ? movement.nameEs : movement.nameEn;
}

/** Returns the catalog entries of `movementIds` in the same order, without the unknown ids. */
export function findMovements(movementIds: readonly string[]): Movement[] {
  return movementIds.flatMap((movementId) => findMovement(movementId) ?? []);
}
