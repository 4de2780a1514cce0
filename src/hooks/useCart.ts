import { MAX_QUANTITY } from '@dhuri/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useNetworkStatus } from '../context/NetworkContext';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import type { CartEdit, CartRefusal } from '../services/offline/cartQueue';
import { createCartView, type CartView } from '../services/offline/cartView';
import { useApi } from './useApi';
import { CART_QUERY_KEY, requestForSelectedAddress, useCartQueue } from './useCartQueue';

interface CartEditOutcome {
  /** The edits are saved on the phone, and will be sent when the server can be reached. */
  isPending: boolean;
  refusals: CartRefusal[];
}

interface CartQueryOptions {
  refetchOnMount?: 'always';
}

function useCartQuery<Data>(select: (cart: Schema<'Cart'>) => Data, options?: CartQueryOptions): UseQueryResult<Data> {
  const api = useApi();
  const queue = useCartQueue();
  return useQuery({
    queryKey: CART_QUERY_KEY,
    queryFn: ({ signal }) =>
      requestForSelectedAddress(queue, (query) => unwrapResponse(api.GET('/cart', { params: { query }, signal }))),
    select,
    ...options,
  });
}

/** The cart with the queued edits applied. It also sends them: at start, on reconnect and after each refetch. */
export function useCart(options?: CartQueryOptions): UseQueryResult<CartView> {
  const queue = useCartQueue();
  const edits = useStore(queue.store, (state) => state.edits);
  const { isOffline } = useNetworkStatus();
  // React Query shares the unchanged parts of a selected value, so an edit leaves the other lines identical.
  const query = useCartQuery(
    useCallback((cart) => createCartView(cart, edits, new Date()), [edits]),
    options,
  );

  useEffect(() => {
    if (!isOffline) void queue.sync();
  }, [queue, isOffline, query.dataUpdatedAt]);

  return query;
}

/** Returns the product's quantity in the cart, with queued edits applied; 0 when it is not there. */
export function useCartQuantity(productId: string): number {
  const { store } = useCartQueue();
  const queuedQty = useStore(store, (state) => state.edits.find((edit) => edit.productId === productId)?.qty);
  const { data: syncedQty } = useCartQuery(
    (cart) => cart.groups.flatMap((group) => group.lines).find((line) => line.id === productId)?.qty ?? 0,
  );
  return queuedQty ?? syncedQty ?? 0;
}

/** Returns a function that sets absolute quantities. They apply at once, also offline, and it never rejects. */
export function useSetCartLines(): (edits: CartEdit[]) => Promise<CartEditOutcome> {
  const queue = useCartQueue();
  return useCallback(
    async (edits) => {
      queue.addEdits(edits);
      await queue.sync();

      const state = queue.store.getState();
      const isEdited = ({ productId }: { productId: string }): boolean =>
        edits.some((edit) => edit.productId === productId);
      return { isPending: state.edits.some(isEdited), refusals: state.refusals.filter(isEdited) };
    },
    [queue],
  );
}

/** Like `useSetCartLines`, but each `qty` is added to what the cart already has. */
export function useAddCartLines(): (additions: CartEdit[]) => Promise<CartEditOutcome> {
  const queryClient = useQueryClient();
  const { store } = useCartQueue();
  const setCartLines = useSetCartLines();

  return useCallback(
    (additions) => {
      const lines = queryClient.getQueryData<Schema<'Cart'>>(CART_QUERY_KEY)?.groups.flatMap((group) => group.lines);
      const qtyByProductId = new Map(
        [...(lines ?? []), ...store.getState().edits].map((line) => [line.productId, line.qty]),
      );
      return setCartLines(
        additions.map((addition) => {
          const qty = Math.min(MAX_QUANTITY, (qtyByProductId.get(addition.productId) ?? 0) + addition.qty);
          qtyByProductId.set(addition.productId, qty);
          return { ...addition, qty };
        }),
      );
    },
    [queryClient, store, setCartLines],
  );
}

/** Prices the cart for another address, which stays selected. */
export function useSelectCartAddress(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queue = useCartQueue();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(addressId) {
      await queue.sync();
      const cart = await unwrapResponse(api.GET('/cart', { params: { query: { addressId } } }));
      queue.store.setState({ addressId });
      await queryClient.cancelQueries({ queryKey: CART_QUERY_KEY });
      queryClient.setQueryData(CART_QUERY_KEY, cart);
    },
  });
}

function useQuoteMutation(method: 'put' | 'delete'): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => unwrapResponse(api.request(method, '/cart/quotes/{id}', { params: { path: { id } } })),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ['rfqs'] });
      return queryClient.invalidateQueries({ queryKey: CART_QUERY_KEY });
    },
  });
}

/** Puts an accepted quote back in the cart. Its variable is the quote's id. */
export function useRestoreQuote(): UseMutationResult<void, Error, string> {
  return useQuoteMutation('put');
}

export function useRemoveQuote(): UseMutationResult<void, Error, string> {
  return useQuoteMutation('delete');
}
