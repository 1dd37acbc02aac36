import type { Result } from '@/lib/results/schema';
import { createWorkout } from '@/lib/workout/create-workout';
import { isSameDraft } from '@/lib/workout/same-draft';
import type { Workout } from '@/lib/workout/schema';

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
