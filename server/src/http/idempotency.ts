import { createHash } from 'node:crypto';
import { z } from '@hono/zod-openapi';
import type { HonoRequest } from 'hono';
import type { IdempotentRequest } from '../db/idempotency';

const KeySchema = z.string().min(1).max(200);

export const IdempotencyHeadersSchema = z.object({ 'idempotency-key': KeySchema.optional() });
export const RequiredIdempotencyHeadersSchema = z.object({ 'idempotency-key': KeySchema });

/** `body` is the validated input, or the bytes of an upload. */
export function getIdempotentRequest(
  request: Pick<HonoRequest, 'header' | 'path'>,
  actor: { userId: string },
  body: unknown,
): IdempotentRequest | undefined {
  const key = request.header('idempotency-key');
  if (key === undefined) return undefined;

  const content = body instanceof Uint8Array ? body : JSON.stringify(body);
  return {
    userId: actor.userId,
    key,
    requestHash: createHash('sha256').update(request.path).update(content).digest('base64url'),
  };
}
