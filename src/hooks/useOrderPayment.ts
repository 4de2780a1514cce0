import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '../context/DeviceServicesContext';
import { useUserStorage } from '../context/useUserStorage';
import { isApiError } from '../services/api/ApiError';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { shouldRetryRequest } from '../services/offline/queryClient';
import { useApi } from './useApi';
import { useIdempotentMutation } from './useIdempotentMutation';
import { useCacheOrder, type Order } from './useOrders';

/** Holds the order's id while it is being paid, since the system may kill the app behind the payment page. */
export const PAYING_ORDER_STORAGE_KEY = 'payingOrderId';

/** Has the server ask the gateway whether the order was paid. Its variable is the order's id. */
export function useRefreshPayment(): UseMutationResult<Order, Error, string> {
  const api = useApi();
  return useMutation<Order, Error, string>({
    mutationFn: (id) => unwrapResponse(api.POST('/orders/{id}/payments/refresh', { params: { path: { id } } })),
    retry: shouldRetryRequest,
    onSuccess: useCacheOrder(),
  });
}

/** Opens the payment page for a new attempt, and resolves to the order after it closes. Its variable is the order's id. */
export function useOrderPayment(): UseMutationResult<Order, Error, string> {
  const api = useApi();
  const storage = useUserStorage();
  const { paymentSheet } = useDeviceServices();
  const refreshPayment = useRefreshPayment();
  const startPayment = useIdempotentMutation({
    operation: 'startPayment',
    mutationFn: (id: string, key) =>
      unwrapResponse(
        api.POST('/orders/{id}/payments', { params: { path: { id }, header: { 'idempotency-key': key } } }),
      ),
  });

  return useMutation({
    async mutationFn(orderId) {
      await storage.setItem(PAYING_ORDER_STORAGE_KEY, orderId);
      try {
        await paymentSheet.open((await startPayment.mutateAsync(orderId)).paymentUrl);
      } catch (error) {
        // The order was paid or cancelled in the meantime, which the refreshed order shows.
        if (!isApiError(error, 'order_already_paid') && !isApiError(error, 'order_not_payable')) throw error;
      } finally {
        await storage.removeItem(PAYING_ORDER_STORAGE_KEY);
      }
      return refreshPayment.mutateAsync(orderId);
    },
  });
}
