import { getFinancialYear, getFinancialYearRange } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import { CursorQuerySchema } from '../../fields';

const MonthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'must be a month as YYYY-MM');
const FinancialYearSchema = z
  .string()
  .refine(
    (text) => /^2\d{3}-\d{2}$/.test(text) && getFinancialYear(getFinancialYearRange(text).from) === text,
    'must be an April to March year such as 2026-27',
  );

export const InvoiceListQuerySchema = CursorQuerySchema.extend({ month: MonthSchema });

export const ExportQuerySchema = z.object({
  month: MonthSchema.optional(),
  financialYear: FinancialYearSchema.optional(),
});

export const InvoiceMonthSchema = z
  .object({
    month: MonthSchema,
    invoiceCount: z.int(),
    missingCount: z.int().openapi({ description: 'Sub-orders of this month that have no invoice yet.' }),
    totalPaise: z.int().openapi({ description: 'Of the invoiced sub-orders only, as is `taxPaise`.' }),
    taxPaise: z.int(),
  })
  .openapi('InvoiceMonth');

export const PurchaseSchema = z
  .object({
    id: z.uuid().openapi({ description: "The sub-order's id." }),
    orderId: z.uuid(),
    reference: z.string(),
    sellerName: z.string(),
    date: z.iso.date().openapi({ description: 'The invoice date, or the order date while there is no invoice.' }),
    invoiceNo: z.string().nullable(),
    totalPaise: z.int(),
    taxPaise: z.int(),
  })
  .openapi('Purchase');

export type ExportQuery = z.infer<typeof ExportQuerySchema>;
export type InvoiceListQuery = z.infer<typeof InvoiceListQuerySchema>;
export type InvoiceMonth = z.infer<typeof InvoiceMonthSchema>;
export type Purchase = z.infer<typeof PurchaseSchema>;
