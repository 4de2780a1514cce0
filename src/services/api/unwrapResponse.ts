import { createResponseError } from './ApiError';

type ClientResult<Data> =
  { data: Data; error?: never; response: Response } | { data?: never; error: unknown; response: Response };

/** Resolves with the body of a successful response, and rejects with an `ApiError` otherwise. */
export async function unwrapResponse<Result extends ClientResult<unknown>>(
  request: Promise<Result>,
): Promise<Extract<Result, { data: unknown }>['data']> {
  const { data, error, response } = await request;
  if (!response.ok) throw createResponseError(response.status, error);
  return data;
}
