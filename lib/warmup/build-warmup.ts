import type { ProfileValues } from '@/lib/profile/schema';
import { listMovements } from '@/lib/workout/list-movements';
import type { Workout, WorkoutDraft } from '@/lib/workout/schema';

import { buildRamp } from './build-ramp';
import { getWarmupMinutes } from './duration';
import type { WarmupDrill } from './schema';
import { selectDrills } from './select-drills';

const FULL_WARMUP_MINUTES = 6;
const SHORT_TIMING = { drillSec: 30, rampSetSec: 30, pulseDrillCount: 1 };
/** A ramp set includes the time to change the load. */
const FULL_TIMING = { drillSec: 40, rampSetSec: 60, pulseDrillCount: 2 };
/** Of the time before the ramp. */
const MIN_PULSE_SHARE = 0.25;

/**
 * Returns the warm-up for the movements of `workout`: pulse, mobility, technique, then sets that rise to the
 * athlete's load. It is deterministic, lasts exactly `getWarmupMinutes` and needs only the workout's equipment.
 */
export function buildWarmup(
  workout: WorkoutDraft & Pick<Workout, 'source'>,
  profile: ProfileValues,
): WarmupDrill[] {
  const minutes = getWarmupMinutes(workout);
  const { drillSec, rampSetSec, pulseDrillCount } =
    minutes < FULL_WARMUP_MINUTES ? SHORT_TIMING : FULL_TIMING;
  const rampSets = buildRamp(workout.parts, Math.max(2, Math.floor(minutes / 3)), profile);
  const unloadedSec = minutes * 60 - rampSets.length * rampSetSec;
  const drillCount = Math.floor((unloadedSec * (1 - MIN_PULSE_SHARE)) / drillSec);
  const criteria = {
    movements: listMovements(workout.parts),
    level: profile.level,
    excludedIds: rampSets.map((set) => set.movementId),
  };
  const stageCounts = [
    ['pulse', pulseDrillCount],
    ['mobility', Math.floor(drillCount / 2)],
    ['technique', Math.ceil(drillCount / 2)],
  ] as const;
  const drills = stageCounts.flatMap(([stage, count]) =>
    selectDrills(stage, count, criteria).map(({ id, reps }) => ({ movementId: id, stage, reps })),
  );
  // The opening pulse drill takes the time that the other drills leave.
  const openingSec = unloadedSec - (drills.length - 1) * drillSec;
  return [
    ...drills.map((drill, index) => ({ ...drill, durationSec: index === 0 ? openingSec : drillSec })),
    ...rampSets.map((set) => ({ ...set, durationSec: rampSetSec })),
  ];
}
