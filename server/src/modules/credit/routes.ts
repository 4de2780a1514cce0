import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { createPageSchema, CursorQuerySchema } from '../../fields';
import { BUYER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeJson } from '../../http/describe';
import { getCredit } from './get-credit';
import { listCreditEntries } from './list-credit-entries';
import { CreditEntrySchema, CreditSchema } from './schemas';

export function registerCreditRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'getCredit',
      method: 'get',
      path: '/credit',
      ...BUYER_ACCESS,
      responses: { 200: describeJson(CreditSchema, "The company's credit terms and open dues.") },
    }),
    async (c) => c.json(await getCredit(context, c.var.actor.companyId), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'listCreditEntries',
      method: 'get',
      path: '/credit/entries',
      ...BUYER_ACCESS,
      request: { query: CursorQuerySchema },
      responses: { 200: describeJson(createPageSchema(CreditEntrySchema), 'The credit statement, newest first.') },
    }),
    async (c) => c.json(await listCreditEntries(context, c.var.actor.companyId, c.req.valid('query').cursor), 200),
  );
}
