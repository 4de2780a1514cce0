import { createTransportError } from './ApiError';

export interface BufferedResponse {
  status: number;
  contentType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Reads the whole body within the timeout, because a weak connection can stall after the headers. */
export async function fetchWithTimeout(request: Request, timeoutMs: number): Promise<BufferedResponse> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  request.signal.addEventListener('abort', abort);
  if (request.signal.aborted) abort();

  try {
    const response = await fetch(request, { signal: controller.signal, credentials: 'omit' });
    return {
      status: response.status,
      contentType: response.headers.get('Content-Type') ?? 'application/octet-stream',
      bytes: new Uint8Array(await response.arrayBuffer()),
    };
  } catch (error) {
    if (request.signal.aborted) throw error;
    if (controller.signal.aborted) throw createTransportError('timeout', `No response within ${timeoutMs} ms.`);
    throw createTransportError('network_error', `The request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abort);
  }
}
