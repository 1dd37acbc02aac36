import { planProgressSchema, type PlanProgress } from '@/lib/plans/schema';
import type { RecordDefinition } from '@/storage/record-format';

export const planProgressDefinition: RecordDefinition<PlanProgress> = {
  name: 'planProgress',
  schema: planProgressSchema,
};
