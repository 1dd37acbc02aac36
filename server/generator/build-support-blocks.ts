import {
  addNote,
  createEmom,
  createIntervals,
  createTabata,
  prescribeSeconds,
} from '@/content/workouts/notation';
import type { LineTemplate, PartTemplate } from '@/lib/workout/template';

import { COACH_NOTES } from './coach-notes';
import { CONDITIONING_POOL } from './pools/conditioning';
import { COOLDOWN_EXERCISES, CORE_POOL, SKILL_POOL } from './pools/drills';
import type { Exercise } from './pools/exercise';
import { shuffleItems } from './random';
import { selectExercises, type BlockContext } from './select-exercises';

// These blocks always have an even number of minutes.

const TABATA_MINUTES = 4;
const HARD_CARDIO_TIMINGS = [
  [60, 60],
  [120, 60],
  [180, 60],
] as const;
const EASY_CARDIO_TIMINGS = [
  [90, 30],
  [150, 30],
  [210, 30],
] as const;

function selectTimedLines(slots: Exercise[][], workSec: number, context: BlockContext): LineTemplate[] {
  return selectExercises(slots, context).map(({ movement, fields }) =>
    prescribeSeconds(workSec, movement.id, fields),
  );
}

export function buildSkill(context: BlockContext): PartTemplate {
  const { upper, lower, running } = SKILL_POOL;
  const exercises = selectExercises(
    context.profile.sport === 'hyrox' ? [running, running] : [upper, lower],
    context,
  );
  return addNote(
    createEmom(
      context.minutes,
      exercises.map(({ doses }) => doses),
    ),
    COACH_NOTES.skill,
  );
}

export function buildCardio(context: BlockContext): PartTemplate | undefined {
  const { minutes, profile, random } = context;
  const isEasy = profile.goal === 'weightLoss' || profile.level === 'beginner';
  const slot = [...CONDITIONING_POOL.run, ...CONDITIONING_POOL.machine];
  const variants = (isEasy ? EASY_CARDIO_TIMINGS : HARD_CARDIO_TIMINGS).flatMap(([workSec, restSec]) => {
    const rounds = (minutes * 60) / (workSec + restSec);
    if (!Number.isInteger(rounds)) return [];
    const part = createIntervals(rounds, [workSec, restSec], selectTimedLines([slot], workSec, context));
    return addNote(part, isEasy ? COACH_NOTES.easyCardio : COACH_NOTES.hardCardio);
  });
  return shuffleItems(variants, random)[0];
}

export function buildCore(context: BlockContext): PartTemplate {
  const slots = [CORE_POOL.dynamic, CORE_POOL.isometric];
  if (context.minutes === TABATA_MINUTES) return createTabata(8, selectTimedLines(slots, 20, context));
  const workSec = context.profile.level === 'beginner' ? 30 : 40;
  return createIntervals(context.minutes, [workSec, 60 - workSec], selectTimedLines(slots, workSec, context));
}

export function buildCooldown(context: BlockContext): PartTemplate {
  const slots = Array.from({ length: context.minutes / 2 }, () => COOLDOWN_EXERCISES);
  return addNote(
    createIntervals(context.minutes, [50, 10], selectTimedLines(slots, 50, context)),
    COACH_NOTES.cooldown,
  );
}
