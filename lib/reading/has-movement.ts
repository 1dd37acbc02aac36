import { isWorkLine } from '@/lib/workout/line-type';
import type { WorkoutDraft } from '@/lib/workout/schema';

/** A reading without a movement is empty: the API does not return it and the app does not count it. */
export function hasMovement({ parts }: Pick<WorkoutDraft, 'parts'>): boolean {
  return parts.some((part) => part.lines.some(isWorkLine));
}
