/** The codes of failures that have no error body from the API. */
type TransportErrorCode = 'network_error' | 'timeout' | 'unexpected_response';

interface ErrorBody {
  code: string;
  message: string;
  details?: unknown;
  requestId?: string;
}

/** Every failed request rejects with this error. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly details: unknown;
  readonly requestId: string | undefined;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.details = body.details;
    this.requestId = body.requestId;
  }

  /** No response arrived, so the server may or may not have processed the request. */
  get isNetworkError(): boolean {
    return this.status === 0;
  }

  /** The same request may succeed later. */
  get isTransient(): boolean {
    return this.isNetworkError || this.status >= 500;
  }
}

export function createTransportError(code: TransportErrorCode, message: string, status = 0): ApiError {
  return new ApiError(status, { code, message });
}

/** A proxy or a captive portal can answer with any body, so `body` is not assumed to be the API's. */
export function createResponseError(status: number, body: unknown): ApiError {
  const error = (body as { error?: ErrorBody } | null | undefined)?.error;
  if (typeof error?.code === 'string') return new ApiError(status, error);
  return createTransportError('unexpected_response', `HTTP ${status} response has no API error body.`, status);
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}
