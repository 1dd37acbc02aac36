import { router } from 'expo-router';

import type { Workout } from '@/lib/workout/schema';
import { openWorkingCopy } from '@/storage/workout-repository';

import { useServices } from './use-services';

/** Returns a function that opens Review for a workout that is not stored yet. It rejects on a failed write. */
export function useOpenReview() {
  const { database } = useServices();
  return async (workout: Workout, options?: { replace?: boolean }): Promise<void> => {
    const id = await openWorkingCopy(database, workout);
    router[options?.replace ? 'replace' : 'navigate']({ pathname: '/workout/[id]', params: { id } });
  };
}
