import { z } from 'zod';

const BACKUP_FORMAT = 'pizarron-backup';
/** The version of the file's outer structure. Each record envelope has its own schema version. */
const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;

export class BackupError extends Error {
  constructor(
    readonly code: 'tooLarge' | 'notBackup' | 'corrupt' | 'newerVersion',
    detail: string,
  ) {
    super(`Backup rejected with code "${code}": ${detail}`);
  }
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const bodySchema = z.object({ records: z.record(z.string(), z.array(z.unknown())) });

/** Record envelopes by definition name. */
export type BackupRecords = z.infer<typeof bodySchema>['records'];

export function serializeBackup(records: BackupRecords, exportedAt: string): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, records });
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1e6)
    throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_BACKUP_MEGABYTES} MB`);
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupError(text.includes(BACKUP_FORMAT) ? 'corrupt' : 'notBackup', String(error));
  }
}

/** Validates the outer structure of a backup file and returns its undecoded records. Throws `BackupError`. */
export function parseBackup(text: string): BackupRecords {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('notBackup', z.prettifyError(header.error));
  const { version } = header.data;
  if (version > BACKUP_VERSION)
    throw new BackupError('newerVersion', `version ${version} exceeds ${BACKUP_VERSION}`);
  const body = bodySchema.safeParse(json);
  if (!body.success) throw new BackupError('corrupt', z.prettifyError(body.error));
  return body.data.records;
}
