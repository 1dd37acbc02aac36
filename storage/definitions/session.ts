import { sessionSchema, type Session } from '@/lib/session/schema';
import type { RecordDefinition } from '@/storage/record-format';

export const sessionDefinition: RecordDefinition<Session> = { name: 'session', schema: sessionSchema };
