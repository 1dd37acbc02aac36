import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { getOriginFields, type ReadingInput } from '@/lib/reading/parse-request';
import { createWorkout } from '@/lib/workout/create-workout';
import { createEmptyDraft } from '@/lib/workout/empty-draft';
import type { Workout } from '@/lib/workout/schema';
import { createId } from '@/services/create-id';
import { openWorkingCopy } from '@/storage/workout-repository';

import { useEntitlement } from './use-entitlement';
import { useLanguage } from './use-language';
import { useLeaveGuard } from './use-leave-guard';
import { useParseRequest, type InputLoader } from './use-parse-request';
import { useServices } from './use-services';
import { useStorageWrite } from './use-storage-write';

export type Reading = ReturnType<typeof useReading>;

/**
 * Turns a photo, a text or a build request into a workout, and replaces the screen with its Review. While
 * `confirmDiscard` is defined, any other way out of the screen requires it to resolve to true.
 */
export function useReading(confirmDiscard?: () => Promise<boolean>) {
  const { database, imageFiles } = useServices();
  const language = useLanguage();
  const { canRead, recordReading } = useEntitlement();
  const { isPending, failure, sendRequest, endRequest } = useParseRequest();
  const { runWrite, isWriting } = useStorageWrite();
  const [reviewId, setReviewId] = useState<string>();
  const isOpeningReviewRef = useRef(false);

  useLeaveGuard(
    confirmDiscard !== undefined,
    async () => isOpeningReviewRef.current || !confirmDiscard || confirmDiscard(),
  );

  // A link or a reminder can cover this screen during a request, and `replace` acts on the top screen.
  useFocusEffect(
    useCallback(() => {
      if (reviewId) router.replace({ pathname: '/workout/[id]', params: { id: reviewId } });
    }, [reviewId]),
  );

  async function openWorkout(workout: Workout, input: ReadingInput): Promise<void> {
    const imagePath = input.kind === 'photo' ? await imageFiles.saveImage(input.imageBase64) : undefined;
    isOpeningReviewRef.current = true;
    await openWorkingCopy(database, { ...workout, imagePath }).then(setReviewId, async (error: unknown) => {
      isOpeningReviewRef.current = false;
      if (imagePath) await imageFiles.deleteImage(imagePath);
      throw error;
    });
  }

  function startReading(loadInput: InputLoader): void {
    if (isOpeningReviewRef.current) return;
    Keyboard.dismiss();
    if (!canRead) return router.navigate('/paywall');
    sendRequest(loadInput, (workout, input) =>
      runWrite(async () => {
        // The reading is counted last, so that a failed write never costs the athlete one.
        await openWorkout(workout, input);
        await recordReading();
      }),
    );
  }

  /** Opens an empty workout with the original text or photo attached. It uses no reading. */
  function editManually(loadInput: InputLoader): void {
    if (isOpeningReviewRef.current) return;
    void runWrite(async () => {
      const input = await loadInput();
      const metadata = { ...getOriginFields(input), createdAt: new Date().toISOString() };
      await openWorkout(createWorkout(createEmptyDraft(language), metadata, createId), input);
    });
  }

  /** Imports the workout of a share link, with no request and no reading. */
  function openSharedWorkout(payload: string): void {
    if (isOpeningReviewRef.current) return;
    isOpeningReviewRef.current = true;
    router.replace({ pathname: '/w', params: { payload } });
  }

  return {
    isPending,
    isWriting,
    failure,
    startReading,
    editManually,
    openSharedWorkout,
    resetReading: () => endRequest(),
  };
}
