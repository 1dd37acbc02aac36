import { findMovement } from '@/lib/movements/catalog';
import { isBarbellLift } from '@/lib/movements/equipment';
import type { Movement } from '@/lib/movements/types';
import type { ProfileValues } from '@/lib/profile/schema';
import { convertToKg, type LoadUnit } from '@/lib/units/load';
import { clampValue } from '@/lib/utils/clamp-value';
import { getAthleteLoads } from '@/lib/workout/scaling';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';

import type { WarmupDrill } from './schema';

type RampSet = Omit<WarmupDrill, 'durationSec'>;
type Lift = {
  movement: Movement;
  line: LineDraft;
  partIndex: number;
  loadsKg: number[];
  loadPercent: number;
  workingReps: number;
};

const FIRST_SET_FRACTION = 0.5;
/** The percentage of 1RM at which the ramp ends when the board gives no load. */
const DEFAULT_TARGET_PERCENT = 60;
const MAX_TARGET_PERCENT = 80;
const PERCENT_STEP = 5;
const LOAD_STEPS: Record<LoadUnit, number> = { kg: 2.5, lb: 5 };
const EMPTY_BAR_LOADS: Record<LoadUnit, { men: number; women: number }> = {
  kg: { men: 20, women: 15 },
  lb: { men: 45, women: 35 },
};
const KETTLEBELL_STEP_KG = 4;

function listLifts(parts: readonly PartDraft[], profile: ProfileValues): Lift[] {
  return parts.flatMap((part, partIndex) =>
    part.lines.flatMap((line) => {
      const movement = findMovement(line.movementId);
      const firstSet = { ...line, ...line.setPrescriptions?.[0] };
      const loadsKg = getAthleteLoads(firstSet, part, profile);
      if (!movement || movement.equipment.length === 0) return [];
      if (loadsKg.length === 0 && !isBarbellLift(movement)) return [];
      const loadPercent = Math.min(firstSet.loadPercent ?? DEFAULT_TARGET_PERCENT, MAX_TARGET_PERCENT);
      const workingReps = line.reps ?? (line.repScheme ?? part.settings.repScheme)?.[0] ?? Infinity;
      return { movement, line, partIndex, loadsKg, loadPercent, workingReps };
    }),
  );
}

/** Returns one barbell lift (the earliest part's heaviest, then most technical), then each other loaded movement. */
function prioritizeLifts(lifts: readonly Lift[]): Lift[] {
  const barbellLifts = lifts
    .filter(({ movement }) => isBarbellLift(movement))
    .sort(
      (left, right) =>
        left.partIndex - right.partIndex ||
        Math.max(0, ...right.loadsKg) - Math.max(0, ...left.loadsKg) ||
        Number(right.movement.category === 'olympic') - Number(left.movement.category === 'olympic'),
    );
  const otherLifts = lifts.filter(
    ({ movement }, index) =>
      !isBarbellLift(movement) && lifts.findIndex((lift) => lift.movement === movement) === index,
  );
  return [...barbellLifts.slice(0, 1), ...otherLifts];
}

function getRepsPerSet(movement: Movement): number[] {
  if (movement.category === 'olympic') return [3, 3, 2, 2];
  if (movement.category === 'barbell') return [6, 5, 3, 2];
  return movement.equipment.includes('wallBall') ? [8] : [6, 4];
}

/** Returns `fraction` of each working load, rounded to a load that a gym has and at most the working load. */
function getSetLoads(
  { movement, loadsKg }: Lift,
  fraction: number,
  { loadUnit, loadCategory }: ProfileValues,
): number[] {
  if (fraction === 1) return loadsKg;
  const stepKg =
    movement.category === 'kettlebell' ? KETTLEBELL_STEP_KG : convertToKg(LOAD_STEPS[loadUnit], loadUnit);
  return loadsKg.map((loadKg, index) => {
    const emptyBarKg = convertToKg(
      EMPTY_BAR_LOADS[loadUnit][loadCategory ?? (index === 0 ? 'men' : 'women')],
      loadUnit,
    );
    const roundedKg = Math.round((loadKg * fraction) / stepKg) * stepKg;
    return clampValue(roundedKg, isBarbellLift(movement) ? emptyBarKg : stepKg, loadKg);
  });
}

function getSetPercent({ loadPercent }: Lift, fraction: number): number {
  if (fraction === 1) return loadPercent;
  return Math.min(
    loadPercent,
    Math.max(1, Math.round((loadPercent * fraction) / PERCENT_STEP)) * PERCENT_STEP,
  );
}

function buildLiftSets(lift: Lift, maxSetCount: number, profile: ProfileValues): RampSet[] {
  const { movement, line } = lift;
  const isCounted = !line.distanceM && !movement.patterns.includes('carry');
  const repsPerSet = getRepsPerSet(movement).slice(-maxSetCount);
  const lastIndex = repsPerSet.length - 1;
  const sets = repsPerSet.map((reps, index): RampSet => {
    const fraction =
      index === lastIndex ? 1 : FIRST_SET_FRACTION + ((1 - FIRST_SET_FRACTION) * index) / lastIndex;
    const [loadKg, alternateLoadKg] = new Set(getSetLoads(lift, fraction, profile));
    return {
      movementId: movement.id,
      stage: 'ramp',
      reps: isCounted ? Math.min(reps, index === lastIndex ? lift.workingReps : reps) : undefined,
      loadKg,
      alternateLoadKg,
      loadPercent: loadKg ? undefined : getSetPercent(lift, fraction),
      implementCount: line.implementCount,
    };
  });
  const getLoad = (set: RampSet | undefined) => set?.loadKg ?? set?.loadPercent;
  return sets.filter((set, index) => getLoad(set) !== getLoad(sets[index - 1]));
}

/** Returns at most `maxSetCount` sets that rise to the load with which the athlete starts the workout. */
export function buildRamp(
  parts: readonly PartDraft[],
  maxSetCount: number,
  profile: ProfileValues,
): RampSet[] {
  const sets: RampSet[] = [];
  for (const lift of prioritizeLifts(listLifts(parts, profile))) {
    if (sets.length < maxSetCount) sets.push(...buildLiftSets(lift, maxSetCount - sets.length, profile));
  }
  return sets;
}
