import { MAX_JSON_BYTES, MAX_UPLOAD_BYTES } from '@dhuri/domain';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { AppError } from '../errors';
import { createFileTooLargeError } from '../modules/files/file-errors';

export const UPLOAD_PATH = '/files';
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createBodyTooLargeError(): AppError {
  return new AppError(413, 'body_too_large', 'The request body exceeds the limit of 1 MB', {
    maxBytes: MAX_JSON_BYTES,
  });
}

function defineLimit(maxSize: number, createError: () => AppError): MiddlewareHandler {
  const limitChunkedBody = bodyLimit({
    maxSize,
    onError: (c) => {
      // The rest of the body stays unread, so the connection cannot carry another request.
      c.header('Connection', 'close');
      throw createError();
    },
  });

  // A declared length is checked without opening the body. The server can then discard it and keep the connection.
  return async (c, next) => {
    const declaredLength = c.req.header('content-length');
    if (declaredLength === undefined) return limitChunkedBody(c, next);
    if (Number(declaredLength) > maxSize) throw createError();
    return next();
  };
}

const limitUpload = defineLimit(MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES, createFileTooLargeError);
const limitJson = defineLimit(MAX_JSON_BYTES, createBodyTooLargeError);

export const limitBodySize: MiddlewareHandler = (c, next) =>
  (c.req.path === UPLOAD_PATH ? limitUpload : limitJson)(c, next);
