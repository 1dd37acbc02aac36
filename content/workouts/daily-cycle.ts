import type { MovementPattern } from '@/lib/movements/types';
import type { WorkoutTemplate } from '@/lib/workout/template';

import { CROSSFIT_CARDIO_WORKOUTS } from './crossfit/cardio';
import { CROSSFIT_HINGE_WORKOUTS } from './crossfit/hinge';
import { CROSSFIT_LUNGE_WORKOUTS } from './crossfit/lunge';
import { CROSSFIT_PULL_WORKOUTS } from './crossfit/pull';
import { CROSSFIT_PUSH_WORKOUTS } from './crossfit/push';
import { CROSSFIT_SQUAT_WORKOUTS } from './crossfit/squat';
import { HYROX_CARDIO_WORKOUTS } from './hyrox/cardio';
import { HYROX_CARRY_WORKOUTS } from './hyrox/carry';
import { HYROX_LUNGE_WORKOUTS } from './hyrox/lunge';
import { HYROX_PULL_WORKOUTS } from './hyrox/pull';
import { HYROX_PUSH_WORKOUTS } from './hyrox/push';
import { HYROX_SQUAT_WORKOUTS } from './hyrox/squat';

type WorkoutFamily = {
  pattern: MovementPattern;
  /** A function, so that Metro's inline requires evaluate only the day's family at start-up. */
  getWorkouts: () => readonly WorkoutTemplate[];
};

/**
 * The families in the order of their days. Apart from cardio, a workout has no movement whose dominant pattern
 * is that of the previous or the next day in either sport.
 */
export const DAILY_CYCLE: Record<'crossfit' | 'hyrox', readonly WorkoutFamily[]> = {
  crossfit: [
    { pattern: 'squat', getWorkouts: () => CROSSFIT_SQUAT_WORKOUTS },
    { pattern: 'pull', getWorkouts: () => CROSSFIT_PULL_WORKOUTS },
    { pattern: 'lunge', getWorkouts: () => CROSSFIT_LUNGE_WORKOUTS },
    { pattern: 'push', getWorkouts: () => CROSSFIT_PUSH_WORKOUTS },
    { pattern: 'hinge', getWorkouts: () => CROSSFIT_HINGE_WORKOUTS },
    { pattern: 'cardio', getWorkouts: () => CROSSFIT_CARDIO_WORKOUTS },
  ],
  hyrox: [
    { pattern: 'squat', getWorkouts: () => HYROX_SQUAT_WORKOUTS },
    { pattern: 'pull', getWorkouts: () => HYROX_PULL_WORKOUTS },
    { pattern: 'lunge', getWorkouts: () => HYROX_LUNGE_WORKOUTS },
    { pattern: 'push', getWorkouts: () => HYROX_PUSH_WORKOUTS },
    { pattern: 'carry', getWorkouts: () => HYROX_CARRY_WORKOUTS },
    { pattern: 'cardio', getWorkouts: () => HYROX_CARDIO_WORKOUTS },
  ],
};
