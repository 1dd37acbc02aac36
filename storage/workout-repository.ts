import { getIdPrefix } from '@/lib/workout/create-workout';
import { isSameDraft } from '@/lib/workout/same-draft';
import type { Workout } from '@/lib/workout/schema';
import { createWorkingCopy } from '@/lib/workout/working-copy';

import type { Database } from './database';
import { workingCopyDefinition } from './definitions/working-copy';
import { workoutDefinition } from './definitions/workout';
import { createTaskQueue } from './task-queue';

/** Serializes each `sharedId` lookup with its write, so that concurrent calls store one record. */
const enqueueTask = createTaskQueue();

async function findStoredWorkout(database: Database, sharedId: string | undefined) {
  if (sharedId === undefined) return undefined;
  const collection = database.getCollection(workoutDefinition);
  const idPrefix = getIdPrefix(sharedId);
  await collection.loadMatching((id) => id.startsWith(idPrefix));
  return [...collection.store.getState().records.values()].find((workout) => workout.sharedId === sharedId);
}

/**
 * Returns the id under which Review shows `workout`: that of a workout or working copy with the same
 * `sharedId`, else that of a new working copy. Removes the earlier copies that are not dirty.
 */
export function openWorkingCopy(database: Database, workout: Workout): Promise<string> {
  return enqueueTask(async () => {
    const { sharedId } = workout;
    const collection = database.getCollection(workingCopyDefinition);
    const copies = [...(await collection.loadAll()).values()];
    const reusableCopy = copies.find(
      (copy) =>
        sharedId &&
        copy.workout.sharedId === sharedId &&
        (copy.isDirty || isSameDraft(copy.workout, workout)),
    );
    const existingWorkout = (await findStoredWorkout(database, sharedId)) ?? reusableCopy?.workout;
    if (existingWorkout) return existingWorkout.id;
    for (const copy of copies) if (!copy.isDirty) await collection.remove(copy.workout.id);
    await collection.save(workout.id, createWorkingCopy(workout));
    return workout.id;
  });
}

/** Stores `workout` unless its `sharedId` is stored already, and returns the id of the stored workout. */
export function importWorkout(database: Database, workout: Workout): Promise<string> {
  return enqueueTask(async () => {
    const storedWorkout = await findStoredWorkout(database, workout.sharedId);
    if (!storedWorkout) await database.getCollection(workoutDefinition).save(workout.id, workout);
    return (storedWorkout ?? workout).id;
  });
}

/** Writes the workout before removing its working copy, so that an interruption loses nothing. */
export async function saveWorkout(database: Database, workout: Workout): Promise<void> {
  await database.getCollection(workoutDefinition).save(workout.id, workout);
  await database.getCollection(workingCopyDefinition).remove(workout.id);
}
