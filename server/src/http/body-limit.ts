import { MAX_JSON_BYTES, MAX_UPLOAD_BYTES } from '@dhuri/domain';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { AppError } from '../errors';
import { createFileTooLargeError } from '../modules/files/file-errors';

export const UPLOAD_PATH = '/files';
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const limitUpload = bodyLimit({
  maxSize: MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
  onError: () => {
    throw createFileTooLargeError();
  },
});

const limitJson = bodyLimit({
  maxSize: MAX_JSON_BYTES,
  onError: () => {
    throw new AppError(413, 'body_too_large', 'The request body exceeds the limit of 1 MB', {
      maxBytes: MAX_JSON_BYTES,
    });
  },
});

export const limitBodySize: MiddlewareHandler = (c, next) =>
  (c.req.path === UPLOAD_PATH ? limitUpload : limitJson)(c, next);
