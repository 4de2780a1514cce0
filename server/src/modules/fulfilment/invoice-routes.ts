import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { IdParamsSchema } from '../../fields';
import { MEMBER_ACCESS, SELLER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeDownload, describeError, describeJson } from '../../http/describe';
import { createDownloadResponse } from '../../http/download';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { downloadInvoice } from './download-invoice';
import { InvoiceInputSchema, InvoiceQuerySchema, InvoiceVersionSchema } from './schemas';
import { uploadInvoice } from './upload-invoice';

export function registerInvoiceRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'uploadInvoice',
      method: 'post',
      path: '/seller-orders/{id}/invoices',
      ...SELLER_ACCESS,
      request: { params: IdParamsSchema, headers: IdempotencyHeadersSchema, body: describeBody(InvoiceInputSchema) },
      responses: {
        201: describeJson(InvoiceVersionSchema, 'The new current invoice. Earlier versions stay downloadable.'),
        409: describeError('invoice_not_allowed', 'invoice_number_taken'),
        422: describeError('invoice_date_out_of_range', 'file_unavailable', 'file_kind_not_allowed'),
      },
    }),
    async (c) => {
      const input = { subOrderId: c.req.valid('param').id, ...c.req.valid('json') };
      const request = getIdempotentRequest(c.req, c.var.actor, input);
      return c.json(await uploadInvoice(context, c.var.actor, input, request), 201);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'downloadInvoice',
      method: 'get',
      path: '/sub-orders/{id}/invoice',
      ...MEMBER_ACCESS,
      request: { params: IdParamsSchema, query: InvoiceQuerySchema },
      responses: { 200: describeDownload('The PDF as the seller uploaded it, for the buyer or the seller.') },
    }),
    async (c) => {
      const input = { subOrderId: c.req.valid('param').id, ...c.req.valid('query') };
      return createDownloadResponse(await downloadInvoice(context, c.var.actor, input));
    },
  );
}
