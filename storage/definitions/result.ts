import { resultSchema, type Result } from '@/lib/results/schema';
import type { RecordDefinition } from '@/storage/record-format';

export const resultDefinition: RecordDefinition<Result> = { name: 'result', schema: resultSchema };
