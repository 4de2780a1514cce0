import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { IdParamsSchema } from '../../fields';
import { BUYER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeError } from '../../http/describe';
import { cancelSubOrder } from './end-sub-order';
import { registerInvoiceRoutes } from './invoice-routes';
import { registerSellerActionRoutes } from './seller-action-routes';
import { registerSellerOrderRoutes } from './seller-order-routes';

export function registerFulfilmentRoutes(api: Api, context: Context): void {
  registerSellerOrderRoutes(api, context);
  registerSellerActionRoutes(api, context);
  registerInvoiceRoutes(api, context);

  api.openapi(
    createRoute({
      operationId: 'cancelSubOrder',
      method: 'post',
      path: '/sub-orders/{id}/cancel',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema },
      responses: {
        204: { description: 'The sub-order is cancelled, and its total is refunded or released from credit.' },
        409: describeError('invalid_transition', 'order_not_confirmed'),
      },
    }),
    async (c) => {
      await cancelSubOrder(context, c.var.actor, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );
}
