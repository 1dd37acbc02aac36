export const PRODUCT_PERIODS = ['yearly', 'monthly'] as const;

export type ProductPeriod = (typeof PRODUCT_PERIODS)[number];

export const PRODUCT_IDS: Record<ProductPeriod, string> = {
  yearly: 'pizarron_pro_yearly',
  monthly: 'pizarron_pro_monthly',
};

export type Product = {
  id: string;
  period: ProductPeriod;
  /** The recurring price in the store's currency; `displayPrice` is its localized form. */
  price: number;
  displayPrice: string;
  /** Defined only when the user is eligible for the free trial. */
  trialDayCount?: number;
};

export function findProductPeriod(productId: string | undefined): ProductPeriod | undefined {
  return PRODUCT_PERIODS.find((period) => PRODUCT_IDS[period] === productId);
}

/** Returns the saving of the yearly price over twelve monthly payments, rounded down; 0 when there is none. */
export function getYearlySavingPercent(products: readonly Product[]): number {
  const [yearly, monthly] = PRODUCT_PERIODS.map((period) =>
    products.find((product) => product.period === period),
  );
  return yearly && monthly ? Math.max(0, Math.floor(100 * (1 - yearly.price / (12 * monthly.price)))) : 0;
}
