import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { createPageSchema, CursorQuerySchema, IdParamsSchema } from '../../fields';
import { SELLER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { getSellerRfq } from './get-seller-rfq';
import { listOpenRfqs } from './list-open-rfqs';
import { listSentQuotes } from './list-sent-quotes';
import { OpenRfqSchema, QuoteInputSchema, QuoteVersionSchema, SellerRfqSchema, SentQuoteSchema } from './schemas';
import { sendQuote } from './send-quote';

export function registerSellerRfqRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'listOpenRfqs',
      method: 'get',
      path: '/seller/rfqs',
      ...SELLER_ACCESS,
      request: { query: CursorQuerySchema },
      responses: {
        200: describeJson(
          createPageSchema(OpenRfqSchema).extend({ totalCount: z.int() }),
          "The open RFQs in the seller's categories that it has not quoted for, newest first.",
        ),
      },
    }),
    async (c) => c.json(await listOpenRfqs(context, c.var.actor, c.req.valid('query').cursor), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'getSellerRfq',
      method: 'get',
      path: '/seller/rfqs/{id}',
      ...SELLER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 200: describeJson(SellerRfqSchema, "The RFQ with the seller's own quote.") },
    }),
    async (c) => c.json(await getSellerRfq(context, c.var.actor, c.req.valid('param').id), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'sendQuote',
      method: 'post',
      path: '/seller/rfqs/{id}/quote',
      ...SELLER_ACCESS,
      request: { params: IdParamsSchema, headers: IdempotencyHeadersSchema, body: describeBody(QuoteInputSchema) },
      responses: {
        201: describeJson(QuoteVersionSchema, "The new quote, or the new version of the seller's quote."),
        409: describeError('rfq_not_open', 'not_deliverable'),
        422: describeError('total_too_large'),
      },
    }),
    async (c) => {
      const input = { rfqId: c.req.valid('param').id, ...c.req.valid('json') };
      const request = getIdempotentRequest(c.req, c.var.actor, input);
      return c.json(await sendQuote(context, c.var.actor, input, request), 201);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'listSentQuotes',
      method: 'get',
      path: '/seller/quotes',
      ...SELLER_ACCESS,
      request: { query: CursorQuerySchema },
      responses: { 200: describeJson(createPageSchema(SentQuoteSchema), "The seller's quotes, newest first.") },
    }),
    async (c) => c.json(await listSentQuotes(context, c.var.actor, c.req.valid('query').cursor), 200),
  );
}
