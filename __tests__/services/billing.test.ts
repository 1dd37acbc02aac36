import { createSimulatedStoreModule } from '@/__tests__/support/simulated-store-module';
import { createFakeBilling } from '@/dev/fake-billing';
import { createMemoryStorage } from '@/dev/memory-storage';
import { PRODUCT_IDS } from '@/lib/billing/products';
import { createStoreBilling } from '@/services/billing';

function createAdapter(platform) {
  const simulation = createSimulatedStoreModule(platform);
  return { ...simulation, billing: createStoreBilling(simulation.store) };
}

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-07T18:00:00Z') }));

describe.each([
  ['the dev fake', () => createFakeBilling(createMemoryStorage())],
  ['the adapter on StoreKit', () => createAdapter('ios')],
  ['the adapter on Play Billing', () => createAdapter('android')],
])('Billing contract: %s', (_name, createFixture) => {
  let billing, controls;
  beforeEach(() => void ({ billing, controls } = createFixture()));

  test('lists the yearly product with a 7-day trial and the monthly product without one', async () => {
    const products = await billing.getProducts();
    expect(products.map(({ id, trialDayCount }) => [id, trialDayCount])).toEqual([
      [PRODUCT_IDS.yearly, 7],
      [PRODUCT_IDS.monthly, undefined],
    ]);
    expect(
      products.every(({ price, displayPrice }) => price > 0 && displayPrice.includes(String(price))),
    ).toBe(true);
    expect(await billing.getEntitlement()).toEqual({ isPro: false });
  });

  test('a yearly purchase grants Pro with the trial end date', async () => {
    expect(await billing.purchase(PRODUCT_IDS.yearly)).toMatchObject({
      status: 'purchased',
      subscription: { isPro: true, productId: PRODUCT_IDS.yearly, trialEndsAt: '2027-01-14T18:00:00.000Z' },
    });
    expect((await billing.getEntitlement()).isPro).toBe(true);
  });

  test('restore returns a monthly subscription, without a trial, after a reinstall', async () => {
    expect((await billing.purchase(PRODUCT_IDS.monthly)).subscription.trialEndsAt).toBeUndefined();
    await controls.simulateReinstall();
    expect(await billing.restore()).toMatchObject({ isPro: true, productId: PRODUCT_IDS.monthly });
  });

  test('a cancelled purchase changes nothing', async () => {
    controls.cancelNextPurchase();
    expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({ status: 'cancelled' });
    expect(await billing.restore()).toEqual({ isPro: false });
  });

  test('a pending purchase grants Pro only after approval, and notifies listeners', async () => {
    controls.deferNextPurchase();
    expect(await billing.purchase(PRODUCT_IDS.monthly)).toEqual({ status: 'pending' });
    expect(await billing.getEntitlement()).toEqual({ isPro: false });
    const listener = jest.fn();
    const removeListener = billing.addChangeListener(listener);
    await controls.approvePendingPurchase();
    expect((await billing.getEntitlement()).isPro).toBe(true);
    removeListener();
    await controls.expireSubscription();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a store error or an unknown product rejects and grants nothing', async () => {
    await expect(billing.purchase('unknown')).rejects.toThrow('unknown');
    controls.startStoreErrors();
    await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toThrow();
    await expect(billing.getEntitlement()).rejects.toThrow();
    controls.stopStoreErrors();
    expect(await billing.getEntitlement()).toEqual({ isPro: false });
  });

  test('after expiry Pro ends and the trial is not offered again', async () => {
    await billing.purchase(PRODUCT_IDS.yearly);
    await controls.expireSubscription();
    expect(await billing.restore()).toEqual({ isPro: false });
    expect((await billing.getProducts())[0].trialDayCount).toBeUndefined();
  });
});

describe('the store adapter', () => {
  test.each(['unverified', 'suspended'])(
    'neither grants nor finishes a purchase in state %s',
    async (purchaseState) => {
      const { billing, store, state } = createAdapter('ios');
      state.nextStatus = purchaseState;
      await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toThrow('no verified purchase');
      expect(await billing.getEntitlement()).toEqual({ isPro: false });
      expect(store.finishPurchase).not.toHaveBeenCalled();
      expect(store.syncPurchases).not.toHaveBeenCalled();
    },
  );

  test('buys the trial offer, and retries a failed acknowledgement on the next refresh only', async () => {
    const { billing, store } = createAdapter('android');
    store.finishPurchase.mockRejectedValueOnce(new Error('responseCode 12: network error'));
    expect((await billing.purchase(PRODUCT_IDS.yearly)).status).toBe('purchased');
    expect(store.launchPurchase).toHaveBeenCalledWith(PRODUCT_IDS.yearly, 'trial');
    await billing.getEntitlement();
    await billing.getEntitlement();
    expect(store.finishPurchase).toHaveBeenCalledTimes(2);
  });

  test('without a store, offers nothing and never grants Pro', async () => {
    const billing = createStoreBilling(null);
    expect(await billing.getProducts()).toEqual([]);
    await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toThrow('No store');
    expect([await billing.restore(), await billing.getEntitlement()]).toEqual([
      { isPro: false },
      { isPro: false },
    ]);
  });
});
