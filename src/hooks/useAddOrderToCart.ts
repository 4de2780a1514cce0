import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRestoreQuote, useSetCartLines } from './useCart';
import type { Order } from './useOrders';

/** Puts the lines of an order that was cancelled before payment back in the cart, at today's prices. */
export function useAddOrderToCart(): UseMutationResult<void, Error, Order> {
  const setCartLines = useSetCartLines();
  const restoreQuote = useRestoreQuote();

  return useMutation({
    async mutationFn(order) {
      const lines = order.subOrders.flatMap((subOrder) => subOrder.lines);
      await setCartLines(
        lines.flatMap(({ productId, qty, name, thumbnailUrl, unit, unitPaise }) =>
          productId
            ? { productId, qty, product: { name, thumbnailUrl, unit, priceTiers: [{ minQty: 1, unitPaise }] } }
            : [],
        ),
      );
      for (const quoteId of new Set(lines.flatMap((line) => line.quoteId ?? [])))
        await restoreQuote.mutateAsync(quoteId);
    },
  });
}
