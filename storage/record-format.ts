import { z } from 'zod';

export const KEY_PREFIX = 'pizarron:';

export type RecordDefinition<Data> = {
  /** Records are stored under `pizarron:<name>:<id>`. */
  name: string;
  schema: z.ZodType<Data>;
  /** Append-only: `migrations[n]` converts version n + 1 to version n + 2. */
  migrations?: readonly ((data: unknown) => unknown)[];
};

export type UnreadableReason = 'corrupt' | 'newerVersion';

type DecodedRecord<Data> = { status: 'valid'; data: Data } | { status: UnreadableReason };

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export type RecordEnvelope<Data> = { version: number; data: Data };

/** Validates `data` and wraps it with the current schema version. */
export function createEnvelope<Data>(
  { schema, migrations = [] }: RecordDefinition<Data>,
  data: Data,
): RecordEnvelope<Data> {
  return { version: migrations.length + 1, data: schema.parse(data) };
}

/** Migrates and validates the envelope that `readEnvelope` returns. Any exception yields `corrupt`. */
export function decodeEnvelope<Data>(
  { schema, migrations = [] }: RecordDefinition<Data>,
  readEnvelope: () => unknown,
): DecodedRecord<Data> {
  try {
    const { version, data } = envelopeSchema.parse(readEnvelope());
    if (version > migrations.length + 1) return { status: 'newerVersion' };
    const migratedData = migrations.slice(version - 1).reduce((current, migrate) => migrate(current), data);
    return { status: 'valid', data: schema.parse(migratedData) };
  } catch {
    return { status: 'corrupt' };
  }
}
