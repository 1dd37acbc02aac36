import { z } from 'zod';

import type { RecordDefinition } from '@/storage/record-format';

/** A random id that the API uses for rate limiting only. */
export const installDefinition: RecordDefinition<{ id: string }> = {
  name: 'install',
  schema: z.object({ id: z.uuid() }),
};
