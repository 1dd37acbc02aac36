import { clampValue } from '@/lib/utils/clamp-value';
import { estimateTaskSec } from '@/lib/workout/estimate-duration';
import { listMovements } from '@/lib/workout/list-movements';
import type { PartTemplate } from '@/lib/workout/template';

import { COACH_NOTES } from './coach-notes';
import type { Exercise } from './pools/exercise';
import { HEAVY_BARBELL_POOL, MODERATE_BARBELL_POOL, SUPERSET_POOL } from './pools/strength';
import { selectExercises, type BlockContext } from './select-exercises';

const SET_COUNT_RANGE = { min: 3, max: 5 };
const TARGET_REST_SEC = { lift: 150, superset: 75 };
const REST_STEP_SEC = 15;
const MAX_REST_SEC = 180;

const { knee, hip, push, pull, stability } = SUPERSET_POOL;

/** Spreads the sets evenly over `minutes`. The time of the last rest is left for setting up. */
function buildSets(
  exercises: readonly Exercise[],
  minutes: number,
  kind: keyof typeof TARGET_REST_SEC,
): PartTemplate {
  const lines = exercises.flatMap(({ doses }) => doses);

  const setSec = estimateTaskSec({ format: 'strength', settings: {}, lines });
  const fittingSetCount = Math.round((minutes * 60) / (setSec + TARGET_REST_SEC[kind]));
  const rounds = clampValue(fittingSetCount, SET_COUNT_RANGE.min, SET_COUNT_RANGE.max);
  const restSec = Math.min(
    MAX_REST_SEC,
    Math.round(((minutes * 60) / rounds - setSec) / REST_STEP_SEC) * REST_STEP_SEC,
  );
  return {
    format: 'strength',
    settings: { rounds, restSec, timeCapSec: minutes * 60 },
    lines,
    note: COACH_NOTES[kind],
  };
}

function isHeavyDay({ profile: { level, goal } }: BlockContext): boolean {
  return level !== 'beginner' && (goal === 'strength' || goal === 'competition');
}

/** Prescribes one of `lifts`, or a superset from `supersetSlots` when the athlete has no barbell. */
function buildLiftOrSuperset(
  lifts: readonly Exercise[],
  supersetSlots: Exercise[][],
  context: BlockContext,
): PartTemplate {
  const selectedLifts = selectExercises([lifts], context);
  return selectedLifts.length > 0
    ? buildSets(selectedLifts, context.minutes, 'lift')
    : buildSets(selectExercises(supersetSlots, context), context.minutes, 'superset');
}

export function buildStrength(context: BlockContext): PartTemplate {
  const { lower } = isHeavyDay(context) ? HEAVY_BARBELL_POOL : MODERATE_BARBELL_POOL;
  const olympic =
    isHeavyDay(context) && context.profile.goal === 'competition' ? HEAVY_BARBELL_POOL.olympic : [];
  return buildLiftOrSuperset([...olympic, ...lower], [knee, [...push, ...pull]], context);
}

/** Follows an Olympic lift with a squat, and any other lower-body lift with the upper body. */
export function buildSecondStrength(context: BlockContext): PartTemplate {
  const { lower, upper } = isHeavyDay(context) ? HEAVY_BARBELL_POOL : MODERATE_BARBELL_POOL;
  const followsOlympicLift = listMovements(context.earlierParts).some(
    ({ category }) => category === 'olympic',
  );
  const lifts = followsOlympicLift ? lower.filter(({ movement }) => movement.patterns[0] === 'squat') : upper;
  return buildLiftOrSuperset(lifts, [hip, [...push, ...pull]], context);
}

export function buildAccessory(context: BlockContext): PartTemplate {
  const exercises = selectExercises([[...knee, ...hip], [...pull, ...push], stability], context);
  return buildSets(exercises, context.minutes, 'superset');
}
