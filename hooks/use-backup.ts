import { useState } from 'react';

import { BackupError } from '@/lib/backup/backup-file';
import { getLocalDate } from '@/lib/dates/local-date';
import { pickBackupFile, shareBackupFile } from '@/services/backup-files';
import { exportBackup } from '@/storage/backup-export';
import { importBackup, type ImportReport } from '@/storage/backup-import';
import { classifyWriteError } from '@/storage/write-error';

import { useExclusiveTask } from './use-exclusive-task';
import { useServices } from './use-services';

type FallbackErrorCode = 'exportFailed' | 'importFailed';

export type BackupOutcome =
  | { type: 'exportedPartially'; unreadableCount: number }
  | { type: 'imported'; report: ImportReport }
  | { type: 'failed'; errorCode: BackupError['code'] | 'storageFull' | FallbackErrorCode };

function getErrorCode(error: unknown, fallbackCode: FallbackErrorCode) {
  if (error instanceof BackupError) return error.code;
  return classifyWriteError(error) === 'storageFull' ? 'storageFull' : fallbackCode;
}

/** Returns the export and import actions, and the outcome of the last one. */
export function useBackup() {
  const { database } = useServices();
  const [outcome, setOutcome] = useState<BackupOutcome>();
  const createErrorHandler = (fallbackCode: FallbackErrorCode) => (error: unknown) =>
    setOutcome({ type: 'failed', errorCode: getErrorCode(error, fallbackCode) });
  const handleExportError = createErrorHandler('exportFailed');
  const exportTask = useExclusiveTask(handleExportError);
  const importTask = useExclusiveTask(createErrorHandler('importFailed'));

  async function exportFile() {
    const exportedAt = new Date().toISOString();
    const { text, unreadableCount } = await exportBackup(database, exportedAt);
    setOutcome(unreadableCount > 0 ? { type: 'exportedPartially', unreadableCount } : undefined);
    // Not awaited, because the promise may never settle.
    shareBackupFile(`pizarron-${getLocalDate(exportedAt)}.json`, text).catch(handleExportError);
  }

  async function importFile() {
    setOutcome(undefined);
    const text = await pickBackupFile();
    if (text !== undefined) setOutcome({ type: 'imported', report: await importBackup(database, text) });
  }

  return {
    outcome,
    isExporting: exportTask.isRunning,
    isImporting: importTask.isRunning,
    startExport: () => exportTask.runTask(exportFile),
    startImport: () => importTask.runTask(importFile),
  };
}
