import { getTableName } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import proxyAddress from 'proxy-addr';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { rateLimits } from '../db/schema/infrastructure';
import { AppError } from '../errors';
import type { ApiEnv } from './api';

const HOUR_SECONDS = 3600;

/** Counts requests per client address across all instances. X-Forwarded-For is read only from a trusted proxy. */
export function limitByIpAddress(
  context: Context,
  limit: { name: string; requestsPerHour: number },
): MiddlewareHandler<ApiEnv> {
  const isTrustedProxy = proxyAddress.compile(context.config.trustedProxies);
  const limiter = new RateLimiterPostgres({
    storeClient: context.db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.requestsPerHour,
    duration: HOUR_SECONDS,
  });

  return async (c, next) => {
    try {
      await limiter.consume(proxyAddress(c.env.incoming, isTrustedProxy));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new AppError(
        429,
        'rate_limited',
        `More than ${limit.requestsPerHour} requests in an hour from this address`,
        {
          retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
        },
      );
    }
    await next();
  };
}
