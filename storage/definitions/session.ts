import { z } from 'zod';

import { sessionSchema, type Session } from '@/lib/session/schema';
import type { RecordDefinition } from '@/storage/record-format';

export const sessionDefinition: RecordDefinition<Session> = {
  name: 'session',
  schema: z.lazy(() => sessionSchema),
};
