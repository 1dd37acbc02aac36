import { QueryClient, useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { READING_TIMEOUT_MS, type ReadingInput } from '@/lib/reading/parse-request';
import { ReadingError, type ReadingFailure } from '@/lib/reading/reading-error';
import type { Workout } from '@/lib/workout/schema';
import { createId } from '@/services/create-id';
import { networkStore, refreshNetworkState } from '@/services/network-state';
import { loadInstallId } from '@/storage/install-id';

import { useLanguage } from './use-language';
import { useProfile } from './use-profile';
import { useServices } from './use-services';
import { useWriteErrorHandler } from './use-storage-write';

export type InputLoader = () => Promise<ReadingInput>;

const queryClient = new QueryClient({
  defaultOptions: {
    mutations: {
      // The default mode would pause an offline request instead of failing it.
      networkMode: 'always',
      gcTime: 0,
      // Only a failed connection is retried: a request that was answered may have cost a model call.
      retry: (failureCount, error) =>
        failureCount === 0 &&
        error instanceof ReadingError &&
        error.failure === 'unreachable' &&
        !networkStore.getState().isOffline,
    },
  },
});

/** Runs one parse request at a time, and aborts it on timeout, on loss of the network and on unmount. */
export function useParseRequest() {
  const { parseClient, database } = useServices();
  const { sport, level, goal } = useProfile().profile;
  const language = useLanguage();
  const handleWriteError = useWriteErrorHandler();
  const controllerRef = useRef<AbortController>(undefined);
  const [failure, setFailure] = useState<ReadingFailure>();

  async function requestWorkout({ loadInput, signal }: { loadInput: InputLoader; signal: AbortSignal }) {
    // An aborted request fails like a dropped connection, so it reaches this point again as a retry.
    if (signal.aborted) throw new Error('The request was aborted');
    await refreshNetworkState();
    if (networkStore.getState().isOffline) throw new ReadingError('unreachable');
    const installId = await loadInstallId(database, createId);
    const input = await loadInput();
    const request = { ...input, profile: { sport, level, goal }, language };
    return { input, workout: await parseClient.parseWorkout(request, installId, signal) };
  }

  const { mutate, reset, isPending } = useMutation({ mutationFn: requestWorkout }, queryClient);

  /** Aborts the request in progress, if any, and replaces `failure` with `nextFailure`. */
  const endRequest = useCallback(
    (nextFailure?: ReadingFailure) => {
      controllerRef.current?.abort();
      controllerRef.current = undefined;
      reset();
      setFailure(nextFailure);
    },
    [reset],
  );

  useEffect(() => () => endRequest(), [endRequest]);

  function sendRequest(
    loadInput: InputLoader,
    onWorkout: (workout: Workout, input: ReadingInput) => Promise<unknown>,
  ): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const timeoutId = setTimeout(() => endRequest('timeout'), READING_TIMEOUT_MS);
    const unsubscribe = networkStore.subscribe(({ isOffline }) => isOffline && endRequest('unreachable'));
    signal.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      unsubscribe();
    });
    setFailure(undefined);
    mutate(
      { loadInput, signal },
      {
        onSuccess: ({ workout, input }) => void onWorkout(workout, input).finally(endRequest),
        onError(error) {
          if (error instanceof ReadingError) return endRequest(error.failure);
          handleWriteError(error);
          endRequest();
        },
      },
    );
  }

  return { isPending, failure, sendRequest, endRequest };
}
