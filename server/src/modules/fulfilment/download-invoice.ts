import { getInvoiceFileName } from '@dhuri/domain';
import { and, eq, or } from 'drizzle-orm';
import type { CompanyActor } from '../../actors';
import type { Context } from '../../context';
import { invoices } from '../../db/schema/invoices';
import { requireFound } from '../../errors';
import type { Download } from '../files/download';
import { downloadFile } from '../files/stored-files';

export async function downloadInvoice(
  context: Context,
  { companyId }: CompanyActor,
  { subOrderId, version }: { subOrderId: string; version?: number },
): Promise<Download> {
  const [row] = await context.db
    .select({ fileId: invoices.fileId, invoiceNo: invoices.invoiceNo })
    .from(invoices)
    .where(
      and(
        eq(invoices.subOrderId, subOrderId),
        version === undefined ? eq(invoices.isCurrent, true) : eq(invoices.version, version),
        or(eq(invoices.buyerCompanyId, companyId), eq(invoices.sellerId, companyId)),
      ),
    );
  const { fileId, invoiceNo } = requireFound(row, 'Invoice');
  return downloadFile(context, fileId, getInvoiceFileName(invoiceNo));
}
