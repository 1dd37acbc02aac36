import { DAY_MS } from '@/lib/units/duration';

import type { Subscription } from './entitlement';
import { findProductPeriod, PRODUCT_IDS, PRODUCT_PERIODS, type Product } from './products';

/** `period` is an ISO 8601 duration. */
type PricingPhase = { price: number; displayPrice: string; period: string };

/** The last phase is the recurring price. Only Google Play has a `token`. */
type StoreOffer = { token?: string; isEligible: boolean; phases: PricingPhase[] };

export type StoreProduct = { productId: string; offers: StoreOffer[] };

export type StorePurchase = {
  productId: string;
  token: string;
  state: 'purchased' | 'pending' | 'suspended' | 'unverified';
  isFinished: boolean;
  purchaseTimeMs: number;
  /** Only StoreKit reports `expirationTimeMs` and `isIntroductory`. */
  expirationTimeMs?: number;
  isIntroductory?: boolean;
};

function getTrialDayCount({ phases: [firstPhase, ...paidPhases] }: StoreOffer): number | undefined {
  if (firstPhase?.price !== 0 || paidPhases.length !== 1) return undefined;
  const match = /^P(\d+)([DW])$/.exec(firstPhase.period);
  return match ? Number(match[1]) * (match[2] === 'W' ? 7 : 1) : undefined;
}

/** Selects, per product, the eligible free trial or else the base plan: the two offers that the Paywall can describe. */
export function selectOffers(
  storeProducts: readonly StoreProduct[],
): { product: Product; offerToken?: string }[] {
  return PRODUCT_PERIODS.flatMap((period) => {
    const id = PRODUCT_IDS[period];
    const offers = storeProducts
      .find(({ productId }) => productId === id)
      ?.offers.filter(({ isEligible }) => isEligible);
    const offer = offers?.find(getTrialDayCount) ?? offers?.find(({ phases }) => phases.length === 1);
    const recurringPhase = offer?.phases.at(-1);
    if (!offer || !recurringPhase) return [];
    const { price, displayPrice } = recurringPhase;
    return {
      product: { id, period, price, displayPrice, trialDayCount: getTrialDayCount(offer) },
      offerToken: offer.token,
    };
  });
}

/** The expiration time is not checked: it is in the past during a billing grace period. */
export function isPurchaseActive({ state, productId }: StorePurchase): boolean {
  return state === 'purchased' && findProductPeriod(productId) !== undefined;
}

/**
 * Derives the subscription from the store's current purchases. Google Play reports no dates, so the trial
 * end is estimated from `trialDayCount`, the trial of the offer that was just bought.
 */
export function deriveSubscription(
  purchases: readonly StorePurchase[],
  trialDayCount?: number,
): Subscription {
  const [purchase] = purchases
    .filter(isPurchaseActive)
    .sort((first, second) => second.purchaseTimeMs - first.purchaseTimeMs);
  if (!purchase) return { isPro: false };
  const { productId, purchaseTimeMs, expirationTimeMs, isIntroductory } = purchase;
  if (expirationTimeMs === undefined) {
    const trialEndsAt = trialDayCount
      ? new Date(purchaseTimeMs + trialDayCount * DAY_MS).toISOString()
      : undefined;
    return { isPro: true, productId, trialEndsAt };
  }
  const expiresAt = new Date(expirationTimeMs).toISOString();
  return { isPro: true, productId, expiresAt, trialEndsAt: isIntroductory ? expiresAt : undefined };
}
