import { z } from 'zod';

export const FREE_READING_LIMIT = 3;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().optional(),
  expiresAt: z.iso.datetime().optional(),
  trialEndsAt: z.iso.datetime().optional(),
  freeReadingsUsed: z.int().min(0),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const DEFAULT_ENTITLEMENT: Entitlement = { isPro: false, freeReadingsUsed: 0 };

export function getFreeReadingsLeft(entitlement: Entitlement): number {
  return Math.max(0, FREE_READING_LIMIT - entitlement.freeReadingsUsed);
}

export function canRequestReading(entitlement: Entitlement): boolean {
  return entitlement.isPro || getFreeReadingsLeft(entitlement) > 0;
}

/** Returns the entitlement after one valid parse. A Pro reading does not consume the free quota. */
export function countReading(entitlement: Entitlement): Entitlement {
  return entitlement.isPro
    ? entitlement
    : { ...entitlement, freeReadingsUsed: entitlement.freeReadingsUsed + 1 };
}
