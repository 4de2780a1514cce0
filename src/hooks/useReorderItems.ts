import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDeliveryPincode } from '../context/DeliveryPincodeContext';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';

/** Without `orderId`, lists the products of the company's recent orders. */
export function useReorderItems(orderId?: string): UseQueryResult<Schema<'ReorderList'>> {
  const api = useApi();
  const { pincode } = useDeliveryPincode();
  return useQuery({
    queryKey: ['orders', 'reorderItems', orderId, pincode],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/reorder-items', { params: { query: { orderId, pincode } }, signal })),
    // The screen exists to show the current price and stock.
    refetchOnMount: 'always',
  });
}
