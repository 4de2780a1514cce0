import { formatOrderReference, getIstDayEnd, getIstDayStart, getMonthRange, type DateRange } from '@dhuri/domain';
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { createPage, decodeCursor, PAGE_SIZE, type Page } from '../../db/paging';
import { invoices } from '../../db/schema/invoices';
import { orders, SELLER_NAME, subOrders } from '../../db/schema/orders';
import { DateSchema, IdSchema } from '../../fields';
import { isInvoiceInRange, isPurchaseWithoutInvoice, orderDate } from './purchase-conditions';
import type { InvoiceListQuery, Purchase } from './schemas';

const PositionSchema = z.object({ hasInvoice: z.boolean(), date: DateSchema, id: IdSchema });

const COMMON_COLUMNS = {
  id: subOrders.id,
  orderId: orders.id,
  orderNumber: orders.number,
  sellerName: SELLER_NAME,
  totalPaise: subOrders.totalPaise,
  taxPaise: subOrders.taxPaise,
};

type Position = z.infer<typeof PositionSchema>;
type PurchaseRow = Omit<Purchase, 'reference'> & { orderNumber: number };

function listWithoutInvoice(db: Queryable, buyer: Buyer, range: DateRange, after?: Position): Promise<PurchaseRow[]> {
  return db
    .select({ ...COMMON_COLUMNS, date: orderDate, invoiceNo: sql<null>`null` })
    .from(orders)
    .innerJoin(subOrders, eq(subOrders.orderId, orders.id))
    .where(
      and(
        isPurchaseWithoutInvoice(buyer),
        gte(orders.createdAt, getIstDayStart(range.from)),
        lt(orders.createdAt, getIstDayEnd(range.to)),
        after && sql`(${orderDate}, ${subOrders.id}) < (${after.date}, ${after.id})`,
      ),
    )
    .orderBy(desc(orderDate), desc(subOrders.id))
    .limit(PAGE_SIZE + 1);
}

function listWithInvoice(db: Queryable, buyer: Buyer, range: DateRange, after?: Position): Promise<PurchaseRow[]> {
  return db
    .select({ ...COMMON_COLUMNS, date: invoices.invoiceDate, invoiceNo: invoices.invoiceNo })
    .from(invoices)
    .innerJoin(subOrders, eq(subOrders.id, invoices.subOrderId))
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .where(
      and(
        isInvoiceInRange(buyer, range),
        after && sql`(${invoices.invoiceDate}, ${invoices.subOrderId}) < (${after.date}, ${after.id})`,
      ),
    )
    .orderBy(desc(invoices.invoiceDate), desc(invoices.subOrderId))
    .limit(PAGE_SIZE + 1);
}

/** Returns a month's purchases: first those without an invoice, then the others, each by descending date. */
export async function listPurchases(
  { db }: Context,
  buyer: Buyer,
  { month, cursor }: InvoiceListQuery,
): Promise<Page<Purchase>> {
  const range = getMonthRange(month);
  const after = cursor === undefined ? undefined : decodeCursor(cursor, PositionSchema);
  const rows = after?.hasInvoice
    ? await listWithInvoice(db, buyer, range, after)
    : (await Promise.all([listWithoutInvoice(db, buyer, range, after), listWithInvoice(db, buyer, range)])).flat();

  const page = createPage(rows, ({ invoiceNo, date, id }): Position => ({ hasInvoice: invoiceNo !== null, date, id }));
  const items = page.items.map(({ orderNumber, ...row }) => ({ ...row, reference: formatOrderReference(orderNumber) }));
  return { items, nextCursor: page.nextCursor };
}
