import { mergeProfiles } from '@/lib/backup/merge';
import { getPlanProgressId } from '@/lib/plans/schema';

import { mealDayDefinition } from './definitions/meal-day';
import { pendingResultDefinition } from './definitions/pending-result';
import { planProgressDefinition } from './definitions/plan-progress';
import { profileDefinition } from './definitions/profile';
import { resultDefinition } from './definitions/result';
import { settingsDefinition } from './definitions/settings';
import { workoutDefinition } from './definitions/workout';
import type { RecordDefinition } from './record-format';

export type BackupSection<Data = unknown> = {
  definition: RecordDefinition<Data>;
  /** Returns the storage id of a collection's record, or a constant for a document. */
  getId(data: Data): string;
  /** Defined for a document: returns the value to keep when both the device and the file have one. */
  mergeDocument?(localData: Data, backupData: Data): Data;
};

function defineCollection<Data>(
  definition: RecordDefinition<Data>,
  getId: (data: Data) => string,
): BackupSection<Data> {
  return { definition, getId };
}

function defineDocument<Data>(
  definition: RecordDefinition<Data>,
  mergeDocument: (localData: Data, backupData: Data) => Data,
): BackupSection<Data> {
  return { definition, getId: () => definition.name, mergeDocument };
}

/** Everything that a backup covers, in import order. The entitlement and the reading counter must stay out. */
export const BACKUP_SECTIONS: readonly BackupSection[] = [
  defineDocument(profileDefinition, mergeProfiles),
  defineDocument(settingsDefinition, (localSettings) => localSettings),
  defineCollection(resultDefinition, ({ id }) => id),
  defineCollection(workoutDefinition, ({ id }) => id),
  defineCollection(pendingResultDefinition, ({ id }) => id),
  defineCollection(planProgressDefinition, ({ planId, sessionIndex }) =>
    getPlanProgressId(planId, sessionIndex),
  ),
  defineCollection(mealDayDefinition, ({ date }) => date),
];
