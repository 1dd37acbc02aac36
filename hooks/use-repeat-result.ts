import { router } from 'expo-router';

import { getRepeatWorkout } from '@/lib/history/repeat-workout';
import type { Result } from '@/lib/results/schema';
import { isPartEmpty } from '@/lib/workout/empty-draft';
import { createId } from '@/services/create-id';
import { workoutDefinition } from '@/storage/definitions/workout';

import { useOpenReview } from './use-open-review';
import { useServices } from './use-services';

/** Returns a function that opens a result's prescription in Review, or the free timer. It rejects on a failed write. */
export function useRepeatResult() {
  const { database } = useServices();
  const openReview = useOpenReview();
  return async (result: Result): Promise<void> => {
    if (isPartEmpty(result.partSnapshot)) return router.navigate('/free-timer');
    const storedWorkout = await database.getCollection(workoutDefinition).load(result.workoutId);
    const workout = getRepeatWorkout(result, storedWorkout, new Date().toISOString(), createId);
    if (workout === storedWorkout) router.navigate({ pathname: '/workout/[id]', params: { id: workout.id } });
    else await openReview(workout);
  };
}
