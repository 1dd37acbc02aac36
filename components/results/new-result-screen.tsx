import { useState } from 'react';

import { LoadingScreen } from '@/components/ui/loading-screen';
import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { useRecord } from '@/hooks/use-storage';
import { createDefaultResult } from '@/lib/results/create-result';
import { getPartTitle } from '@/lib/results/part-title';
import { getMainPart } from '@/lib/workout/main-part';
import { createId } from '@/services/create-id';
import { goBack } from '@/services/navigation';
import { workoutDefinition } from '@/storage/definitions/workout';

import { ResultEntry } from './result-entry';

/** Logs a part of a stored workout without the timer. An undefined `partIndex` selects the main part. */
export function NewResultScreen({ workoutId, partIndex }: { workoutId: string; partIndex?: number }) {
  const { profile } = useProfile();
  const language = useLanguage();
  const { record: workout, isLoaded } = useRecord(workoutDefinition, workoutId);
  // The id is fixed on mount, so that a repeated save writes the same record.
  const [{ id, openedAt }] = useState(() => ({ id: createId(), openedAt: new Date().toISOString() }));
  if (!isLoaded) return <LoadingScreen />;
  const part = workout && (partIndex === undefined ? getMainPart(workout.parts) : workout.parts[partIndex]);
  if (!workout || !part) return <MissingRecordScreen />;
  const attempt = { id, workoutId, workoutTitle: getPartTitle(workout, part, language), partSnapshot: part };
  return <ResultEntry initialResult={createDefaultResult(attempt, openedAt, profile)} onDone={goBack} />;
}
