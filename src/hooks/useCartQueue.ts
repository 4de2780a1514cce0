import { useStore } from 'zustand';

import { useAppServices } from '../context/AppServicesContext';
import { useNetworkStatus } from '../context/NetworkContext';
import { useUserStorage } from '../context/useUserStorage';
import { isApiError } from '../services/api/ApiError';
import { unwrapResponse } from '../services/api/unwrapResponse';
import type { AppServices } from '../services/createAppServices';
import { openCartQueue, type CartQueue, type CartQueueState } from '../services/offline/cartQueue';
import type { UserStorage } from '../services/offline/userStorage';

export const CART_QUERY_KEY = ['cart'] as const;

/** A queue lives as long as its user's storage. */
const queueByStorage = new WeakMap<UserStorage, CartQueue>();

/** Sends a cart request for the selected address, or for the default one if a colleague has deleted it. */
export async function requestForSelectedAddress<Result>(
  { store }: CartQueue,
  sendRequest: (query: { addressId?: string }) => Promise<Result>,
): Promise<Result> {
  const { addressId } = store.getState();
  try {
    return await sendRequest({ addressId });
  } catch (error) {
    if (addressId === undefined || !isApiError(error, 'not_found')) throw error;
    store.setState({ addressId: undefined });
    return sendRequest({});
  }
}

function createQueue({ api, queryClient, session }: AppServices, storage: UserStorage): CartQueue {
  const isActive = (): boolean => session.store.getState().data.storage === storage;
  const queue = openCartQueue({
    storage,
    isActive,
    async sendEdits(lines) {
      const cart = await requestForSelectedAddress(queue, (query) =>
        unwrapResponse(api.PATCH('/cart', { params: { query }, body: { lines } })),
      );
      if (!isActive()) return;
      // A read that started before the write would overwrite its result.
      await queryClient.cancelQueries({ queryKey: CART_QUERY_KEY });
      queryClient.setQueryData(CART_QUERY_KEY, cart);
    },
  });
  queueByStorage.set(storage, queue);
  return queue;
}

export function useCartQueue(): CartQueue {
  const services = useAppServices();
  const storage = useUserStorage();
  return queueByStorage.get(storage) ?? createQueue(services, storage);
}

export function useCartQueueState<Value>(select: (state: CartQueueState) => Value): Value {
  return useStore(useCartQueue().store, select);
}

/** False while edits sync within a moment, when marking them as pending would only flicker. */
export function useIsCartSyncDelayed(): boolean {
  const { isOffline, isSlow } = useNetworkStatus();
  return useCartQueueState((state) => state.hasSyncFailed) || isOffline || isSlow;
}
