import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from '../../../context';
import { BUYER_ACCESS } from '../../../http/access';
import type { Api } from '../../../http/api';
import { describeBody, describeError, describeJson } from '../../../http/describe';
import { matchList } from './match-list';
import { ListInputSchema, ListLineSchema } from './schemas';

export function registerListRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'matchList',
      method: 'post',
      path: '/list-matches',
      ...BUYER_ACCESS,
      request: { body: describeBody(ListInputSchema) },
      responses: {
        200: describeJson(
          z.object({ lines: z.array(ListLineSchema) }),
          'The quantity and products of each line. Nothing is stored.',
        ),
        422: describeError('too_many_lines'),
      },
    }),
    async (c) => c.json({ lines: await matchList(context, c.req.valid('json')) }, 200),
  );
}
