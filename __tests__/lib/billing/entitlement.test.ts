import {
  applySubscription,
  canRequestReading,
  countReading,
  DEFAULT_ENTITLEMENT,
} from '@/lib/billing/entitlement';
import { getYearlySavingPercent } from '@/lib/billing/products';

const trialEntitlement = {
  isPro: true,
  productId: 'yearly',
  trialEndsAt: '2027-01-14T18:00:00.000Z',
  freeReadingsUsed: 3,
};

test('the third free reading exhausts the quota, and Pro readings are not counted', () => {
  const afterTwoReadings = countReading(countReading(DEFAULT_ENTITLEMENT));
  expect(canRequestReading(afterTwoReadings)).toBe(true);
  expect(canRequestReading(countReading(afterTwoReadings))).toBe(false);
  expect(canRequestReading(trialEntitlement)).toBe(true);
  expect(countReading(trialEntitlement)).toBe(trialEntitlement);
});

test('an undated refresh keeps the trial estimate, and a dated one replaces it', () => {
  expect(applySubscription(trialEntitlement, { isPro: true, productId: 'yearly' })).toBe(trialEntitlement);
  const renewal = { isPro: true, productId: 'yearly', expiresAt: '2028-01-14T18:00:00.000Z' };
  expect(applySubscription(trialEntitlement, renewal)).toEqual({ ...renewal, freeReadingsUsed: 3 });
});

test('a lapse keeps the reading counter', () => {
  expect(applySubscription(trialEntitlement, { isPro: false })).toEqual({
    isPro: false,
    freeReadingsUsed: 3,
  });
});

test('the yearly saving is rounded down and needs both prices', () => {
  const products = [
    { period: 'monthly', price: 99 },
    { period: 'yearly', price: 699 },
  ];
  expect(getYearlySavingPercent(products)).toBe(41);
  expect(getYearlySavingPercent(products.slice(1))).toBe(0);
});
