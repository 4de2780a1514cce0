import type { DateRange } from '@dhuri/domain';
import { and, between, eq, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import { invoices } from '../../db/schema/invoices';
import { isInvoiceMissing, orders, subOrders } from '../../db/schema/orders';

export const orderDate = sql<string>`(${orders.createdAt} at time zone 'Asia/Kolkata')::date`;

/** A purchase is a paid or credit sub-order that was neither rejected nor cancelled. */
export function isPurchaseWithoutInvoice(buyer: Buyer): SQL | undefined {
  return and(eq(subOrders.buyerCompanyId, buyer.companyId), isInvoiceMissing(subOrders));
}

/** Matches the current invoices of the buyer's purchases that are dated in `range`. */
export function isInvoiceInRange(buyer: Buyer, range: DateRange): SQL | undefined {
  return and(
    eq(invoices.buyerCompanyId, buyer.companyId),
    eq(invoices.isCurrent, true),
    between(invoices.invoiceDate, range.from, range.to),
    notInArray(subOrders.status, ['rejected', 'cancelled']),
  );
}
