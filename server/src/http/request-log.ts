import { randomUUID } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Context } from '../context';
import type { ApiEnv } from './api';

/** Gives each request the context and an id, and logs its route pattern. URLs, headers and bodies are never logged. */
export function trackRequests(context: Context): MiddlewareHandler<ApiEnv> {
  return async (c, next) => {
    const startTimeMs = performance.now();
    const requestId = randomUUID();
    c.set('context', context);
    c.set('requestId', requestId);
    c.env.outgoing.setHeader('X-Request-Id', requestId);

    await next();

    const durationMs = Math.round(performance.now() - startTimeMs);
    context.logger.info(
      { requestId, method: c.req.method, route: routePath(c), status: c.res.status, durationMs },
      'Request',
    );
  };
}
