import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { BUYER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeJson } from '../../http/describe';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { createAddress } from './create-address';
import { listAddresses } from './list-addresses';
import { AddressInputSchema, AddressSchema } from './schemas';

export function registerAddressRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'listAddresses',
      method: 'get',
      path: '/addresses',
      ...BUYER_ACCESS,
      responses: {
        200: describeJson(
          z.object({ items: z.array(AddressSchema) }),
          "The company's delivery addresses, default first.",
        ),
      },
    }),
    async (c) => c.json({ items: await listAddresses(context, c.var.actor) }, 200),
  );

  api.openapi(
    createRoute({
      operationId: 'createAddress',
      method: 'post',
      path: '/addresses',
      ...BUYER_ACCESS,
      request: { headers: IdempotencyHeadersSchema, body: describeBody(AddressInputSchema) },
      responses: { 201: describeJson(AddressSchema, 'The created address.') },
    }),
    async (c) => {
      const input = c.req.valid('json');
      return c.json(
        await createAddress(context, c.var.actor, input, getIdempotentRequest(c.req, c.var.actor, input)),
        201,
      );
    },
  );
}
