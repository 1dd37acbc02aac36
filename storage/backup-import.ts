import { BackupError, parseBackup } from '@/lib/backup/backup-file';
import { findDuplicateWorkoutIds } from '@/lib/backup/merge';

import { BACKUP_SECTIONS, type BackupSection } from './backup-sections';
import type { Database } from './database';
import { pendingResultDefinition } from './definitions/pending-result';
import { resultDefinition } from './definitions/result';
import { workoutDefinition } from './definitions/workout';
import { decodeEnvelope, type RecordDefinition } from './record-format';
import { removeLoggedPendingResults } from './result-repository';

export type ImportReport = {
  /** The number of records written, by definition name. */
  addedCounts: Record<string, number>;
  /** The number of records in the file that the device already had. */
  existingCount: number;
  /** The number of records that were not written because the device has an unreadable record with their id. */
  blockedCount: number;
};

type DecodedBackup = ReturnType<typeof decodeBackup>;

function decodeSection({ definition, getId }: BackupSection, envelopes: readonly unknown[] = []) {
  return new Map(
    envelopes.map((envelope, index) => {
      const decoded = decodeEnvelope(definition, () => envelope);
      if (decoded.status !== 'valid')
        throw new BackupError(decoded.status, `records.${definition.name}[${index}]`);
      return [getId(decoded.data), decoded.data];
    }),
  );
}

/** Migrates and validates every covered record. Sections that `BACKUP_SECTIONS` lacks are ignored. */
function decodeBackup(text: string) {
  const envelopesByName = parseBackup(text);
  const recordsByDefinition = new Map(
    BACKUP_SECTIONS.map((section) => [
      section.definition,
      decodeSection(section, envelopesByName[section.definition.name]),
    ]),
  );
  return {
    recordCount: [...recordsByDefinition.values()].reduce((total, records) => total + records.size, 0),
    getRecords: <Data>(definition: RecordDefinition<Data>) =>
      recordsByDefinition.get(definition) as Map<string, Data>,
  };
}

/** Removes image paths, duplicate workouts and logged pending results from `backup`. */
async function reconcileBackup(database: Database, backup: DecodedBackup) {
  const localResults = await database.getCollection(resultDefinition).loadAll();
  const localWorkouts = await database.getCollection(workoutDefinition).loadAll();
  const workouts = backup.getRecords(workoutDefinition);
  const results = backup.getRecords(resultDefinition);
  const pendingResults = backup.getRecords(pendingResultDefinition);
  const localIdsByBackupId = findDuplicateWorkoutIds(localWorkouts, workouts);

  for (const id of localIdsByBackupId.keys()) workouts.delete(id);
  // The file has no photos, and a device deletes a photo together with its workout.
  for (const workout of workouts.values()) delete workout.imagePath;
  for (const attempt of [...results.values(), ...pendingResults.values()])
    attempt.workoutId = localIdsByBackupId.get(attempt.workoutId) ?? attempt.workoutId;
  for (const id of pendingResults.keys())
    if (results.has(id) || localResults.has(id)) pendingResults.delete(id);
}

/** Returns the number of records written. */
async function writeSection(
  database: Database,
  section: BackupSection,
  records: ReadonlyMap<string, unknown>,
) {
  const { definition, mergeDocument } = section;
  if (!mergeDocument) return database.getCollection(definition).insertMissing(records);
  const [backupData] = records.values();
  if (backupData === undefined) return 0;
  const document = database.getDocument(definition);
  const previousData = await document.load();
  await document.update((localData) =>
    localData === undefined ? backupData : mergeDocument(localData, backupData),
  );
  return (await document.load()) === previousData ? 0 : 1;
}

async function writeBackup(database: Database, backup: DecodedBackup): Promise<ImportReport> {
  await reconcileBackup(database, backup);
  const report: ImportReport = { addedCounts: {}, existingCount: backup.recordCount, blockedCount: 0 };
  for (const section of BACKUP_SECTIONS) {
    const { definition } = section;
    const records = backup.getRecords(definition);
    const addedCount = await writeSection(database, section, records);
    const { unreadableIds } = database.getCollection(definition).store.getState();
    const blockedCount = [...unreadableIds.keys()].filter((id) => records.has(id)).length;
    report.addedCounts[definition.name] = addedCount;
    report.blockedCount += blockedCount;
    report.existingCount -= addedCount + blockedCount;
  }
  await removeLoggedPendingResults(database);
  return report;
}

/**
 * Validates the whole file, then adds the records that the device lacks. Rejects with `BackupError` before the
 * first write. Every write is idempotent, so an interrupted import can be repeated.
 */
export function importBackup(database: Database, text: string): Promise<ImportReport> {
  return database.enqueueBulkTask(() => writeBackup(database, decodeBackup(text)));
}
