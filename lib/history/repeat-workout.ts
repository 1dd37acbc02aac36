import { createWorkout } from '@/lib/workout/create-workout';
import { workoutDraftSchema, type Workout, type WorkoutDraft } from '@/lib/workout/schema';
import type { Result } from '@/lib/results/schema';

/** Compares two workouts without their ids and metadata. */
export function isSameDraft(first: WorkoutDraft, second: WorkoutDraft): boolean {
  return JSON.stringify(workoutDraftSchema.parse(first)) === JSON.stringify(workoutDraftSchema.parse(second));
}

/**
 * Returns a workout that consists of the part as `result` recorded it: `storedWorkout` when it is still exactly
 * that, else a new workout built from the snapshot.
 */
export function getRepeatWorkout(
  result: Result,
  storedWorkout: Workout | undefined,
  createdAt: string,
  createId: () => string,
): Workout {
  const draft = { title: result.workoutTitle, parts: [result.partSnapshot] };
  if (storedWorkout && isSameDraft(storedWorkout, { ...storedWorkout, ...draft })) return storedWorkout;
  return createWorkout(draft, { source: 'free', createdAt }, createId);
}
