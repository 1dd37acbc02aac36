import { useEffect, useState } from 'react';

import type { Product } from '@/lib/billing/products';

import { useServices } from './use-services';

type ProductsState = { status: 'loading' | 'loaded' | 'failed'; products: Product[] };

const LOADING_STATE: ProductsState = { status: 'loading', products: [] };

/** Queries the store on each mount, since prices and trial eligibility must not be stale. */
export function useProducts() {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  useEffect(() => {
    if (state.status !== 'loading') return;
    billing.getProducts().then(
      (products) => setState({ status: 'loaded', products }),
      () => setState({ status: 'failed', products: [] }),
    );
  }, [billing, state.status]);
  return { ...state, reloadProducts: () => setState(LOADING_STATE) };
}
