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

/** The part of the entitlement that the store decides. */
export type Subscription = Omit<Entitlement, 'freeReadingsUsed'>;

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

/** Applies the store's answer. An undated answer for the same product keeps the cached trial end estimate. */
export function applySubscription(entitlement: Entitlement, subscription: Subscription): Entitlement {
  const isUndatedRepeat =
    subscription.isPro && !subscription.expiresAt && subscription.productId === entitlement.productId;
  const trialEndsAt = subscription.trialEndsAt ?? (isUndatedRepeat ? entitlement.trialEndsAt : undefined);
  const next = { ...subscription, trialEndsAt, freeReadingsUsed: entitlement.freeReadingsUsed };
  return entitlementSchema.keyof().options.every((key) => next[key] === entitlement[key])
    ? entitlement
    : next;
}
