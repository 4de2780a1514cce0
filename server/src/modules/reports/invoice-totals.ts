import type { IsoDate } from '@dhuri/domain';
import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/database';
import { invoices, invoiceTotals } from '../../db/schema/invoices';
import type { SubOrderRow } from '../../db/schema/orders';

interface Adjustment {
  invoiceDate: IsoDate;
  sign: 1 | -1;
}

/** Locks the months in ascending order, so that two invoices that move in opposite directions cannot deadlock. */
async function adjustTotals(tx: Transaction, subOrder: SubOrderRow, adjustments: Adjustment[]): Promise<void> {
  const sortedAdjustments = adjustments.toSorted((left, right) => left.invoiceDate.localeCompare(right.invoiceDate));
  for (const { invoiceDate, sign } of sortedAdjustments) {
    await tx
      .insert(invoiceTotals)
      .values({
        buyerCompanyId: subOrder.buyerCompanyId,
        month: invoiceDate.slice(0, 'YYYY-MM'.length),
        invoiceCount: sign,
        totalPaise: sign * subOrder.totalPaise,
        taxPaise: sign * subOrder.taxPaise,
      })
      .onConflictDoUpdate({
        target: [invoiceTotals.buyerCompanyId, invoiceTotals.month],
        set: {
          invoiceCount: sql`${invoiceTotals.invoiceCount} + excluded.invoice_count`,
          totalPaise: sql`${invoiceTotals.totalPaise} + excluded.total_paise`,
          taxPaise: sql`${invoiceTotals.taxPaise} + excluded.tax_paise`,
        },
      });
  }
}

/** Counts `subOrder` in the month of `invoiceDate`, and no longer in that of `replacedDate`. */
export async function addToInvoiceTotals(
  tx: Transaction,
  subOrder: SubOrderRow,
  { invoiceDate, replacedDate }: { invoiceDate: IsoDate; replacedDate?: IsoDate },
): Promise<void> {
  const adjustments: Adjustment[] = [{ invoiceDate, sign: 1 }];
  if (replacedDate) adjustments.push({ invoiceDate: replacedDate, sign: -1 });
  await adjustTotals(tx, subOrder, adjustments);
}

/** `subOrder` must have an invoice. */
export async function removeFromInvoiceTotals(tx: Transaction, subOrder: SubOrderRow): Promise<void> {
  const { invoiceDate } = getOnlyRow(
    await tx
      .select({ invoiceDate: invoices.invoiceDate })
      .from(invoices)
      .where(and(eq(invoices.subOrderId, subOrder.id), eq(invoices.isCurrent, true))),
  );
  await adjustTotals(tx, subOrder, [{ invoiceDate, sign: -1 }]);
}
