import { convertToKg, type LoadUnit } from '@/lib/units/load';
import { WORKOUT_LIMITS } from '@/lib/workout/schema';

import type { ResultValues } from './schema';

/** Returns the largest whole load in `unit` that a result can store. */
export function getMaxLoad(unit: LoadUnit): number {
  return Math.floor(WORKOUT_LIMITS.loadKg / convertToKg(1, unit));
}

/** Returns the heaviest load lifted. A set of 0 reps is a missed lift. */
export function getTopLoadKg(sets: NonNullable<ResultValues['completedSets']>): number | undefined {
  return Math.max(0, ...sets.map(({ reps, loadKg = 0 }) => (reps === 0 ? 0 : loadKg))) || undefined;
}
