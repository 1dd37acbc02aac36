import { isBarbellLift } from '@/lib/movements/equipment';
import { clampValue } from '@/lib/utils/clamp-value';
import { estimateDurationSec } from '@/lib/workout/estimate-duration';
import { listMovements } from '@/lib/workout/list-movements';
import type { Workout, WorkoutDraft } from '@/lib/workout/schema';

const BUILT_WARMUP_MINUTES = { min: 3, max: 10 };
const BASE_WARMUP_MINUTES = 7;

function clampBuiltMinutes(minutes: number): number {
  return clampValue(Math.round(minutes), BUILT_WARMUP_MINUTES.min, BUILT_WARMUP_MINUTES.max);
}

/** Returns the share of a built session of `sessionMinutes` that its warm-up takes. */
export function getBuiltWarmupMinutes(sessionMinutes: number): number {
  return clampBuiltMinutes(sessionMinutes / 5 + 1);
}

/** Returns 7 to 12 minutes by the demands of the movements, or 3 to 10 by the length of a built session. */
export function getWarmupMinutes({
  parts,
  source,
}: Pick<WorkoutDraft, 'parts'> & Pick<Workout, 'source'>): number {
  // The formula of `getBuiltWarmupMinutes`, solved for the minutes that remain after the warm-up.
  if (source === 'generated') return clampBuiltMinutes((estimateDurationSec(parts) / 60 + 5) / 4);
  const movements = listMovements(parts);
  const hasLoad =
    movements.some(isBarbellLift) || parts.some(({ lines }) => lines.some((line) => line.loadKg));
  const hasSkill = movements.some(({ category }) => category === 'olympic' || category === 'gymnastics');
  return BASE_WARMUP_MINUTES + (hasLoad ? 2 : 0) + (hasSkill ? 1 : 0) + (movements.length > 3 ? 2 : 0);
}
