import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { BUYER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeError, describeJson } from '../../http/describe';
import { listReorderItems } from './list-reorder-items';
import { ReorderListSchema, ReorderQuerySchema } from './schemas';

export function registerReorderRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'listReorderItems',
      method: 'get',
      path: '/reorder-items',
      ...BUYER_ACCESS,
      request: { query: ReorderQuerySchema },
      responses: {
        200: describeJson(
          ReorderListSchema,
          'Products that the company ordered before, as they were and as they are now.',
        ),
        404: describeError('not_found'),
      },
    }),
    async (c) => c.json(await listReorderItems(context, c.var.actor, c.req.valid('query')), 200),
  );
}
