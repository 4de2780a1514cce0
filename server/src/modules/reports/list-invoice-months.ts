import { and, count, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { invoices } from '../../db/schema/invoices';
import { orders, subOrders } from '../../db/schema/orders';
import { isPurchaseOf, orderDate } from './purchase-conditions';
import type { InvoiceMonth } from './schemas';

const purchaseMonth = sql<string>`to_char(coalesce(${invoices.invoiceDate}, ${orderDate}), 'YYYY-MM')`;

function sumInvoiced(column: Column): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where ${subOrders.hasInvoice}), 0)`.mapWith(Number);
}

/** Returns the months that have purchases, newest first. A purchase without an invoice counts in its order's month. */
export function listInvoiceMonths({ db }: Context, buyer: Buyer): Promise<InvoiceMonth[]> {
  const isCurrentInvoice = and(
    eq(invoices.subOrderId, subOrders.id),
    eq(invoices.buyerCompanyId, buyer.companyId),
    eq(invoices.isCurrent, true),
  );
  return db
    .select({
      month: purchaseMonth,
      invoiceCount: count(invoices.id),
      missingCount: sql`count(*) filter (where not ${subOrders.hasInvoice})`.mapWith(Number),
      totalPaise: sumInvoiced(subOrders.totalPaise),
      taxPaise: sumInvoiced(subOrders.taxPaise),
    })
    .from(orders)
    .innerJoin(subOrders, eq(subOrders.orderId, orders.id))
    .leftJoin(invoices, isCurrentInvoice)
    .where(isPurchaseOf(buyer))
    .groupBy(purchaseMonth)
    .orderBy(desc(purchaseMonth));
}
