import { useState } from 'react';

import { createWorkout } from '@/lib/workout/create-workout';
import { applyEdit, type DraftEdit } from '@/lib/workout/edit-draft';
import { createEmptyDraft } from '@/lib/workout/empty-draft';
import { isSameDraft } from '@/lib/workout/same-draft';
import type { Workout } from '@/lib/workout/schema';
import { createId } from '@/services/create-id';
import { workingCopyDefinition } from '@/storage/definitions/working-copy';
import { workoutDefinition } from '@/storage/definitions/workout';
import { saveWorkout } from '@/storage/workout-repository';

import { useLanguage } from './use-language';
import { useServices } from './use-services';
import { useRecord } from './use-storage';

/** Each method rejects on a failed write. */
export type WorkoutEditor = {
  /** The working copy, or the stored workout when there is none. */
  workout: Workout;
  isStored: boolean;
  isDirty: boolean;
  /** True for a new manual workout until its first edit. */
  isBlank: boolean;
  editWorkout(edit: DraftEdit): Promise<void>;
  saveChanges(): Promise<void>;
  discardChanges(): Promise<void>;
  deleteWorkout(): Promise<void>;
};

/** Loads the workout with `id` for editing. `editor` is undefined while it loads and when it does not exist. */
export function useWorkoutEditor(id: string): { editor?: WorkoutEditor; isLoaded: boolean } {
  const { database, imageFiles } = useServices();
  const language = useLanguage();
  const stored = useRecord(workoutDefinition, id);
  const copy = useRecord(workingCopyDefinition, id);
  const isLoaded = stored.isLoaded && copy.isLoaded;
  const currentWorkout = copy.record?.workout ?? stored.record;

  // A removed workout stays on screen during the closing transition.
  const [workout, setWorkout] = useState(currentWorkout);
  if (currentWorkout && currentWorkout !== workout) setWorkout(currentWorkout);
  if (!isLoaded || workout?.id !== id) return { isLoaded };

  const isStored = stored.record !== undefined;
  const deleteImage = async () => workout.imagePath && imageFiles.deleteImage(workout.imagePath);

  const editor: WorkoutEditor = {
    workout,
    isStored,
    isDirty: copy.record?.isDirty ?? false,
    isBlank: !isStored && isSameDraft(workout, createEmptyDraft(language)),
    editWorkout: (edit) =>
      copy.collection.update(id, (currentCopy) => {
        const baseWorkout = currentCopy?.workout ?? workout;
        const draft = applyEdit(baseWorkout, edit, language);
        if (isSameDraft(draft, baseWorkout)) return currentCopy;
        if (stored.record && isSameDraft(draft, stored.record)) return undefined;
        return { workout: createWorkout(draft, baseWorkout, createId), isDirty: true };
      }),
    saveChanges: () => saveWorkout(database, workout),
    async discardChanges() {
      await copy.collection.remove(id);
      if (!isStored) await deleteImage();
    },
    async deleteWorkout() {
      await stored.collection.remove(id);
      await copy.collection.remove(id);
      await deleteImage();
    },
  };
  return { editor, isLoaded };
}
