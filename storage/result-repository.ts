import type { Result } from '@/lib/results/schema';

import type { Database } from './database';
import { pendingResultDefinition } from './definitions/pending-result';
import { resultDefinition } from './definitions/result';
import { workoutDefinition } from './definitions/workout';

/** Writes `result` before removing its pending record, so that an interrupted save can be repeated. */
export async function saveResult(database: Database, result: Result): Promise<void> {
  await database.getCollection(resultDefinition).save(result.id, result);
  await database.getCollection(pendingResultDefinition).remove(result.id);
}

/** Removes a result. A free timer's workout has no movements to train again, so it is removed too. */
export async function deleteResult(database: Database, id: string): Promise<void> {
  const results = database.getCollection(resultDefinition);
  const workouts = database.getCollection(workoutDefinition);
  const result = await results.load(id);
  const workout = result && (await workouts.load(result.workoutId));
  if (workout?.source === 'free' && workout.parts.every(({ lines, note }) => lines.length === 0 && !note))
    await workouts.remove(workout.id);
  await results.remove(id);
}
