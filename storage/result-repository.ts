import { getEpochDay, getLocalDate } from '@/lib/dates/local-date';
import type { PendingResult, Result } from '@/lib/results/schema';
import { isPartEmpty } from '@/lib/workout/empty-draft';

import type { Database } from './database';
import { pendingResultDefinition } from './definitions/pending-result';
import { resultDefinition } from './definitions/result';
import { sessionDefinition } from './definitions/session';
import { workoutDefinition } from './definitions/workout';
import { leaveFinishedPart } from './session-writes';

/** Writes `result` before removing its pending record, so that an interrupted save can be repeated. */
export async function saveResult(database: Database, result: Result): Promise<void> {
  await database.getCollection(resultDefinition).save(result.id, result);
  await database.getCollection(pendingResultDefinition).remove(result.id);
}

/** Returns a pending result of the part with `partId` that finished today or yesterday. */
export async function findRecentPendingResult(
  database: Database,
  partId: string,
): Promise<PendingResult | undefined> {
  const pendingResults = await database.getCollection(pendingResultDefinition).loadAll();
  const earliestDay = getEpochDay(getLocalDate(Date.now())) - 1;
  return [...pendingResults.values()].find(
    (pending) => pending.partId === partId && getEpochDay(getLocalDate(pending.finishedAt)) >= earliestDay,
  );
}

/** Removes the pending records that have a result, which an interrupted save or an import leaves. */
export async function removeLoggedPendingResults(database: Database): Promise<void> {
  const pendingResults = database.getCollection(pendingResultDefinition);
  for (const id of (await pendingResults.loadAll()).keys())
    if (await database.getCollection(resultDefinition).load(id)) await pendingResults.remove(id);
}

/** Removes a result. A free timer's workout has no movements to train again, so it is removed too. */
export async function deleteResult(database: Database, id: string): Promise<void> {
  // A session that is still at this part would otherwise record it as a pending result again.
  const session = await database.getDocument(sessionDefinition).load();
  if (session?.resultIds[session.partIndex] === id) await leaveFinishedPart(database);
  const results = database.getCollection(resultDefinition);
  const workouts = database.getCollection(workoutDefinition);
  const result = await results.load(id);
  const workout = result && (await workouts.load(result.workoutId));
  if (workout?.source === 'free' && workout.parts.every(isPartEmpty)) await workouts.remove(workout.id);
  await results.remove(id);
}
