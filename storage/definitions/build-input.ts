import { buildInputSchema, type BuildInput } from '@/lib/reading/parse-request';
import type { RecordDefinition } from '@/storage/record-format';

/** The choices of the last Build session request. */
export const buildInputDefinition: RecordDefinition<BuildInput> = {
  name: 'buildInput',
  schema: buildInputSchema,
};
