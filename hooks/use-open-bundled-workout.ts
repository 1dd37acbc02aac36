import { createWorkout } from '@/lib/workout/create-workout';
import type { WorkoutDraft } from '@/lib/workout/schema';
import { createId } from '@/services/create-id';

import { useOpenReview } from './use-open-review';
import { useStorageWrite } from './use-storage-write';

/** Returns a function that opens a bundled workout in Review. Its title identifies it, so that it is stored once. */
export function useOpenBundledWorkout() {
  const openReview = useOpenReview();
  const { runWrite } = useStorageWrite();
  return (draft: WorkoutDraft) =>
    runWrite(() => {
      const sharedId = `library:${draft.title}`;
      return openReview(
        createWorkout(draft, { source: 'daily', sharedId, createdAt: new Date().toISOString() }, createId),
      );
    });
}
