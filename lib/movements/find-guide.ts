import { GUIDE_LOADERS } from '@/content/movements/guides';
import { WARMUP_DRILLS_BY_MOVEMENT } from '@/content/movements/warmup-drills';

import { findMovements } from './catalog';
import type { MovementGuide } from './guide-types';
import type { Movement } from './types';

/** Returns the how-to of `movement` with its warm-up drills, evaluating only its category's guides. */
export function findGuide({
  id,
  category,
}: Movement): (MovementGuide & { warmupDrills: Movement[] }) | undefined {
  const guide = GUIDE_LOADERS[category]()[id];
  return guide && { ...guide, warmupDrills: findMovements(WARMUP_DRILLS_BY_MOVEMENT[id] ?? []) };
}
