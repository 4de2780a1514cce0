import { and, desc, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { invoiceTotals } from '../../db/schema/invoices';
import { orders, subOrders } from '../../db/schema/orders';
import { isPurchaseWithoutInvoice, orderDate } from './purchase-conditions';
import type { InvoiceMonth } from './schemas';

function getValueOrZero(value: SQLWrapper): SQL<number> {
  return sql`coalesce(${value}, 0)`.mapWith(Number);
}

/** Returns the months that have purchases, newest first. A purchase without an invoice counts in its order's month. */
export function listInvoiceMonths({ db }: Context, buyer: Buyer): Promise<InvoiceMonth[]> {
  const invoiced = db
    .select()
    .from(invoiceTotals)
    .where(and(eq(invoiceTotals.buyerCompanyId, buyer.companyId), gt(invoiceTotals.invoiceCount, 0)))
    .as('invoiced');
  const orderMonth = sql<string>`to_char(${orderDate}, 'YYYY-MM')`;
  const missing = db
    .select({ month: orderMonth.as('order_month'), count: sql<number>`count(*)`.as('missing_count') })
    .from(subOrders)
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .where(isPurchaseWithoutInvoice(buyer))
    .groupBy(orderMonth)
    .as('missing');

  const month = sql<string>`coalesce(${invoiced.month}, ${missing.month})`;
  return db
    .select({
      month,
      invoiceCount: getValueOrZero(invoiced.invoiceCount),
      missingCount: getValueOrZero(missing.count),
      totalPaise: getValueOrZero(invoiced.totalPaise),
      taxPaise: getValueOrZero(invoiced.taxPaise),
    })
    .from(invoiced)
    .fullJoin(missing, eq(missing.month, invoiced.month))
    .orderBy(desc(month));
}
