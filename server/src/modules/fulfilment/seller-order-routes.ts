import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { createPageSchema, IdParamsSchema } from '../../fields';
import { SELLER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeJson } from '../../http/describe';
import { getSellerOrder } from './get-seller-order';
import { countSellerOrders, listSellerOrders } from './list-seller-orders';
import {
  SellerOrderCountsSchema,
  SellerOrderQuerySchema,
  SellerOrderSchema,
  SellerOrderSummarySchema,
} from './schemas';

export function registerSellerOrderRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'listSellerOrders',
      method: 'get',
      path: '/seller-orders',
      ...SELLER_ACCESS,
      request: { query: SellerOrderQuerySchema },
      responses: {
        200: describeJson(
          createPageSchema(SellerOrderSummarySchema),
          "The seller's paid and credit sub-orders, newest first.",
        ),
      },
    }),
    async (c) => c.json(await listSellerOrders(context, c.var.actor, c.req.valid('query')), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'countSellerOrders',
      method: 'get',
      path: '/seller-order-counts',
      ...SELLER_ACCESS,
      responses: { 200: describeJson(SellerOrderCountsSchema, 'The sub-orders that wait for the seller.') },
    }),
    async (c) => c.json(await countSellerOrders(context, c.var.actor), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'getSellerOrder',
      method: 'get',
      path: '/seller-orders/{id}',
      ...SELLER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 200: describeJson(SellerOrderSchema, 'The sub-order, with everything that its invoice needs.') },
    }),
    async (c) => c.json(await getSellerOrder(context, c.var.actor, c.req.valid('param').id), 200),
  );
}
