import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDeliveryPincode } from '../context/DeliveryPincodeContext';
import type { Schema } from '../services/api/types';
import { PRODUCT_DETAIL_KEY, PRODUCT_SEARCH_KEY, type ProductPages } from './useProducts';

type ProductSummary = Schema<'ProductSummary'>;

/** Every product in the cache when the component mounted, in its latest version. */
export function useCachedProducts(): ProductSummary[] {
  const queryCache = useQueryClient().getQueryCache();
  const { pincode } = useDeliveryPincode();

  const [products] = useState(() => {
    const queries = [PRODUCT_SEARCH_KEY, PRODUCT_DETAIL_KEY].flatMap((queryKey) => queryCache.findAll({ queryKey }));
    const productsById = new Map<string, ProductSummary>();

    for (const { queryKey, state } of queries.sort(
      (left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt,
    )) {
      const data = state.data as ProductPages | Schema<'Product'> | undefined;
      if (!data) continue;
      const isForCurrentPincode = queryKey.at(-1) === pincode;
      for (const product of 'pages' in data ? data.pages.flatMap((page) => page.items) : [data]) {
        productsById.set(product.id, isForCurrentPincode ? product : { ...product, delivery: null });
      }
    }
    return [...productsById.values()];
  });
  return products;
}
