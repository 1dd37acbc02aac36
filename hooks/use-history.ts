import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { listHistoryEntries } from '@/lib/history/entries';
import { getHistoryIndex, type HistoryIndex } from '@/lib/history/history-index';
import { resultDefinition } from '@/storage/definitions/result';
import { workoutDefinition } from '@/storage/definitions/workout';

import { useServices } from './use-services';
import { useCollection, useReadErrorHandler } from './use-storage';

/** Loads every result. `index` is empty until `isLoaded`. */
export function useHistoryIndex() {
  const { records, isLoaded } = useCollection(resultDefinition);
  return { index: getHistoryIndex(records), isLoaded };
}

/** The indexes whose workouts are loaded, so that a screen that mounts later shows no loading state. */
const indexesWithWorkouts = new WeakSet<HistoryIndex>();

/** Loads every result, then only the workouts that have no result. */
export function useHistoryEntries() {
  const { index, isLoaded: areResultsLoaded } = useHistoryIndex();
  const workoutCollection = useServices().database.getCollection(workoutDefinition);
  const workouts = useStore(workoutCollection.store, (state) => state.records);
  const handleError = useReadErrorHandler();
  const [isLoaded, setIsLoaded] = useState(() => indexesWithWorkouts.has(index));

  useEffect(() => {
    if (!areResultsLoaded) return;
    workoutCollection
      .loadMatching((id) => !index.workoutIds.has(id))
      .then(() => {
        indexesWithWorkouts.add(index);
        setIsLoaded(true);
      }, handleError);
  }, [areResultsLoaded, index, workoutCollection, handleError]);

  return { index, entries: listHistoryEntries(index, workouts), isLoaded };
}
