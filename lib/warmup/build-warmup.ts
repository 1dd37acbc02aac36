import type { ProfileValues } from '@/lib/profile/schema';
import { listMovements } from '@/lib/workout/list-movements';
import type { Workout, WorkoutDraft } from '@/lib/workout/schema';

import { buildRamp } from './build-ramp';
import { getWarmupMinutes } from './duration';
import type { WarmupDrill } from './schema';
import { selectDrills, type DrillStage } from './select-drills';

const FULL_WARMUP_MINUTES = 6;
const SHORT_TIMING = { drillSec: 30, rampSetSec: 30 };
/** A ramp set includes the time to change the load. */
const FULL_TIMING = { drillSec: 40, rampSetSec: 60 };
/** Of the time before the ramp. */
const MIN_PULSE_SHARE = 0.25;
const TARGET_PULSE_DRILL_SEC = 70;
const DURATION_STEP_SEC = 5;

/**
 * Returns the warm-up for the movements of `workout`: pulse, mobility, technique, then sets that rise to the
 * athlete's load. It is deterministic, lasts exactly `getWarmupMinutes` and needs only the workout's equipment.
 */
export function buildWarmup(
  workout: WorkoutDraft & Pick<Workout, 'source'>,
  profile: ProfileValues,
): WarmupDrill[] {
  const minutes = getWarmupMinutes(workout);
  const { drillSec, rampSetSec } = minutes < FULL_WARMUP_MINUTES ? SHORT_TIMING : FULL_TIMING;
  const rampSets = buildRamp(workout.parts, Math.max(2, Math.floor(minutes / 3)), profile);
  const unloadedSec = minutes * 60 - rampSets.length * rampSetSec;
  const drillCount = Math.floor((unloadedSec * (1 - MIN_PULSE_SHARE)) / drillSec);
  const criteria = {
    movements: listMovements(workout.parts),
    level: profile.level,
    excludedIds: rampSets.map((set) => set.movementId),
  };
  const listDrills = (stage: DrillStage, count: number) =>
    selectDrills(stage, count, criteria).map(({ id, reps }) => ({ movementId: id, stage, reps }));
  const drills = [
    ...listDrills('mobility', Math.floor(drillCount / 2)),
    ...listDrills('technique', Math.ceil(drillCount / 2)),
  ];
  const pulseSec = unloadedSec - drills.length * drillSec;
  const pulseDrills = listDrills('pulse', Math.ceil(pulseSec / TARGET_PULSE_DRILL_SEC));
  const getPulseOffsetSec = (index: number) =>
    Math.round((pulseSec * index) / pulseDrills.length / DURATION_STEP_SEC) * DURATION_STEP_SEC;
  return [
    ...pulseDrills.map((drill, index) => ({
      ...drill,
      durationSec: getPulseOffsetSec(index + 1) - getPulseOffsetSec(index),
    })),
    ...drills.map((drill) => ({ ...drill, durationSec: drillSec })),
    ...rampSets.map((set) => ({ ...set, durationSec: rampSetSec })),
  ];
}
