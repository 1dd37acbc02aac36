import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { classifyWriteError } from '@/storage/write-error';

/** Returns a rejection handler that shows the cause of a failed write in a toast. */
export function useWriteErrorHandler() {
  const { t } = useTranslation();
  return (error: unknown) => showToast('error', t(`storage.${classifyWriteError(error)}`));
}

/**
 * `runWrite` resolves to true when `write` succeeded and shows a toast when it failed. A call made while
 * another is in progress is ignored, so that a double tap writes once.
 */
export function useStorageWrite() {
  const handleError = useWriteErrorHandler();
  const isWritingRef = useRef(false);
  const [isWriting, setIsWriting] = useState(false);

  async function runWrite(write: () => Promise<unknown>): Promise<boolean> {
    if (isWritingRef.current) return false;
    isWritingRef.current = true;
    setIsWriting(true);
    let isSuccessful = true;
    try {
      await write();
    } catch (error) {
      handleError(error);
      isSuccessful = false;
    }
    isWritingRef.current = false;
    setIsWriting(false);
    return isSuccessful;
  }

  return { runWrite, isWriting };
}
