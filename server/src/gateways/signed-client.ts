import type { Clock } from '../clock';
import type { GatewayEndpoint } from './gateway-config';
import { createSignatureHeaders } from './signature';

/**
 * Resolves to the text of a 2xx response, and rejects otherwise.
 * The error never quotes a request or response body, which can hold a phone number or a code.
 */
type SignedPost = (path: string, payload: object, idempotencyKey: string) => Promise<string>;

function getNetworkCause(error: unknown): string {
  const { message, cause } = error as Error;
  return cause instanceof Error ? cause.message : message;
}

export function createSignedPost({ url, secret, timeoutMs }: GatewayEndpoint, clock: Clock): SignedPost {
  return async (path, payload, idempotencyKey) => {
    const requestUrl = new URL(url);
    requestUrl.pathname = requestUrl.pathname.replace(/\/$/, '') + path;
    const requestName = `POST ${requestUrl.origin}${requestUrl.pathname}`;

    const body = JSON.stringify(payload);
    const headers = {
      'content-type': 'application/json',
      'idempotency-key': idempotencyKey,
      ...createSignatureHeaders({ secret, body, now: clock.now() }),
    };
    // One timeout covers both attempts and the response body.
    const signal = AbortSignal.timeout(timeoutMs);

    async function sendRequest(): Promise<{ isOk: boolean; status: number; text: string }> {
      const response = await fetch(requestUrl, { method: 'POST', headers, body, signal, redirect: 'manual' });
      return { isOk: response.ok, status: response.status, text: await response.text() };
    }

    // The second attempt covers a kept-alive connection that the gateway had just closed. The key makes it safe.
    const { isOk, status, text } = await sendRequest()
      .catch(sendRequest)
      .catch((error: unknown) => {
        const cause = signal.aborted ? `timed out after ${timeoutMs} ms` : `failed: ${getNetworkCause(error)}`;
        throw new Error(`${requestName} ${cause}`);
      });
    if (!isOk) throw new Error(`${requestName} returned status ${status}`);
    return text;
  };
}
