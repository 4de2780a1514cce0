import type { Context as RequestContext } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ZodError } from 'zod';
import { AppError, createValidationError } from '../errors';
import type { ApiEnv } from './api';

const MAX_REPORTED_FIELD_COUNT = 20;

export function convertZodError(error: ZodError): AppError {
  const issues = error.issues.slice(0, MAX_REPORTED_FIELD_COUNT);
  return createValidationError(issues.map((issue) => ({ path: issue.path.join('.'), message: issue.message })));
}

/** Hono throws an HTTPException for a body that it cannot parse, before any schema sees it. */
function convertHttpException(exception: HTTPException): AppError {
  if (exception.status === 415)
    return new AppError(415, 'unsupported_media_type', 'Content-Type is not supported by this route');
  return createValidationError([{ path: '', message: exception.message }]);
}

function convertError(error: Error, c: RequestContext<ApiEnv>): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof HTTPException && error.status < 500) return convertHttpException(error);

  c.var.context.logger.error({ error, requestId: c.var.requestId }, 'Request failed');
  return new AppError(500, 'internal_error', 'The server could not complete the request');
}

export function handleError(error: Error, c: RequestContext<ApiEnv>): Response {
  const { status, code, message, details } = convertError(error, c);
  return c.json({ error: { code, message, details, requestId: c.var.requestId } }, status);
}
