import { z } from 'zod';

import { pendingResultSchema, type PendingResult } from '@/lib/results/schema';
import type { RecordDefinition } from '@/storage/record-format';

export const pendingResultDefinition: RecordDefinition<PendingResult> = {
  name: 'pendingResult',
  schema: z.lazy(() => pendingResultSchema),
};
