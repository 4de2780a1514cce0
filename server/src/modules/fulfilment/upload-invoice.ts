import { getFinancialYear, getInvoiceNumberKey, INVOICEABLE_STATUSES, toIstDate, type IsoDate } from '@dhuri/domain';
import { and, eq } from 'drizzle-orm';
import type { Seller } from '../../actors';
import type { Context } from '../../context';
import { isUniqueViolation, type Transaction } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { invoices } from '../../db/schema/invoices';
import { AppError } from '../../errors';
import { attachFiles } from '../files/stored-files';
import { lockOrderAndSubOrder, type LockedSubOrder } from '../orders/lock-order';
import { markInvoiced } from '../orders/mark-invoiced';
import { addToInvoiceTotals } from '../reports/invoice-totals';
import { announceToParties } from './announce-to-parties';
import type { InvoiceInput, InvoiceVersion } from './schemas';

function assertCanInvoice({ order, subOrder }: LockedSubOrder, invoiceDate: IsoDate, now: Date): void {
  const { status } = subOrder;
  if (!INVOICEABLE_STATUSES.includes(status)) {
    throw new AppError(409, 'invoice_not_allowed', `An invoice requires an accepted sub-order; this one is ${status}`, {
      status,
    });
  }

  // The date starts the buyer's credit period and selects the month of its tax return.
  const earliestDate = toIstDate(order.createdAt);
  const latestDate = toIstDate(now);
  if (invoiceDate < earliestDate || invoiceDate > latestDate) {
    const message = `invoiceDate must be from the order date, ${earliestDate}, to today, ${latestDate}`;
    throw new AppError(422, 'invoice_date_out_of_range', message, { earliestDate, latestDate });
  }
}

/** Returns the number of the new version, and the date of the version that it replaces. */
async function insertVersion(
  tx: Transaction,
  { order, subOrder }: LockedSubOrder,
  input: InvoiceInput,
  now: Date,
): Promise<{ version: number; replacedDate?: IsoDate }> {
  const [previous] = await tx
    .update(invoices)
    .set({ isCurrent: false })
    .where(and(eq(invoices.subOrderId, subOrder.id), eq(invoices.isCurrent, true)))
    .returning({ version: invoices.version, invoiceDate: invoices.invoiceDate });
  const version = (previous?.version ?? 0) + 1;

  const { invoiceNo, invoiceDate } = input;
  try {
    await tx.insert(invoices).values({
      ...input,
      version,
      subOrderId: subOrder.id,
      sellerId: subOrder.sellerId,
      buyerCompanyId: order.buyerCompanyId,
      numberKey: getInvoiceNumberKey(invoiceNo, invoiceDate),
      isCurrent: true,
      uploadedAt: now,
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'invoices_seller_number')) throw error;
    const financialYear = getFinancialYear(invoiceDate);
    const message = `invoiceNo ${invoiceNo} is already used by another sub-order in financial year ${financialYear}`;
    throw new AppError(409, 'invoice_number_taken', message, { invoiceNo, financialYear });
  }
  return { version, replacedDate: previous?.invoiceDate };
}

/** Makes an uploaded PDF the sub-order's current invoice. Earlier versions stay. */
export function uploadInvoice(
  context: Context,
  seller: Seller,
  { subOrderId, ...input }: InvoiceInput & { subOrderId: string },
  request?: IdempotentRequest,
): Promise<InvoiceVersion> {
  return runIdempotently(context, request, async (tx) => {
    const locked = await lockOrderAndSubOrder(tx, { subOrderId, sellerId: seller.companyId });
    const now = context.clock.now();
    assertCanInvoice(locked, input.invoiceDate, now);

    await attachFiles(tx, { userId: seller.userId, fileIds: [input.fileId], allowedKinds: ['pdf'] });
    const { version, replacedDate } = await insertVersion(tx, locked, input, now);
    await addToInvoiceTotals(tx, locked.subOrder, { invoiceDate: input.invoiceDate, replacedDate });
    await markInvoiced(tx, subOrderId);
    await announceToParties(tx, locked, { type: 'invoice.uploaded', actor: 'seller', at: now });
    return { version, invoiceNo: input.invoiceNo, invoiceDate: input.invoiceDate, uploadedAt: now.toISOString() };
  });
}
