import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { useServices } from '@/hooks/use-services';
import { useSessionStep } from '@/hooks/use-session';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useWriteErrorHandler } from '@/hooks/use-storage-write';
import { resultDefinition } from '@/storage/definitions/result';
import { leaveFinishedPart } from '@/storage/session-writes';

import { SessionConflict } from './session-conflict';
import { SessionStepScreen } from './session-step-screen';

export function SessionScreen() {
  const { nextWorkoutId } = useLocalSearchParams<{ nextWorkoutId?: string }>();
  const { database } = useServices();
  const { step, isLoaded } = useSessionStep();
  const handleWriteError = useWriteErrorHandler();
  const lastResultIdRef = useRef('');

  // The session ends in History when its last result was saved, and otherwise on Home.
  useFocusEffect(
    useCallback(() => {
      if (step) lastResultIdRef.current = step.session.resultIds.at(-1) ?? '';
      if (step || !isLoaded) return;
      const { records } = database.getCollection(resultDefinition).store.getState();
      router.dismissTo(records.has(lastResultIdRef.current) ? '/history' : '/');
    }, [step, isLoaded, database]),
  );

  const handleUnmount = useStableCallback(() => void leaveFinishedPart(database).catch(handleWriteError));
  useEffect(() => handleUnmount, [handleUnmount]);

  if (!step) return <LoadingIndicator />;
  if (nextWorkoutId) return <SessionConflict session={step.session} nextWorkoutId={nextWorkoutId} />;
  return <SessionStepScreen key={`${step.session.id}:${step.session.partIndex}`} step={step} />;
}
