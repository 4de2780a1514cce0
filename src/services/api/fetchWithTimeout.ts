import { createTransportError } from './ApiError';

/** A reader of a large body calls `restartTimeout` for each chunk, so that only a stall times out. */
type ResponseReader<Result> = (response: Response, restartTimeout: () => void) => Promise<Result>;

/** The timeout also covers `readResponse`, because a weak connection can stall after the headers. */
export async function fetchWithTimeout<Result>(
  request: Request,
  timeoutMs: number,
  readResponse: ResponseReader<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  request.signal.addEventListener('abort', abort);
  if (request.signal.aborted) abort();

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  }

  try {
    return await readResponse(await fetch(request, { signal: controller.signal, credentials: 'omit' }), restartTimeout);
  } catch (error) {
    if (request.signal.aborted) throw error;
    if (controller.signal.aborted) throw createTransportError('timeout', `No response within ${timeoutMs} ms.`);
    throw createTransportError('network_error', `The request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abort);
  }
}
