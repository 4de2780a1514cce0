import { Readable } from 'node:stream';
import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { createPageSchema, IdParamsSchema } from '../../fields';
import { BUYER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeDownload, describeError, describeJson } from '../../http/describe';
import { createDownloadResponse } from '../../http/download';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { acceptQuote } from './accept-quote';
import { createComparisonWorkbook } from './comparison-workbook';
import { createRfq } from './create-rfq';
import { getRfq } from './get-rfq';
import { listRfqs } from './list-rfqs';
import {
  AcceptQuoteInputSchema,
  BuyerRfqSchema,
  BuyerRfqSummarySchema,
  CreatedRfqSchema,
  RfqInputSchema,
  RfqListQuerySchema,
} from './schemas';
import { withdrawRfq } from './withdraw-rfq';

const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function registerBuyerRfqRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'createRfq',
      method: 'post',
      path: '/rfqs',
      ...BUYER_ACCESS,
      request: { headers: IdempotencyHeadersSchema, body: describeBody(RfqInputSchema) },
      responses: {
        201: describeJson(CreatedRfqSchema, 'The created RFQ. Verified sellers in its category are notified.'),
        422: describeError('needed_by_out_of_range', 'file_unavailable'),
      },
    }),
    async (c) => {
      const input = c.req.valid('json');
      const request = getIdempotentRequest(c.req, c.var.actor, input);
      return c.json(await createRfq(context, c.var.actor, input, request), 201);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'listRfqs',
      method: 'get',
      path: '/rfqs',
      ...BUYER_ACCESS,
      request: { query: RfqListQuerySchema },
      responses: { 200: describeJson(createPageSchema(BuyerRfqSummarySchema), "The company's RFQs, newest first.") },
    }),
    async (c) => c.json(await listRfqs(context, c.var.actor, c.req.valid('query')), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'getRfq',
      method: 'get',
      path: '/rfqs/{id}',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 200: describeJson(BuyerRfqSchema, 'The RFQ with the comparison of its quotes.') },
    }),
    async (c) => c.json(await getRfq(context, c.var.actor, c.req.valid('param').id), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'downloadRfqComparison',
      method: 'get',
      path: '/rfqs/{id}/comparison',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 200: describeDownload('The comparison as an .xlsx file.') },
    }),
    async (c) => {
      const rfq = await getRfq(context, c.var.actor, c.req.valid('param').id);
      const workbook = await createComparisonWorkbook(rfq, context.clock.now());
      const fileName = `${rfq.reference}-comparison.xlsx`;
      return createDownloadResponse({ content: Readable.from(workbook), fileName, contentType: XLSX_CONTENT_TYPE });
    },
  );

  api.openapi(
    createRoute({
      operationId: 'withdrawRfq',
      method: 'post',
      path: '/rfqs/{id}/withdraw',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 204: { description: 'The RFQ is closed.' }, 409: describeError('rfq_not_open') },
    }),
    async (c) => {
      await withdrawRfq(context, c.var.actor, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'acceptQuote',
      method: 'post',
      path: '/quotes/{id}/accept',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema, body: describeBody(AcceptQuoteInputSchema) },
      responses: {
        204: { description: "The quote is accepted and in the caller's cart. The other quotes are lost." },
        409: describeError('quote_revised', 'rfq_not_open', 'quote_expired', 'quote_ordered', 'quote_unavailable'),
        422: describeError('too_many_lines'),
      },
    }),
    async (c) => {
      await acceptQuote(context, c.var.actor, { quoteId: c.req.valid('param').id, ...c.req.valid('json') });
      return c.body(null, 204);
    },
  );
}
