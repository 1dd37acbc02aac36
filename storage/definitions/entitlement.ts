import { entitlementSchema, type Entitlement } from '@/lib/billing/entitlement';
import type { RecordDefinition } from '@/storage/record-format';

export const entitlementDefinition: RecordDefinition<Entitlement> = {
  name: 'entitlement',
  schema: entitlementSchema,
};
