import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { IdParamsSchema } from '../../fields';
import { SELLER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { acceptSubOrder, addTrackingUpdate, deliverSubOrder, shipSubOrder } from './advance-sub-order';
import { rejectSubOrder } from './end-sub-order';
import { getSellerOrder } from './get-seller-order';
import { RejectionInputSchema, SellerOrderSchema, ShipmentInputSchema, TrackingUpdateInputSchema } from './schemas';

const SELLER_ACTION = {
  method: 'post' as const,
  ...SELLER_ACCESS,
  responses: {
    200: describeJson(SellerOrderSchema, 'The sub-order after the change. Repeating the request changes nothing.'),
    409: describeError('invalid_transition'),
  },
};

export function registerSellerActionRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      ...SELLER_ACTION,
      operationId: 'acceptSubOrder',
      path: '/seller-orders/{id}/accept',
      request: { params: IdParamsSchema },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await acceptSubOrder(context, c.var.actor, id);
      return c.json(await getSellerOrder(context, c.var.actor, id), 200);
    },
  );

  api.openapi(
    createRoute({
      ...SELLER_ACTION,
      operationId: 'rejectSubOrder',
      path: '/seller-orders/{id}/reject',
      request: { params: IdParamsSchema, body: describeBody(RejectionInputSchema) },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await rejectSubOrder(context, c.var.actor, { subOrderId: id, ...c.req.valid('json') });
      return c.json(await getSellerOrder(context, c.var.actor, id), 200);
    },
  );

  api.openapi(
    createRoute({
      ...SELLER_ACTION,
      operationId: 'shipSubOrder',
      path: '/seller-orders/{id}/ship',
      request: { params: IdParamsSchema, body: describeBody(ShipmentInputSchema) },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await shipSubOrder(context, c.var.actor, { subOrderId: id, ...c.req.valid('json') });
      return c.json(await getSellerOrder(context, c.var.actor, id), 200);
    },
  );

  api.openapi(
    createRoute({
      ...SELLER_ACTION,
      operationId: 'addTrackingUpdate',
      path: '/seller-orders/{id}/tracking-updates',
      request: {
        params: IdParamsSchema,
        headers: IdempotencyHeadersSchema,
        body: describeBody(TrackingUpdateInputSchema),
      },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const input = { subOrderId: id, ...c.req.valid('json') };
      await addTrackingUpdate(context, c.var.actor, input, getIdempotentRequest(c.req, c.var.actor, input));
      return c.json(await getSellerOrder(context, c.var.actor, id), 200);
    },
  );

  api.openapi(
    createRoute({
      ...SELLER_ACTION,
      operationId: 'deliverSubOrder',
      path: '/seller-orders/{id}/deliver',
      request: { params: IdParamsSchema },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await deliverSubOrder(context, c.var.actor, id);
      return c.json(await getSellerOrder(context, c.var.actor, id), 200);
    },
  );
}
