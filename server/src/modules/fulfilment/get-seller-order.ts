import { formatOrderReference } from '@dhuri/domain';
import { and, desc, eq } from 'drizzle-orm';
import type { Seller } from '../../actors';
import type { Context } from '../../context';
import { getOnlyRow, type Queryable } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { orders, subOrders } from '../../db/schema/orders';
import { requireFound } from '../../errors';
import { listSubOrders } from '../orders/list-sub-orders';
import { isVisibleToSeller } from './list-seller-orders';
import type { InvoiceVersion, SellerOrder } from './schemas';

async function listInvoiceVersions(db: Queryable, subOrderId: string): Promise<InvoiceVersion[]> {
  const { version, invoiceNo, invoiceDate, uploadedAt } = invoices;
  const rows = await db
    .select({ version, invoiceNo, invoiceDate, uploadedAt })
    .from(invoices)
    .where(eq(invoices.subOrderId, subOrderId))
    .orderBy(desc(version));
  return rows.map((row) => ({ ...row, uploadedAt: row.uploadedAt.toISOString() }));
}

export async function getSellerOrder({ db }: Context, seller: Seller, subOrderId: string): Promise<SellerOrder> {
  const [row] = await db
    .select({ order: orders })
    .from(subOrders)
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .where(and(eq(subOrders.id, subOrderId), isVisibleToSeller(seller)));
  const { order } = requireFound(row, 'Sub-order');

  const [details, invoiceVersions] = await Promise.all([
    listSubOrders(db, eq(subOrders.id, subOrderId)),
    listInvoiceVersions(db, subOrderId),
  ]);
  const { legalName, gstin, billingAddress } = order.buyer;
  const { line1, city, pincode, stateCode } = order.deliveryAddress;
  return {
    ...getOnlyRow(details),
    reference: formatOrderReference(order.number),
    orderedAt: order.createdAt.toISOString(),
    paymentMode: order.paymentMode,
    poNumber: order.poNumber,
    buyer: { legalName, gstin, billingAddress },
    deliveryAddress: { line1, city, pincode, stateCode },
    contactName: order.contactName,
    contactPhone: order.contactPhone,
    invoiceVersions,
  };
}
