import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { AppError } from '../errors';
import type { Api } from './api';
import { describeError, describeJson } from './describe';

export function registerHealthRoute(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'getHealth',
      method: 'get',
      path: '/health',
      responses: {
        200: describeJson(z.object({ status: z.literal('ok') }), 'The database responds.'),
        503: describeError('database_unavailable'),
      },
    }),
    async (c) => {
      await context.db.execute(sql`select 1`).catch(() => {
        throw new AppError(503, 'database_unavailable', 'The database does not respond');
      });
      return c.json({ status: 'ok' as const }, 200);
    },
  );
}
