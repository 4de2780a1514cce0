import { hashKey, useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '../context/DeviceServicesContext';
import { useUserStorage } from '../context/useUserStorage';
import { isApiError } from '../services/api/ApiError';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { shouldRetryRequest } from '../services/offline/queryClient';
import type { UserStorage } from '../services/offline/userStorage';
import { useApi } from './useApi';
import { CART_QUERY_KEY } from './useCartQueue';

export type CheckoutInput = Schema<'CheckoutInput'>;

/** A checkout that was sent, and that the server may or may not have processed. */
interface UnconfirmedCheckout {
  input: CheckoutInput;
  idempotencyKey: string;
}

const STORAGE_KEY = 'unconfirmedCheckout';

export function getUnconfirmedCheckout(storage: UserStorage): UnconfirmedCheckout | undefined {
  return storage.getItem<UnconfirmedCheckout>(STORAGE_KEY);
}

/** Safe at any time: an order empties the cart, so the same lines cannot be ordered again by accident. */
export function discardUnconfirmedCheckout(storage: UserStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

export function getPriceChange(error: unknown): Schema<'PriceChange'> | null {
  return isApiError(error, 'price_changed') ? (error.details as Schema<'PriceChange'>) : null;
}

/** Stores the whole request until the server answers, so that it can be repeated after the cart has emptied. */
export function usePlaceOrder(): UseMutationResult<Schema<'PlacedOrder'>, Error, CheckoutInput> {
  const api = useApi();
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const { createUuid } = useDeviceServices();

  return useMutation<Schema<'PlacedOrder'>, Error, CheckoutInput>({
    retry: shouldRetryRequest,
    async mutationFn(input) {
      const unconfirmed = getUnconfirmedCheckout(storage);
      const isRepeat = unconfirmed && hashKey([unconfirmed.input]) === hashKey([input]);
      const idempotencyKey = isRepeat ? unconfirmed.idempotencyKey : createUuid();
      await storage.setItem(STORAGE_KEY, { input, idempotencyKey } satisfies UnconfirmedCheckout);
      return unwrapResponse(
        api.POST('/orders', { params: { header: { 'idempotency-key': idempotencyKey } }, body: input }),
      );
    },
    async onSettled(_order, error) {
      const isOutcomeUnknown = isApiError(error) && (error.isTransient || error.code === 'unexpected_response');
      if (isOutcomeUnknown) return;

      await discardUnconfirmedCheckout(storage);
      const priceChange = getPriceChange(error);
      if (priceChange) queryClient.setQueryData(CART_QUERY_KEY, priceChange.cart);
      else
        for (const root of ['cart', 'orders', 'credit', 'rfqs'])
          void queryClient.invalidateQueries({ queryKey: [root] });
    },
  });
}
