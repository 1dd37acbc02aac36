import type { ResultValues } from './schema';

/** Returns the heaviest load lifted. A set of 0 reps is a missed lift. */
export function getTopLoadKg(sets: NonNullable<ResultValues['completedSets']>): number | undefined {
  return Math.max(0, ...sets.map(({ reps, loadKg = 0 }) => (reps === 0 ? 0 : loadKg))) || undefined;
}
