import { useEffect, useState } from 'react';

import { decodePayload } from '@/lib/sharing/payload';
import { createWorkout } from '@/lib/workout/create-workout';
import { createId } from '@/services/create-id';
import type { Database } from '@/storage/database';
import { importWorkout } from '@/storage/workout-repository';
import { classifyWriteError } from '@/storage/write-error';

import { useServices } from './use-services';

type ImportOutcome =
  | { status: 'imported'; workoutId: string }
  | { status: 'failed'; cause: ReturnType<typeof classifyWriteError> }
  | { status: 'damaged' | 'newerVersion' };

async function importPayload(database: Database, payload: string): Promise<ImportOutcome> {
  const decoded = decodePayload(payload);
  if (decoded.status !== 'valid') return decoded;
  const { draft, sharedId } = decoded;
  const workout = createWorkout(
    draft,
    { source: 'shared', sharedId, createdAt: new Date().toISOString() },
    createId,
  );
  try {
    return { status: 'imported', workoutId: await importWorkout(database, workout) };
  } catch (error) {
    return { status: 'failed', cause: classifyWriteError(error) };
  }
}

/** Imports the workout of a share link. `outcome` is undefined until the first attempt ends. */
export function useLinkImport(payload: string) {
  const { database } = useServices();
  const [outcome, setOutcome] = useState<ImportOutcome>();
  useEffect(() => void importPayload(database, payload).then(setOutcome), [database, payload]);
  return { outcome, retryImport: () => importPayload(database, payload).then(setOutcome) };
}
