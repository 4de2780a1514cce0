import createClient, { type Client } from 'openapi-fetch';

import type { ConnectivityMonitor } from '../offline/connectivityMonitor';
import type { TokenManager } from '../session/tokenManager';
import { fetchWithTimeout } from './fetchWithTimeout';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 20_000;
const HTTP_NO_CONTENT = 204;

export type ApiClient = Client<paths>;
export type ApiFetch = (request: Request) => Promise<Response>;

/** Returns a copy whose body is already in memory, so that the client's later read cannot stall or fail. */
async function bufferResponse(response: Response): Promise<Response> {
  const { status } = response;
  return new Response(status === HTTP_NO_CONTENT ? null : await response.text(), { status });
}

/** Sends requests without an access token. */
export function createPublicFetch(connectivity: ConnectivityMonitor): ApiFetch {
  return (request) => connectivity.trackRequest(() => fetchWithTimeout(request, REQUEST_TIMEOUT_MS, bufferResponse));
}

export function createAuthorizedFetch(publicFetch: ApiFetch, tokens: TokenManager): ApiFetch {
  return (request) =>
    tokens.sendAuthorized((headers) => {
      Object.entries(headers).forEach(([name, value]) => request.headers.set(name, value));
      return publicFetch(request);
    });
}

export function createApiClient(apiUrl: string, apiFetch: ApiFetch): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, fetch: apiFetch });
}

export function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
