import { PRODUCT_IDS } from '@/lib/billing/products';

const WEEK_MS = 7 * 86_400_000;

/** Simulates the native billing module of `platform`, with the same controls as the fake in dev/. */
export function createSimulatedStoreModule(platform) {
  const isIos = platform === 'ios';
  const state = {
    purchases: [],
    nextStatus: undefined,
    pendingProductId: undefined,
    hasUsedTrial: false,
    isFailing: false,
    isSynced: true,
  };
  const listeners = new Set();

  function checkAvailability() {
    if (state.isFailing) throw new Error('responseCode 2: service unavailable');
  }

  function setPurchases(purchases) {
    state.purchases = purchases;
    listeners.forEach((listener) => listener());
  }

  function recordPurchase(productId, purchaseState) {
    const isIntroductory = productId === PRODUCT_IDS.yearly && !state.hasUsedTrial;
    state.hasUsedTrial ||= isIntroductory;
    const storeKitFields = isIos && {
      isIntroductory,
      expirationTimeMs: Date.now() + (isIntroductory ? 1 : 4) * WEEK_MS,
    };
    setPurchases([
      {
        productId,
        token: 'token',
        state: purchaseState,
        isFinished: false,
        purchaseTimeMs: Date.now(),
        ...storeKitFields,
      },
    ]);
  }

  function createOffer(token, phases, isEligible = true) {
    return { token: isIos ? undefined : token, isEligible, phases };
  }

  const store = {
    async queryProducts() {
      checkAvailability();
      const yearlyPhase = { price: 600, displayPrice: '$600.00', period: 'P1Y' };
      const trialPhase = { price: 0, displayPrice: '$0.00', period: isIos ? 'P1W' : 'P7D' };
      const yearlyOffers = [
        createOffer('base', [yearlyPhase]),
        createOffer('trial', [trialPhase, yearlyPhase], !state.hasUsedTrial),
      ];
      return [
        {
          productId: PRODUCT_IDS.monthly,
          offers: [createOffer('base', [{ price: 80, displayPrice: '$80.00', period: 'P1M' }])],
        },
        { productId: PRODUCT_IDS.yearly, offers: yearlyOffers.filter((offer) => isIos || offer.isEligible) },
      ];
    },
    launchPurchase: jest.fn(async (productId) => {
      const status = state.nextStatus;
      Object.assign(state, { nextStatus: undefined, pendingProductId: productId });
      if (status === 'cancelled' || (status === 'pending' && isIos)) return status;
      recordPurchase(productId, status ?? 'purchased');
      return 'completed';
    }),
    async queryPurchases() {
      checkAvailability();
      return state.isSynced ? structuredClone(state.purchases) : [];
    },
    finishPurchase: jest.fn(async () => void (state.purchases[0].isFinished = true)),
    syncPurchases: isIos ? jest.fn(async () => void (state.isSynced = true)) : undefined,
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  const controls = {
    cancelNextPurchase: () => (state.nextStatus = 'cancelled'),
    deferNextPurchase: () => (state.nextStatus = 'pending'),
    approvePendingPurchase: () => recordPurchase(state.pendingProductId, 'purchased'),
    startStoreErrors: () => (state.isFailing = true),
    stopStoreErrors: () => (state.isFailing = false),
    expireSubscription: () => setPurchases([]),
    simulateReinstall: () => (state.isSynced = !isIos),
  };

  return { store, controls, state };
}
