import { Stack } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { useOpenReview } from '@/hooks/use-open-review';
import { useWriteErrorHandler } from '@/hooks/use-storage-write';
import { createWorkout } from '@/lib/workout/create-workout';
import { createEmptyDraft } from '@/lib/workout/empty-draft';
import { createId } from '@/services/create-id';
import { goBack } from '@/services/navigation';

import { ReviewLoadingScreen } from './workout-editor-loader';

/** Replaces itself with Review for an empty workout, whose own address survives a reload. */
export function NewWorkoutScreen() {
  const language = useLanguage();
  const openReview = useOpenReview();
  const handleError = useWriteErrorHandler();
  const hasOpenedRef = useRef(false);
  useEffect(() => {
    if (hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    const metadata = { source: 'free', createdAt: new Date().toISOString() } as const;
    openReview(createWorkout(createEmptyDraft(language), metadata, createId), { replace: true }).catch(
      (error) => {
        handleError(error);
        goBack();
      },
    );
  });
  return (
    <>
      <Stack.Screen options={{ animation: 'none' }} />
      <ReviewLoadingScreen />
    </>
  );
}
