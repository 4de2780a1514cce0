import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { createPageSchema } from '../../fields';
import { BUYER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeDownload, describeJson } from '../../http/describe';
import { createDownloadResponse } from '../../http/download';
import { exportInvoices } from './export-invoices';
import { listInvoiceMonths } from './list-invoice-months';
import { listPurchases } from './list-purchases';
import { ExportQuerySchema, InvoiceListQuerySchema, InvoiceMonthSchema, PurchaseSchema } from './schemas';

export function registerReportRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'listInvoiceMonths',
      method: 'get',
      path: '/invoices/months',
      ...BUYER_ACCESS,
      responses: {
        200: describeJson(
          z.object({ items: z.array(InvoiceMonthSchema) }),
          'The months that have purchases, newest first.',
        ),
      },
    }),
    async (c) => c.json({ items: await listInvoiceMonths(context, c.var.actor) }, 200),
  );

  api.openapi(
    createRoute({
      operationId: 'listPurchases',
      method: 'get',
      path: '/invoices',
      ...BUYER_ACCESS,
      request: { query: InvoiceListQuerySchema },
      responses: {
        200: describeJson(
          createPageSchema(PurchaseSchema),
          "A month's sub-orders, with those that lack an invoice first.",
        ),
      },
    }),
    async (c) => c.json(await listPurchases(context, c.var.actor, c.req.valid('query')), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'exportInvoices',
      method: 'get',
      path: '/invoices/export',
      ...BUYER_ACCESS,
      request: { query: ExportQuerySchema },
      responses: {
        200: describeDownload('A ZIP with the purchase register and the PDFs of either `month` or `financialYear`.'),
      },
    }),
    (c) => createDownloadResponse(exportInvoices(context, c.var.actor, c.req.valid('query'))),
  );
}
