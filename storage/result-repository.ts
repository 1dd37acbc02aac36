import type { Result } from '@/lib/results/schema';

import type { Database } from './database';
import { pendingResultDefinition } from './definitions/pending-result';
import { resultDefinition } from './definitions/result';

/** Writes `result` before removing its pending record, so that an interrupted save can be repeated. */
export async function saveResult(database: Database, result: Result): Promise<void> {
  await database.getCollection(resultDefinition).save(result.id, result);
  await database.getCollection(pendingResultDefinition).remove(result.id);
}
