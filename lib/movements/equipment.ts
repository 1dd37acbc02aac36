import { findMovement } from './catalog';
import type { Movement } from './types';

/** Returns whether `movementId` is in the dictionary and requires nothing beyond `equipment`. */
export function hasEquipmentFor(movementId: string | undefined, equipment: readonly string[]): boolean {
  return findMovement(movementId)?.equipment.every((item) => equipment.includes(item)) ?? false;
}

/** Excludes the movements that only use the bar as an obstacle or a prop. */
export function isBarbellLift({ category }: Movement): boolean {
  return category === 'olympic' || category === 'barbell';
}
