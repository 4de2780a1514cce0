import { MAX_LINE_COUNT } from '@dhuri/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isApiError, type ApiError } from '../api/ApiError';
import type { Schema } from '../api/types';
import type { UserStorage } from './userStorage';

const STORAGE_KEY = 'cartQueue';

export interface CartEdit {
  productId: string;
  /** The absolute quantity, so that sending it twice is harmless. 0 removes the line. */
  qty: number;
  /** What the cart shows of a product that the server has not yet added. */
  product?: Pick<Schema<'CartLine'>, 'name' | 'thumbnailUrl' | 'unit' | 'priceTiers'>;
}

/** An edit that the server did not accept in full. */
export interface CartRefusal {
  productId: string;
  name: string | null;
  /** The API's error code. */
  code: string;
  /** Above 0 when the line was reduced to this quantity. Otherwise the edit was dropped. */
  availableQty: number;
}

export interface CartQueueState {
  /** At most one for each product, in the order in which they were first made. */
  edits: CartEdit[];
  refusals: CartRefusal[];
  /** The selected delivery address. Undefined means the company's default. */
  addressId?: string;
  hasSyncFailed: boolean;
}

export interface CartQueue {
  store: StoreApi<CartQueueState>;
  addEdits(edits: CartEdit[]): void;
  /** Resolves when the queue is empty or the server is unreachable. Concurrent calls share one run. */
  sync(): Promise<void>;
}

interface CartQueueDependencies {
  storage: UserStorage;
  sendEdits(lines: { productId: string; qty: number }[]): Promise<void>;
  /** False once the user has signed out, when a request would reach another user's cart. */
  isActive(): boolean;
}

function mergeEdits(queuedEdits: CartEdit[], newEdits: CartEdit[]): CartEdit[] {
  const editByProductId = new Map(queuedEdits.map((edit) => [edit.productId, edit]));
  for (const edit of newEdits) {
    editByProductId.set(edit.productId, {
      ...edit,
      product: edit.product ?? editByProductId.get(edit.productId)?.product,
    });
  }
  return [...editByProductId.values()];
}

function getStockShortages(error: ApiError): { productId: string; availableQty: number }[] | undefined {
  return (error.details as { lines?: { productId: string; availableQty: number }[] } | undefined)?.lines;
}

/** Reduces each refused edit to what is available, or drops it. An edit that was replaced since it was sent stays. */
function applyRefusal(state: CartQueueState, sentEdits: CartEdit[], error: ApiError): Partial<CartQueueState> {
  const shortages = getStockShortages(error) ?? sentEdits.map(({ productId }) => ({ productId, availableQty: 0 }));
  const refusals = [...state.refusals];
  const edits = state.edits.flatMap((edit) => {
    const shortage = shortages.find(({ productId }) => productId === edit.productId);
    if (!shortage || !sentEdits.includes(edit)) return edit;

    refusals.push({ ...shortage, name: edit.product?.name ?? null, code: error.code });
    return shortage.availableQty > 0 ? { ...edit, qty: shortage.availableQty } : [];
  });
  return { edits, refusals };
}

export function openCartQueue({ storage, sendEdits, isActive }: CartQueueDependencies): CartQueue {
  const store = createStore<CartQueueState>(() => ({
    edits: [],
    refusals: [],
    ...storage.getItem<CartQueueState>(STORAGE_KEY),
    hasSyncFailed: false,
  }));
  store.subscribe((state) => void storage.setItem(STORAGE_KEY, state));
  let runningSync: Promise<void> | undefined;

  async function sendQueuedEdits(): Promise<void> {
    let batchSize = MAX_LINE_COUNT;
    if (store.getState().hasSyncFailed) store.setState({ hasSyncFailed: false });
    while (store.getState().edits.length > 0 && isActive()) {
      const batch = store.getState().edits.slice(0, batchSize);
      try {
        await sendEdits(batch.map(({ productId, qty }) => ({ productId, qty })));
        store.setState(({ edits }) => ({ edits: edits.filter((edit) => !batch.includes(edit)) }));
      } catch (error) {
        const isRefusal =
          isApiError(error) && [400, 404, 409, 422].includes(error.status) && error.code !== 'unexpected_response';
        if (!isRefusal) return store.setState({ hasSyncFailed: true });
        // An error about the whole cart, such as its line limit, names no line. Single edits show which ones fit.
        if (!getStockShortages(error) && batch.length > 1) batchSize = 1;
        else store.setState((state) => applyRefusal(state, batch, error));
      }
    }
  }

  return {
    store,
    addEdits(newEdits) {
      store.setState(({ edits, refusals }) => ({
        edits: mergeEdits(edits, newEdits),
        refusals: refusals.filter((refusal) => !newEdits.some((edit) => edit.productId === refusal.productId)),
      }));
    },
    sync() {
      runningSync ??= sendQueuedEdits().finally(() => (runningSync = undefined));
      return runningSync;
    },
  };
}
