import { workoutDraftSchema, type WorkoutDraft } from './schema';

/** Compares two workouts without their ids and metadata. */
export function isSameDraft(first: WorkoutDraft, second: WorkoutDraft): boolean {
  return JSON.stringify(workoutDraftSchema.parse(first)) === JSON.stringify(workoutDraftSchema.parse(second));
}
