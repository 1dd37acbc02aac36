import { z } from 'zod';

import { workingCopySchema, type WorkingCopy } from '@/lib/workout/working-copy';
import type { RecordDefinition } from '@/storage/record-format';

/** Keyed by workout id. */
export const workingCopyDefinition: RecordDefinition<WorkingCopy> = {
  name: 'workingCopy',
  schema: z.lazy(() => workingCopySchema),
};
