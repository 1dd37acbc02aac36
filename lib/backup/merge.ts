import { DEFAULT_PROFILE_VALUES, profileSchema, type Profile } from '@/lib/profile/schema';
import { isSameDraft } from '@/lib/workout/same-draft';
import type { Workout } from '@/lib/workout/schema';

/**
 * Restores the profile of another installation, keeping each value that the athlete changed from its default on
 * this one. A profile with the same id is the same or a later state of the backup's, and is returned unchanged.
 */
export function mergeProfiles(localProfile: Profile, backupProfile: Profile): Profile {
  const { id, createdAt, ...localValues } = localProfile;
  if (id === backupProfile.id) return localProfile;
  const defaultValues: Record<string, unknown> = DEFAULT_PROFILE_VALUES;
  const chosenEntries = Object.entries(localValues).filter(([key, value]) => value !== defaultValues[key]);
  return profileSchema.parse({ ...backupProfile, ...Object.fromEntries(chosenEntries) });
}

/**
 * Finds the links and bundled workouts that were stored on both devices, under different ids, and are still
 * equal. Maps each such backup id to its local id.
 */
export function findDuplicateWorkoutIds(
  localWorkouts: ReadonlyMap<string, Workout>,
  backupWorkouts: ReadonlyMap<string, Workout>,
): Map<string, string> {
  const localWorkoutsBySharedId = new Map(
    [...localWorkouts.values()]
      .filter(({ id, sharedId }) => sharedId !== undefined && !backupWorkouts.has(id))
      .map((workout) => [workout.sharedId, workout]),
  );
  const localIdsByBackupId = new Map<string, string>();
  for (const [id, workout] of backupWorkouts) {
    const localWorkout = localWorkoutsBySharedId.get(workout.sharedId);
    if (localWorkout && !localWorkouts.has(id) && isSameDraft(localWorkout, workout))
      localIdsByBackupId.set(id, localWorkout.id);
  }
  return localIdsByBackupId;
}
