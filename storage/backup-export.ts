import { serializeBackup, type BackupRecords } from '@/lib/backup/backup-file';

import { BACKUP_SECTIONS, type BackupSection } from './backup-sections';
import type { Database } from './database';
import { createEnvelope } from './record-format';

async function loadSection(database: Database, { definition, mergeDocument }: BackupSection) {
  if (!mergeDocument) return [...(await database.getCollection(definition).loadAll()).values()];
  const value = await database.getDocument(definition).load();
  return value === undefined ? [] : [value];
}

/** Returns the text of a backup file, and the number of unreadable records that it omits. */
export async function exportBackup(database: Database, exportedAt: string) {
  const records: BackupRecords = {};
  let unreadableCount = 0;
  for (const section of BACKUP_SECTIONS) {
    const { definition } = section;
    records[definition.name] = (await loadSection(database, section)).map((data) =>
      createEnvelope(definition, data),
    );
    unreadableCount += database.getCollection(definition).store.getState().unreadableIds.size;
  }
  return { text: serializeBackup(records, exportedAt), unreadableCount };
}
