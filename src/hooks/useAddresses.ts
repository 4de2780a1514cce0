import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { useIdempotentMutation } from './useIdempotentMutation';

export type Address = Schema<'Address'>;

const ADDRESSES_QUERY_KEY = ['addresses'];

/** The buyer's delivery addresses. The first one is the default. */
export function useAddresses(): UseQueryResult<Address[]> {
  const api = useApi();
  return useQuery({
    queryKey: ADDRESSES_QUERY_KEY,
    queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/addresses', { signal }))).items,
  });
}

/** The cart is priced for an address, so it is refetched with the list. */
function useRefreshAddresses(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    await queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: ['cart'] });
  };
}

/** Replaces the address `addressId`, or creates one when it is undefined. */
export function useSaveAddress(
  addressId: string | undefined,
): UseMutationResult<Address, Error, Schema<'AddressInput'>> {
  const api = useApi();
  return useIdempotentMutation({
    operation: 'saveAddress',
    mutationFn: (body: Schema<'AddressInput'>, key) =>
      addressId === undefined
        ? unwrapResponse(api.POST('/addresses', { params: { header: { 'idempotency-key': key } }, body }))
        : unwrapResponse(api.PUT('/addresses/{id}', { params: { path: { id: addressId } }, body })),
    onSuccess: useRefreshAddresses(),
  });
}

export function useDeleteAddress(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => unwrapResponse(api.DELETE('/addresses/{id}', { params: { path: { id } } })),
    onSuccess: useRefreshAddresses(),
  });
}
