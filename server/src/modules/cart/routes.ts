import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { IdParamsSchema } from '../../fields';
import { BUYER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { getCart } from './get-cart';
import { removeFromCart } from './remove-from-cart';
import { restoreQuote } from './restore-quote';
import { CartChangesSchema, CartQuerySchema, CartSchema } from './schemas';
import { updateCart } from './update-cart';

export function registerCartRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'getCart',
      method: 'get',
      path: '/cart',
      ...BUYER_ACCESS,
      request: { query: CartQuerySchema },
      responses: {
        200: describeJson(CartSchema, 'The cart at current prices, for the address.'),
        404: describeError('not_found'),
      },
    }),
    async (c) => c.json(await getCart(context, c.var.actor, c.req.valid('query')), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'updateCart',
      method: 'patch',
      path: '/cart',
      description: 'Sets absolute quantities, all or none; 0 removes a line. `details.lines` lists the refused lines.',
      ...BUYER_ACCESS,
      request: { query: CartQuerySchema, body: describeBody(CartChangesSchema) },
      responses: {
        200: describeJson(CartSchema, 'The cart after the changes.'),
        404: describeError('not_found', 'product_unavailable'),
        409: describeError('insufficient_stock'),
        422: describeError('too_many_lines', 'total_too_large'),
      },
    }),
    async (c) =>
      c.json(await updateCart(context, c.var.actor, { ...c.req.valid('json'), ...c.req.valid('query') }), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'restoreCartQuote',
      method: 'put',
      path: '/cart/quotes/{id}',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema },
      responses: {
        204: { description: 'The accepted quote is in the cart.' },
        404: describeError('not_found'),
        409: describeError('quote_expired', 'quote_ordered', 'quote_unavailable'),
        422: describeError('too_many_lines'),
      },
    }),
    async (c) => {
      await restoreQuote(context, c.var.actor, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'removeCartQuote',
      method: 'delete',
      path: '/cart/quotes/{id}',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 204: { description: 'The quote is not in the cart. It stays accepted.' } },
    }),
    async (c) => {
      await removeFromCart(context.db, c.var.actor.userId, { quoteIds: [c.req.valid('param').id] });
      return c.body(null, 204);
    },
  );
}
