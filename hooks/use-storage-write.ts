import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { classifyWriteError } from '@/storage/write-error';

import { useExclusiveTask } from './use-exclusive-task';

/** Returns a rejection handler that shows the cause of a failed write in a toast. */
export function useWriteErrorHandler() {
  const { t } = useTranslation();
  return (error: unknown) => showToast('error', t(`storage.${classifyWriteError(error)}`));
}

/** `runWrite` runs one write at a time, resolves to true on success and shows a toast on failure. */
export function useStorageWrite() {
  const { runTask, isRunning } = useExclusiveTask(useWriteErrorHandler());
  return { runWrite: runTask, isWriting: isRunning };
}
