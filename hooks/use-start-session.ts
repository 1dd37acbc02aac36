import { router } from 'expo-router';

import { createSession } from '@/lib/session/session';
import type { Workout } from '@/lib/workout/schema';
import { createId } from '@/services/create-id';
import { startSessionIfIdle } from '@/storage/session-writes';
import { saveWorkout } from '@/storage/workout-repository';

import { useLanguage } from './use-language';
import { useProfile } from './use-profile';
import { useServices } from './use-services';

/**
 * Returns a function that stores `workout` and replaces the current route with its session. When another session
 * is in progress, the session screen asks which one to keep. The function rejects when a write fails.
 */
export function useStartSession(): (workout: Workout) => Promise<void> {
  const { database } = useServices();
  const { profile } = useProfile();
  const language = useLanguage();
  return async (workout) => {
    await saveWorkout(database, workout);
    const hasStarted = await startSessionIfIdle(
      database,
      createSession(workout, { ...profile, language }, createId),
    );
    router.replace(hasStarted ? '/session' : { pathname: '/session', params: { nextWorkoutId: workout.id } });
  };
}
