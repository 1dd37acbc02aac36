import dayjs from 'dayjs';

import type { Subscription } from '@/lib/billing/entitlement';
import { PRODUCT_IDS, type Product } from '@/lib/billing/products';
import type { Billing } from '@/services/billing';
import type { KeyValueStorage } from '@/services/key-value-storage';

/** Outside the app's key prefix, so that the store account survives "Delete all data". */
const ACCOUNT_KEY = 'fake-store:account';
const TRIAL_DAY_COUNT = 7;

type Account = {
  subscription?: Subscription;
  pendingProductId?: string;
  hasUsedTrial?: boolean;
  /** False after a simulated reinstall, until `restore`. */
  isSynced?: boolean;
};

export type FakeBillingControls = ReturnType<typeof createFakeBilling>['controls'];

/** Returns a simulated store whose account persists in `storage`, and the controls that change its behaviour. */
export function createFakeBilling(storage: KeyValueStorage) {
  const listeners = new Set<() => void>();
  let nextPurchaseStatus: 'cancelled' | 'pending' | undefined;
  let isFailing = false;

  async function readAccount(): Promise<Account> {
    if (isFailing) throw new Error('Simulated store error');
    const [entry] = await storage.multiGet([ACCOUNT_KEY]);
    return JSON.parse(entry?.[1] ?? '{}') as Account;
  }

  async function updateAccount(changes: Account): Promise<void> {
    await storage.setItem(ACCOUNT_KEY, JSON.stringify({ ...(await readAccount()), ...changes }));
    listeners.forEach((listener) => listener());
  }

  async function getProducts(): Promise<Product[]> {
    const trialDayCount = (await readAccount()).hasUsedTrial ? undefined : TRIAL_DAY_COUNT;
    return [
      { id: PRODUCT_IDS.yearly, period: 'yearly', price: 699, displayPrice: 'MX$699.00', trialDayCount },
      { id: PRODUCT_IDS.monthly, period: 'monthly', price: 99, displayPrice: 'MX$99.00' },
    ];
  }

  async function grantSubscription(productId: string | undefined): Promise<Subscription> {
    const product = (await getProducts()).find(({ id }) => id === productId);
    if (!product) throw new Error(`Unknown productId "${productId}"`);
    const trialEndsAt = product.trialDayCount
      ? dayjs().add(product.trialDayCount, 'day').toISOString()
      : undefined;
    const expiresAt =
      trialEndsAt ??
      dayjs()
        .add(1, product.period === 'yearly' ? 'year' : 'month')
        .toISOString();
    const subscription = { isPro: true, productId, expiresAt, trialEndsAt };
    await updateAccount({
      subscription,
      pendingProductId: undefined,
      isSynced: true,
      ...(trialEndsAt && { hasUsedTrial: true }),
    });
    return subscription;
  }

  async function getEntitlement(): Promise<Subscription> {
    const { subscription, isSynced } = await readAccount();
    return isSynced && subscription && dayjs().isBefore(subscription.expiresAt)
      ? subscription
      : { isPro: false };
  }

  const billing: Billing = {
    getProducts,
    getEntitlement,
    async purchase(productId) {
      const status = nextPurchaseStatus;
      nextPurchaseStatus = undefined;
      if (status === 'pending') await updateAccount({ pendingProductId: productId });
      return status ? { status } : { status: 'purchased', subscription: await grantSubscription(productId) };
    },
    async restore() {
      await updateAccount({ isSynced: true });
      return getEntitlement();
    },
    addChangeListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  const controls = {
    cancelNextPurchase: () => void (nextPurchaseStatus = 'cancelled'),
    deferNextPurchase: () => void (nextPurchaseStatus = 'pending'),
    approvePendingPurchase: async () => grantSubscription((await readAccount()).pendingProductId),
    startStoreErrors: () => void (isFailing = true),
    stopStoreErrors: () => void (isFailing = false),
    expireSubscription: () => updateAccount({ subscription: undefined }),
    simulateReinstall: () => updateAccount({ isSynced: false }),
  };

  return { billing, controls };
}
