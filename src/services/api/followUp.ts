import type { QueryClient } from '@tanstack/react-query';

import type { UploadQueueDependencies } from '../offline/uploadQueue';
import { parseJsonBody, type ApiFetch } from './apiClient';
import { createResponseError } from './ApiError';

interface FollowUpDependencies {
  apiUrl: string;
  authorizedFetch: ApiFetch;
  queryClient: QueryClient;
}

/** A follow-up request is persisted as plain data, so it bypasses the typed client. */
export function createFollowUpSender({
  apiUrl,
  authorizedFetch,
  queryClient,
}: FollowUpDependencies): UploadQueueDependencies['sendFollowUp'] {
  return async ({ method, path, body, idempotencyKey, invalidates }, fileId) => {
    const response = await authorizedFetch(
      new Request(apiUrl + path, {
        method,
        headers: { 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey },
        body: JSON.stringify({ ...body, fileId }),
      }),
    );
    if (!response.ok) throw createResponseError(response.status, parseJsonBody(await response.text()));
    await Promise.all(invalidates.map((root) => queryClient.invalidateQueries({ queryKey: [root] })));
  };
}
