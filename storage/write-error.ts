export class UnreadableRecordError extends Error {
  constructor(key: string) {
    super(`Refusing to overwrite the unreadable record at key "${key}"`);
  }
}

/** Matches localStorage's QuotaExceededError, Android's SQLITE_FULL and iOS's ENOSPC or Cocoa error 640. */
const STORAGE_FULL_PATTERN = /quota|disk is full|SQLITE_FULL|no space left|Code=640/i;

export function classifyWriteError(error: unknown): 'unreadableRecord' | 'storageFull' | 'writeFailed' {
  if (error instanceof UnreadableRecordError) return 'unreadableRecord';
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : 'writeFailed';
}
