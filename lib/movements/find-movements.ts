import { findMovement } from './catalog';
import type { Movement } from './types';

/** Returns the catalog entries of `movementIds` in the same order, without the unknown ids. */
export function findMovements(movementIds: readonly string[]): Movement[] {
  return movementIds.flatMap((movementId) => findMovement(movementId) ?? []);
}
