import { z } from 'zod';

import { workoutSchema, type Workout } from './schema';

const READING_SOURCES: readonly Workout['source'][] = ['photo', 'text', 'generated'];

/** The persisted state of a workout in Review until it is saved or discarded. */
export const workingCopySchema = z.object({
  workout: workoutSchema,
  /** True for a reading and after any edit. A copy that is not dirty can be removed without confirmation. */
  isDirty: z.boolean(),
});

export type WorkingCopy = z.infer<typeof workingCopySchema>;

export function createWorkingCopy(workout: Workout): WorkingCopy {
  return { workout, isDirty: READING_SOURCES.includes(workout.source) };
}
