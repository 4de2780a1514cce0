import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { IdParamsSchema } from '../../fields';
import { BUYER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { createAddress } from './create-address';
import { deleteAddress } from './delete-address';
import { listAddresses } from './list-addresses';
import { AddressInputSchema, AddressSchema } from './schemas';
import { updateAddress } from './update-address';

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
      responses: { 201: describeJson(AddressSchema, 'The created address.'), 409: describeError('address_limit') },
    }),
    async (c) => {
      const input = c.req.valid('json');
      return c.json(
        await createAddress(context, c.var.actor, input, getIdempotentRequest(c.req, c.var.actor, input)),
        201,
      );
    },
  );

  api.openapi(
    createRoute({
      operationId: 'updateAddress',
      method: 'put',
      path: '/addresses/{id}',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema, body: describeBody(AddressInputSchema) },
      responses: { 200: describeJson(AddressSchema, 'The replaced address. Existing orders keep the earlier one.') },
    }),
    async (c) => c.json(await updateAddress(context, c.var.actor, c.req.valid('param').id, c.req.valid('json')), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'deleteAddress',
      method: 'delete',
      path: '/addresses/{id}',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 204: { description: 'The address is deleted.' }, 409: describeError('last_address') },
    }),
    async (c) => {
      await deleteAddress(context, c.var.actor, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );
}
