import { DRAWING_TABLES } from '@/content/poses';
import { findMovement } from '@/lib/movements/catalog';

import type { Drawing } from './types';

export function findDrawing(movementId: string): Drawing | undefined {
  const movement = findMovement(movementId);
  return movement && DRAWING_TABLES[movement.category]()[movementId]?.();
}
