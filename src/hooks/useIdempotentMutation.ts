import { hashKey, useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '../context/DeviceServicesContext';
import { useUserStorage } from '../context/useUserStorage';
import { shouldRetryRequest } from '../services/offline/queryClient';

interface PendingRequest {
  variablesHash: string;
  idempotencyKey: string;
}

interface IdempotentMutationOptions<Data, Variables> extends Omit<
  UseMutationOptions<Data, Error, Variables>,
  'mutationFn' | 'retry'
> {
  /** Names the stored key, such as `createRfq`. Include the record's id when several records can have a request pending. */
  operation: string;
  /** `variables` must be JSON and must determine the whole request body. */
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Data>;
}

/**
 * A mutation for a request that creates a record. The Idempotency-Key is on disk before the request is sent, and
 * equal variables reuse it until one attempt succeeds, so neither a lost response nor a restart creates a duplicate.
 */
export function useIdempotentMutation<Data, Variables>({
  operation,
  mutationFn,
  ...options
}: IdempotentMutationOptions<Data, Variables>): UseMutationResult<Data, Error, Variables> {
  const storage = useUserStorage();
  const { createUuid } = useDeviceServices();
  const storageKey = `idempotency:${operation}`;

  return useMutation({
    ...options,
    retry: shouldRetryRequest,
    mutationFn: async (variables) => {
      const variablesHash = hashKey([variables]);
      const pending = storage.getItem<PendingRequest>(storageKey);
      const idempotencyKey = pending?.variablesHash === variablesHash ? pending.idempotencyKey : createUuid();
      await storage.setItem(storageKey, { variablesHash, idempotencyKey } satisfies PendingRequest);

      const data = await mutationFn(variables, idempotencyKey);
      await storage.removeItem(storageKey);
      return data;
    },
  });
}
