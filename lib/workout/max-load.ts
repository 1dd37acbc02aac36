import { convertToKg, type LoadUnit } from '@/lib/units/load';

import { WORKOUT_LIMITS } from './schema';

/** Returns the largest whole load in `unit` that a line or a result can store. */
export function getMaxLoad(unit: LoadUnit): number {
  return Math.floor(WORKOUT_LIMITS.loadKg / convertToKg(1, unit));
}
