import { findMovement } from '@/lib/movements/catalog';
import type { Movement } from '@/lib/movements/types';

import type { LineDraft } from './schema';

/** Returns the distinct dictionary movements of `parts` in order of appearance. */
export function listMovements(
  parts: readonly { lines: readonly Pick<LineDraft, 'movementId'>[] }[],
): Movement[] {
  return [
    ...new Set(parts.flatMap(({ lines }) => lines.flatMap((line) => findMovement(line.movementId) ?? []))),
  ];
}
