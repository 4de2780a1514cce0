import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { PincodeSchema } from '../../fields';
import { USER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeError, describeJson } from '../../http/describe';
import { findNearestPincode, findPincode } from './find-pincode';
import { CoordinatesQuerySchema, PincodeLocationSchema } from './schemas';

export function registerPincodeRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'findNearestPincode',
      method: 'get',
      path: '/nearest-pincode',
      ...USER_ACCESS,
      request: { query: CoordinatesQuerySchema },
      responses: {
        200: describeJson(PincodeLocationSchema, 'The pin code nearest to the position.'),
        404: describeError('not_found'),
      },
    }),
    async (c) =>
      c.json(
        requireFound(await findNearestPincode(context.db, c.req.valid('query')), 'A pin code near this position'),
        200,
      ),
  );

  api.openapi(
    createRoute({
      operationId: 'getPincode',
      method: 'get',
      path: '/pincodes/{pincode}',
      ...USER_ACCESS,
      request: { params: z.object({ pincode: PincodeSchema }) },
      responses: {
        200: describeJson(
          PincodeLocationSchema,
          'The district, state and position. A pin code that is not listed can still be used.',
        ),
        404: describeError('not_found'),
      },
    }),
    async (c) => c.json(requireFound(await findPincode(context.db, c.req.valid('param').pincode), 'Pin code'), 200),
  );
}
