import type { Subscription } from '@/lib/billing/entitlement';
import { PRODUCT_IDS, type Product } from '@/lib/billing/products';
import { deriveSubscription, isPurchaseActive, selectOffers } from '@/lib/billing/store-records';
import type { StoreBillingModule } from '@/modules/store-billing';

type PurchaseOutcome =
  { status: 'purchased'; subscription: Subscription } | { status: 'pending' | 'cancelled' };

/** Every method rejects on a store error. */
export type Billing = {
  /** Resolves to an empty list where purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** May ask for store credentials, so it is called only on a tap. */
  restore(): Promise<Subscription>;
  getEntitlement(): Promise<Subscription>;
  /** Reports renewals, approvals and refunds. Returns a function that removes `listener`. */
  addChangeListener(listener: () => void): () => void;
};

const UNAVAILABLE_BILLING: Billing = {
  getProducts: async () => [],
  purchase: (productId) => Promise.reject(new Error(`No store is available to purchase "${productId}"`)),
  restore: async () => ({ isPro: false }),
  getEntitlement: async () => ({ isPro: false }),
  addChangeListener: () => () => undefined,
};

export function createStoreBilling(store: StoreBillingModule | null): Billing {
  if (!store) return UNAVAILABLE_BILLING;

  const queryOffers = async () => selectOffers(await store.queryProducts(Object.values(PRODUCT_IDS)));

  const queryAndFinishPurchases = async () => {
    const purchases = await store.queryPurchases();
    const unfinishedPurchases = purchases.filter(
      (purchase) => isPurchaseActive(purchase) && !purchase.isFinished,
    );
    // A failed acknowledgement does not withhold a paid entitlement; the next refresh retries it.
    await Promise.allSettled(unfinishedPurchases.map(({ token }) => store.finishPurchase(token)));
    return purchases;
  };

  const getEntitlement = async () => deriveSubscription(await queryAndFinishPurchases());

  return {
    getEntitlement,
    getProducts: async () => (await queryOffers()).map(({ product }) => product),
    async purchase(productId) {
      const offer = (await queryOffers()).find(({ product }) => product.id === productId);
      if (!offer) throw new Error(`The store has no offer for productId "${productId}"`);
      const status = await store.launchPurchase(productId, offer.offerToken ?? null);
      if (status !== 'completed') return { status };
      const purchases = await queryAndFinishPurchases();
      const subscription = deriveSubscription(purchases, offer.product.trialDayCount);
      if (subscription.isPro) return { status: 'purchased', subscription };
      if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };
      throw new Error(`The store reported no verified purchase for productId "${productId}"`);
    },
    async restore() {
      await store.syncPurchases?.();
      return getEntitlement();
    },
    addChangeListener(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
