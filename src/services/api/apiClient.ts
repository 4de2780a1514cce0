import createClient, { type Client } from 'openapi-fetch';

import type { ConnectivityMonitor } from '../offline/connectivityMonitor';
import type { TokenManager } from '../session/tokenManager';
import { fetchWithTimeout, type BufferedResponse } from './fetchWithTimeout';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 20_000;
const HTTP_NO_CONTENT = 204;

export type ApiClient = Client<paths>;
export type ApiFetch = (request: Request) => Promise<Response>;

function toTextResponse({ status, contentType, bytes }: BufferedResponse): Response {
  // React Native's Response decodes bytes as Latin-1, so it is given text.
  const body = status === HTTP_NO_CONTENT ? null : new TextDecoder().decode(bytes);
  return new Response(body, { status, headers: { 'Content-Type': contentType } });
}

/** Sends requests without an access token. */
export function createPublicFetch(connectivity: ConnectivityMonitor): ApiFetch {
  return async (request) =>
    toTextResponse(await connectivity.trackRequest(() => fetchWithTimeout(request, REQUEST_TIMEOUT_MS)));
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
