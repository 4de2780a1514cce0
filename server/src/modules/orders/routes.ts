import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { createPageSchema, IdParamsSchema } from '../../fields';
import { BUYER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { getIdempotentRequest, RequiredIdempotencyHeadersSchema } from '../../http/idempotency';
import { cancelOrderAsBuyer } from './cancel-unpaid-order';
import { CheckoutInputSchema, PlacedOrderSchema, PriceChangeSchema } from './checkout-schemas';
import { getOrder } from './get-order';
import { listOrders } from './list-orders';
import { OrderListQuerySchema, OrderSchema, OrderSummarySchema } from './order-schemas';
import { registerPaymentRoutes } from './payment-routes';
import { placeOrder } from './place-order';

export function registerOrderRoutes(api: Api, context: Context): void {
  api.openAPIRegistry.register('PriceChange', PriceChangeSchema);
  api.openapi(
    createRoute({
      operationId: 'placeOrder',
      method: 'post',
      path: '/orders',
      description: 'Orders the cart. The `details` of a `price_changed` error are a PriceChange.',
      ...BUYER_ACCESS,
      request: { headers: RequiredIdempotencyHeadersSchema, body: describeBody(CheckoutInputSchema) },
      responses: {
        201: describeJson(PlacedOrderSchema, 'The order: `placed` on credit, otherwise `payment_pending`.'),
        404: describeError('not_found'),
        409: describeError(
          'price_changed',
          'insufficient_stock',
          'cart_empty',
          'quote_ordered',
          'credit_not_approved',
          'credit_limit_exceeded',
        ),
      },
    }),
    async (c) => {
      const input = c.req.valid('json');
      return c.json(
        await placeOrder(context, c.var.actor, input, getIdempotentRequest(c.req, c.var.actor, input)),
        201,
      );
    },
  );

  api.openapi(
    createRoute({
      operationId: 'listOrders',
      method: 'get',
      path: '/orders',
      ...BUYER_ACCESS,
      request: { query: OrderListQuerySchema },
      responses: { 200: describeJson(createPageSchema(OrderSummarySchema), "The company's orders, newest first.") },
    }),
    async (c) => c.json(await listOrders(context, c.var.actor, c.req.valid('query')), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'getOrder',
      method: 'get',
      path: '/orders/{id}',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 200: describeJson(OrderSchema, 'The order with its sub-orders.'), 404: describeError('not_found') },
    }),
    async (c) => c.json(await getOrder(context, c.var.actor, c.req.valid('param').id), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'cancelOrder',
      method: 'post',
      path: '/orders/{id}/cancel',
      description: 'Cancels an unpaid order whole. Repeating the request changes nothing.',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema },
      responses: {
        200: describeJson(OrderSchema, 'The cancelled order.'),
        404: describeError('not_found'),
        409: describeError('order_already_paid'),
      },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await cancelOrderAsBuyer(context, c.var.actor, id);
      return c.json(await getOrder(context, c.var.actor, id), 200);
    },
  );

  registerPaymentRoutes(api, context);
}
