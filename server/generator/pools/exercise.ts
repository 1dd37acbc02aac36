import assert from 'node:assert';

import type { prescribeReps } from '@/content/workouts/notation';
import { findMovement } from '@/lib/movements/catalog';
import type { Movement } from '@/lib/movements/types';
import { LEVELS, type Level } from '@/lib/profile/schema';
import type { LineTemplate } from '@/lib/workout/template';

export type Exercise = {
  movement: Movement;
  /** The customary prescriptions, from the smallest to the largest that one set should have. */
  doses: LineTemplate[];
  /** The load and the note, without a quantity. */
  fields: LineTemplate;
  levels: readonly Level[];
  /** `crossfit` is never given to a Hyrox athlete; `hyrox` is preferred for one and open to everyone. */
  sport?: 'crossfit' | 'hyrox';
  /** The relative probability of being drawn. */
  frequency: number;
};

type ExerciseOptions = LineTemplate & Partial<Pick<Exercise, 'levels' | 'sport' | 'frequency'>>;

export const BEGINNER: ExerciseOptions = { levels: ['beginner'] };
export const NOT_ADVANCED: ExerciseOptions = { levels: ['beginner', 'intermediate'] };
export const INTERMEDIATE: ExerciseOptions = { levels: ['intermediate'] };
export const TRAINED: ExerciseOptions = { levels: ['intermediate', 'advanced'] };
export const ADVANCED: ExerciseOptions = { levels: ['advanced'] };
export const CROSSFIT: ExerciseOptions = { sport: 'crossfit' };
export const HYROX: ExerciseOptions = { sport: 'hyrox' };
export const HIGH_FREQUENCY: ExerciseOptions = { frequency: 4 };
export const LOW_FREQUENCY: ExerciseOptions = { frequency: 0.25 };
export const KNEES_ALLOWED: ExerciseOptions = {
  note: { es: 'Con rodillas si hace falta', en: 'From the knees if needed' },
};
export const ONE_BELL_ALLOWED: ExerciseOptions = {
  note: { es: 'Con una sola pesa, cambia de mano a la mitad', en: 'With one bell, switch hands halfway' },
};

export function defineExercise(
  movementId: string,
  createLine: typeof prescribeReps,
  quantities: readonly Parameters<typeof prescribeReps>[0][],
  ...options: ExerciseOptions[]
): Exercise {
  const movement = findMovement(movementId);
  assert(movement, `movementId ${movementId} is not in the catalog.`);
  const {
    levels = LEVELS,
    sport,
    frequency = 1,
    ...fields
  } = options.reduce((merged, option) => ({ ...merged, ...option }), {});
  return {
    movement,
    fields,
    levels,
    sport,
    frequency,
    doses: quantities.map((quantity) => createLine(quantity, movementId, fields)),
  };
}
